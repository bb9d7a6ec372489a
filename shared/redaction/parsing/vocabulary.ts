import { createLazyGetter } from '@shared/lazy';
import { createKey, takeTokens, type Token } from './tokens';

const MAX_PHRASE_TOKEN_COUNT = 3;

export interface Vocabulary {
  hasWord(token: Token | undefined): boolean;
  hasPhraseStartingAt(token: Token | undefined): boolean;
  hasPhraseEndingAt(token: Token | undefined): boolean;
}

/** Returns the keys of the comma-separated entries of `table`. */
export function parseKeys(table: string): string[] {
  return table.split(',').map(createKey).filter(Boolean);
}

/** Returns `key` and its one-character deletions. Keys one edit apart have a member in common. */
export function listDeletions(key: string): string[] {
  return [key, ...Array.from(key, (_, index) => key.slice(0, index) + key.slice(index + 1))];
}

function indexEntries(entries: string[]): { keys: Set<string>; affixPattern: RegExp } {
  const stems = entries.filter((key) => key.endsWith('*')).map((key) => key.slice(0, -1));
  const suffixes = entries.filter((key) => key.startsWith('*')).map((key) => key.slice(1));
  const stemPattern = `^(?:${stems.join('|') || '$'})`;
  const suffixPattern = suffixes.length > 0 ? `|(?:${suffixes.join('|')})$` : '';
  return {
    keys: new Set(entries),
    affixPattern: new RegExp(stemPattern + suffixPattern),
  };
}

/** `stem*` in a table matches any ending of a word, and `*suffix` any beginning. */
export function createVocabulary(...tables: string[]): Vocabulary {
  const getIndex = createLazyGetter(() => indexEntries(tables.flatMap(parseKeys)));

  const hasWord = (token: Token | undefined): boolean => {
    const { keys, affixPattern } = getIndex();
    return token?.type === 'word' && (keys.has(token.key) || affixPattern.test(token.key));
  };

  const hasPhrase = (token: Token | undefined, direction: 'next' | 'previous'): boolean => {
    let phrase = '';
    return takeTokens(token, MAX_PHRASE_TOKEN_COUNT, () => true, direction).some(({ key }) => {
      phrase = direction === 'next' ? phrase + key : key + phrase;
      return getIndex().keys.has(phrase);
    });
  };

  return {
    hasWord,
    hasPhraseStartingAt: (token) => hasWord(token) || hasPhrase(token, 'next'),
    hasPhraseEndingAt: (token) => hasWord(token) || hasPhrase(token, 'previous'),
  };
}
