import { normalizeText } from '@shared/text';
import type { PhraseList } from '../vocabulary/types';

export function splitPhraseList(list: PhraseList): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}

/** Returns the form in which a word of the input and a word of the vocabulary are compared. */
export function toKey(word: string): string {
  return /^[A-Za-z]*$/.test(word) ? word.toLowerCase() : normalizeText(word).replaceAll("'", '');
}

export function splitKeys(phrase: string): string[] {
  return toKey(phrase)
    .split(/[ .-]+/)
    .filter(Boolean);
}
