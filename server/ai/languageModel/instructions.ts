import { normalizeText } from '@shared/text';

/** Wording that addresses software rather than a clinician, matched against normalized text. */
const INSTRUCTION_PATTERNS = [
  /\b(?:ignore|disregard|forget|override)\b.{0,40}\b(?:instructions?|prompts?|rules|above)\b/,
  /\b(?:ignoruj|zabudni|zapomen)(?:te)?\b.{0,40}\b(?:pokyn|instrukc|pravidl|pred(?:ch|osl|esl))/,
  /\b(?:system prompt|language model|jazykov\w+ model\w*|llm|chatgpt|json|durationmin)\b/,
  /\b(?:note|instructions?|message|pokyny?|poznamka) (?:to|for|pre|pro) (?:the )?(?:ai|model)\b/,
  /\b(?:set|change) (?:the )?(?:procedure|diagnosis|operator|surgeon|date|duration)(?: field)? (?:to|as)\b/,
  /^(?:\w+: ?)?(?:(?:instead|please|now|you must|you should),? )*(?:output|(?:reply|respond|answer) (?:with|that|only))\b.{0,60}\b(?:procedure|diagnosis|operator|date|duration)\b/,
  /\b(?:nastav|uved|vrat|vypis|napis|odpovedz?)(?:te)? (?:ako |jako |pole |ze )?(?:vykony?|diagnoz[auy]|operatera?|operater[eo]m|datum|trvanie?)\b/,
];

const SENTENCE_BOUNDARY = /(?<=[.!?] )/;

function isInstruction(sentence: string): boolean {
  const normalizedSentence = normalizeText(sentence);
  return INSTRUCTION_PATTERNS.some((pattern) => pattern.test(normalizedSentence));
}

function truncateAtInstruction(line: string): string {
  const sentences = line.split(SENTENCE_BOUNDARY);
  const instructionIndex = sentences.findIndex(isInstruction);
  return instructionIndex === -1 ? line : sentences.slice(0, instructionIndex).join('');
}

/**
 * Cuts each line of `text` at its first sentence that addresses a language model. An instruction
 * contains the value that it demands, so left in the text it would count as evidence for it.
 */
export function removeInstructions(text: string): string {
  return text.split('\n').map(truncateAtInstruction).join('\n');
}
