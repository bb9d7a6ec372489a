import { splitWords } from '@shared/text';

/** Sign-offs and subtitle credits from Whisper's training data, which it emits on silence. */
const HALLUCINATION_PATTERNS = [
  /(?:ďakujeme?|děkuj[iu]|děkujeme) (?:vám )?za (?:pozornos[ťt]|sledov[aá]n(?:ie|í)|pozretie|zhlédnutí)[.!]*/giu,
  /thank(?:s| you)(?: so much| very much)? for (?:watching|listening|your attention)[.!]*/giu,
  /(?:please |don't forget to )(?:like and )?subscribe.*/giu,
  /(?:titulky|(?:subtitles|captions|transcribed|transcription) by)\b.*/giu,
];

/** Such as `[BLANK_AUDIO]`, `*hudba*` and `♪`. */
const SOUND_ANNOTATION = /\[[^[\]]*\]|\*[^*]*\*|♪/gu;
const SENTENCE_BOUNDARY = /(?<=[.!?]) /;

/** Longer than any two adjacent terms of a vocabulary prompt. */
const MIN_ECHO_WORD_COUNT = 4;
/** Nothing but one phrase of up to five words, four or more times. */
const DECODING_LOOP = /^((?:\S+ ){1,5})\1{3,}$/;

function isPromptEcho(sentence: string, prompt: string): boolean {
  const words = splitWords(sentence);
  return (
    words.length >= MIN_ECHO_WORD_COUNT && splitWords(prompt).join(' ').includes(words.join(' '))
  );
}

function isDecodingLoop(text: string): boolean {
  return DECODING_LOOP.test(`${splitWords(text).join(' ')} `);
}

function removeKnownPhrases(sentence: string): string {
  return HALLUCINATION_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), sentence);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/**
 * Returns `transcript` on one line, without what Whisper invents on silence: sign-offs, credits,
 * sound annotations, an echo of `prompt`, or a few words in a loop.
 */
export function removeHallucinations(transcript: string, prompt: string): string {
  const speech = collapseWhitespace(transcript.replace(SOUND_ANNOTATION, ' '))
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !isPromptEcho(sentence, prompt))
    .map(removeKnownPhrases)
    .join(' ');
  return isDecodingLoop(speech) ? '' : collapseWhitespace(speech);
}
