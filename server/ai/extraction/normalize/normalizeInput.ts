import { LEXICONS } from '../lexicon/lexicon';
import type { ExtractionInput, NormalizedText } from '../types';
import { cleanSpeech } from './cleanSpeech';
import { detectLanguage } from './detectLanguage';
import { joinWrappedLines } from './joinWrappedLines';
import { joinSplitLabels, removeFieldNumbers } from './repairLabels';
import { repairText } from './repairText';
import { tagNumbers } from './tagNumbers';
import { repairMisreadWords, tagAcronyms, tagPhrases, tagUnknownLabels } from './tagTerms';
import { tokenizeText } from './tokenize';

/** Turns the input into tokens that carry their vocabulary types and numeric values. */
export function normalizeInput(input: ExtractionInput): NormalizedText {
  const { kind, locale, referenceDate } = input;
  const isSpeech = kind === 'voice';
  // The line breaks of a transcript are segment boundaries, not layout.
  const text = repairText(isSpeech ? input.text.replace(/\s+/g, ' ') : input.text, !isSpeech);
  const language = detectLanguage(text, locale);
  const lexicon = LEXICONS[language];

  let tokens = tokenizeText(text, {
    abbreviations: lexicon.abbreviations,
    // Slovak and Czech notes abbreviate freely, in lower case too.
    hasSentenceCase: !isSpeech && (language !== 'en' || /\p{Lu}\p{Ll}/u.test(text)),
  });
  if (!isSpeech) tokens = repairMisreadWords(joinSplitLabels(tokens, lexicon), lexicon);
  tokens = tagNumbers(tagPhrases(tokens, lexicon), lexicon);
  tokens = tagAcronyms(tokens, lexicon, isSpeech);
  tokens = isSpeech ? cleanSpeech(tokens) : tagUnknownLabels(removeFieldNumbers(tokens), lexicon);
  if (!isSpeech) tokens = joinWrappedLines(tokens);
  return { tokens, kind, language, referenceDate };
}
