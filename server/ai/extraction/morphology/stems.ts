import { hasType, type Token } from '../token';

const STEM_LENGTH = 6;
const MIN_STEM_LENGTH = 3;

/** Returns the distinct beginnings of the content `words`, which all their case forms share. */
export function listStems(words: Token[]): string[] {
  const keys = words
    .filter((word) => !hasType(word, 'laterality', 'preposition', 'conjunction', 'article'))
    .flatMap(({ key }) => key.split(' '))
    .filter((key) => key.length >= MIN_STEM_LENGTH);
  return [...new Set(keys.map((key) => key.slice(0, STEM_LENGTH)))];
}
