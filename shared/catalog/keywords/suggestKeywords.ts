import { MAX_KEYWORD_COUNT } from '@shared/milestone';
import { createLazyGetter } from '@shared/lazy';
import { listProcedures } from '../procedures';
import { toSearchKey } from '../searchKeys';
import type { KeywordSet } from '../types';
import { hasAbbreviationShape } from '../wordForms';
import { deriveKeywords } from './deriveKeywords';
import { toKeywordSet } from './keywordSets';
import { resolveProcedures } from './resolveProcedures';

const getAbbreviationKeys = createLazyGetter(
  () => new Set(listProcedures().flatMap(({ abbreviations }) => abbreviations.map(toSearchKey))),
);

/**
 * Returns keywords that count the procedures named by `text` (a milestone's name or a keyword) in
 * every language, spelling and abbreviation. Unknown or ambiguous `text` gives empty lists.
 */
export function suggestKeywords(text: string): KeywordSet {
  const { keywords, wholeWordKeywords } = toKeywordSet(deriveKeywords(resolveProcedures(text)));
  return {
    keywords: keywords.slice(0, MAX_KEYWORD_COUNT),
    wholeWordKeywords: wholeWordKeywords.slice(0, MAX_KEYWORD_COUNT),
  };
}

/** Returns whether a typed `keyword` should match only as a whole word. */
export function isAbbreviation(keyword: string): boolean {
  return hasAbbreviationShape(keyword) || getAbbreviationKeys().has(toSearchKey(keyword));
}
