import {
  matchesNormalizedRules,
  normalizeEntry,
  normalizeRules,
  type NormalizedEntry,
} from '@shared/progress';
import type { KeywordSet } from '../types';

export interface Keyword {
  text: string;
  isWholeWord: boolean;
}

export function toKeywordSet(keywords: Keyword[]): KeywordSet {
  return {
    keywords: keywords.filter(({ isWholeWord }) => !isWholeWord).map(({ text }) => text),
    wholeWordKeywords: keywords.filter(({ isWholeWord }) => isWholeWord).map(({ text }) => text),
  };
}

export function toKeywordList({ keywords, wholeWordKeywords }: KeywordSet): Keyword[] {
  return [
    ...keywords.map((text) => ({ text, isWholeWord: false })),
    ...wholeWordKeywords.map((text) => ({ text, isWholeWord: true })),
  ];
}

/** Returns the input of a `createKeywordMatcher` predicate for the procedure text `term`. */
export function normalizeTerm(term: string): NormalizedEntry {
  return normalizeEntry({ procedure: term, role: 'operator' });
}

/** Returns one term that matches when any of `terms` does. No keyword spans a line break. */
export function joinTerms(terms: NormalizedEntry[]): NormalizedEntry {
  return {
    ...normalizeTerm(''),
    procedureKey: terms.map(({ procedureKey }) => procedureKey).join('\n'),
    procedureWords: terms.map(({ procedureWords }) => procedureWords).join('\n'),
  };
}

/** Returns a predicate that tells whether a milestone with `keyword` would count a term. */
export function createKeywordMatcher(keyword: Keyword): (term: NormalizedEntry) => boolean {
  const rules = normalizeRules({ ...toKeywordSet([keyword]), roles: ['operator'] });
  return (term) => matchesNormalizedRules(term, rules);
}

/** Removes each keyword whose matches another keyword covers; of equal ones the first stays. */
export function removeRedundantKeywords(keywords: Keyword[]): Keyword[] {
  const items = keywords.map((keyword) => ({
    keyword,
    term: normalizeTerm(keyword.text),
    matchesTerm: createKeywordMatcher(keyword),
  }));
  type Item = (typeof items)[number];
  const isCoveredBy = (item: Item, other: Item): boolean =>
    (item.keyword.isWholeWord || !other.keyword.isWholeWord) && other.matchesTerm(item.term);

  let keptItems: Item[] = [];
  for (const item of items) {
    if (keptItems.some((keptItem) => isCoveredBy(item, keptItem))) continue;
    keptItems = [...keptItems.filter((keptItem) => !isCoveredBy(keptItem, item)), item];
  }
  return keptItems.map(({ keyword }) => keyword);
}
