import { createLazyGetter } from '@shared/lazy';
import { foldOcrConfusions, normalizeText, splitCommaList } from '@shared/text';
import { createKey } from './tokenizer';
import { readTokens, type Direction, type Token } from './tokens';

const MAX_PHRASE_TOKEN_COUNT = 3;
const STEM_LENGTH = 7;
const INFLECTIONAL_ENDING = /(?<=....)(ych|ymi|eho|ej|ym|ou|es|[aeiouys])$/;

interface Vocabulary {
  hasKey(key: string): boolean;
  hasWord(token: Token | undefined): boolean;
  hasPhraseStartingAt(token: Token | undefined): boolean;
  hasPhraseEndingAt(token: Token | undefined): boolean;
}

let memoizedPredicateCount = 0;

/** Evaluates `predicate` once for each distinct word of a text. It is false for other tokens. */
export function memoizeByText(predicate: (word: Token) => boolean): Vocabulary['hasWord'] {
  const index = memoizedPredicateCount++;
  return (token) => token?.type === 'word' && (token.predicateResults[index] ??= predicate(token));
}

/** Returns the keys of the comma-separated entries of `table`. */
export function parseKeys(table: string): string[] {
  return splitCommaList(createKey(table));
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

  const hasKey = (key: string): boolean => {
    const { keys, affixPattern } = getIndex();
    return keys.has(key) || affixPattern.test(key);
  };
  const hasWord = memoizeByText(({ key }) => hasKey(key));

  const hasPhrase = (token: Token | undefined, direction: Direction): boolean => {
    let phrase = '';
    return readTokens(token, MAX_PHRASE_TOKEN_COUNT, direction).some(({ key }) => {
      phrase = direction === 'next' ? phrase + key : key + phrase;
      return getIndex().keys.has(phrase);
    });
  };

  return {
    hasKey,
    hasWord,
    hasPhraseStartingAt: (token) => hasWord(token) || hasPhrase(token, 'next'),
    hasPhraseEndingAt: (token) => hasWord(token) || hasPhrase(token, 'previous'),
  };
}

export function isListedIn(
  token: Token | undefined,
  ...vocabularies: Pick<Vocabulary, 'hasWord'>[]
): boolean {
  return vocabularies.some(({ hasWord }) => hasWord(token));
}

function getStem(key: string): string {
  return key.replace(INFLECTIONAL_ENDING, '').slice(0, STEM_LENGTH);
}

/** Matches the words of `listTexts()` in any grammatical case or number. */
export function createStemVocabulary(
  listTexts: () => string[],
  minLength = 1,
): Pick<Vocabulary, 'hasWord'> {
  const getStems = createLazyGetter(() => {
    const keys = new Set(foldOcrConfusions(normalizeText(listTexts().join(' '))).match(/\w+/g));
    return new Set([...keys].filter(({ length }) => length >= minLength).map(getStem));
  });
  return { hasWord: memoizeByText(({ key }) => getStems().has(getStem(key))) };
}
