import { normalizeText } from '@shared/text';

/** Shorter words are often abbreviations, which can have any spelling. */
const LONG_WORD = /[a-z]{4,}/g;

/** Returns the letter trigrams of each distinct long word in `text`. `_` is a word boundary. */
export function listWordTrigrams(text: string): string[][] {
  return [...new Set(normalizeText(text).match(LONG_WORD))].map((word) =>
    Array.from(word, (_, index) => `_${word}_`.slice(index, index + 3)),
  );
}
