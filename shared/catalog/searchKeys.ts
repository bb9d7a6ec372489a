import { splitWords } from '@shared/text';

/** Returns the normalized words of `text`, each after a space, so that ` pre` finds a word prefix. */
export function toSearchKey(text: string): string {
  return toWordPrefixes(text).join('');
}

/** Returns the patterns that find the words of `query` at word starts in a search key. */
export function toWordPrefixes(query: string): string[] {
  return splitWords(query).map((word) => ` ${word}`);
}

export function hasAllPrefixes(searchKey: string, prefixes: string[]): boolean {
  return prefixes.every((prefix) => searchKey.includes(prefix));
}
