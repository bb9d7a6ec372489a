import {
  deriveExcludedKeywords,
  isAbbreviation,
  resolveProcedures,
  suggestKeywords,
  type KeywordSet,
} from '@shared/catalog';
import type { Locale } from '@shared/profile';
import { normalizeText } from '@shared/text';

export type KeywordKind = keyof KeywordSet;
export const KEYWORD_KINDS: KeywordKind[] = ['keywords', 'wholeWordKeywords'];

export function listKeywords({ keywords, wholeWordKeywords }: KeywordSet): string[] {
  return [...keywords, ...wholeWordKeywords];
}

function filterKeywords(set: KeywordSet, isKept: (keyword: string) => boolean): KeywordSet {
  return {
    keywords: set.keywords.filter(isKept),
    wholeWordKeywords: set.wholeWordKeywords.filter(isKept),
  };
}

/** Returns a predicate that accepts each keyword once, and none of `existingKeywords`. */
function createDuplicateFilter(existingKeywords: string[]): (keyword: string) => boolean {
  const seenKeys = new Set(existingKeywords.map(normalizeText));
  return (keyword) => {
    const key = normalizeText(keyword);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  };
}

/** Returns the distinct members of `additions` that `set` has in neither kind. */
function findNewKeywords(set: KeywordSet, additions: KeywordSet): KeywordSet {
  return filterKeywords(additions, createDuplicateFilter(listKeywords(set)));
}

export function addKeywords(set: KeywordSet, additions: KeywordSet): KeywordSet {
  const { keywords, wholeWordKeywords } = findNewKeywords(set, additions);
  return {
    keywords: [...set.keywords, ...keywords],
    wholeWordKeywords: [...set.wholeWordKeywords, ...wholeWordKeywords],
  };
}

/** Moves `keyword` to `kind`, or removes it when `kind` is null. */
export function setKeywordKind(
  set: KeywordSet,
  keyword: string,
  kind: KeywordKind | null,
): KeywordSet {
  const remainder = filterKeywords(set, (candidate) => candidate !== keyword);
  return kind ? { ...remainder, [kind]: [...remainder[kind], keyword] } : remainder;
}

/** Splits `text` at commas and semicolons. */
export function splitKeywords(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter((item) => normalizeText(item) !== '');
}

export function addExcludedKeywords(excludedKeywords: string[], additions: string[]): string[] {
  return [...excludedKeywords, ...additions.filter(createDuplicateFilter(excludedKeywords))];
}

/** An abbreviation in `text` becomes a whole-word keyword. */
export function parseKeywords(text: string): KeywordSet {
  const items = splitKeywords(text);
  return {
    keywords: items.filter((item) => !isAbbreviation(item)),
    wholeWordKeywords: items.filter(isAbbreviation),
  };
}

export interface KeywordSuggestion {
  /** The catalog procedures that the keywords count. */
  procedureNames: string[];
  additions: KeywordSet;
  /** Empty for several procedures, since the list of one could exclude another. */
  excludedKeywords: string[];
}

/** Returns the catalog's missing keywords for the first of `texts` that has any. */
export function findKeywordSuggestion(
  set: KeywordSet,
  texts: readonly string[],
  locale: Locale,
): KeywordSuggestion | null {
  for (const text of texts.filter(Boolean)) {
    const additions = findNewKeywords(set, suggestKeywords(text));
    if (listKeywords(additions).length > 0) {
      const procedures = resolveProcedures(text);
      return {
        procedureNames: procedures.map(({ names }) => names[locale]),
        additions,
        excludedKeywords:
          procedures.length === 1 ? deriveExcludedKeywords(procedures.map(({ id }) => id)) : [],
      };
    }
  }
  return null;
}
