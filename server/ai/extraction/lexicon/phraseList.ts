import { normalizeText } from '@shared/text';

/**
 * Comma-separated phrases. Within a word, `a|b` lists alternatives, `stem*` accepts any ending
 * and `*suffix` any beginning. Case, accents, periods and the hyphens inside a word are ignored.
 */
export type PhraseList = string;

/** Returns the form in which a word of the input and a word of the vocabulary are compared. */
export function toKey(word: string): string {
  return /^[A-Za-z]*$/.test(word) ? word.toLowerCase() : normalizeText(word).replaceAll("'", '');
}

export function splitKeys(phrase: string): string[] {
  return toKey(phrase).match(/[^ .-]+|(?<= )-(?= )/g) ?? [];
}
