import { createLazyGetter } from '@shared/lazy';
import { listNames, listProcedures, listTerms, listWithVariants } from '../procedures';
import type { Procedure } from '../types';
import { hasAbbreviationShape, listInflectedForms, removeEnding } from '../wordForms';
import {
  createKeywordMatcher,
  joinTerms,
  normalizeTerm,
  removeRedundantKeywords,
  toKeywordList,
  type Keyword,
} from './keywordSets';

type KeywordPredicate = (keyword: Keyword) => boolean;

const getTermIndex = createLazyGetter(() =>
  listProcedures().map((procedure) => ({
    procedure,
    joinedTerms: joinTerms(listTerms(procedure).map(normalizeTerm)),
  })),
);

/** Returns a predicate that accepts a keyword only if it matches no procedure outside `included`. */
function createSpecificityCheck(included: Set<Procedure>): KeywordPredicate {
  const others = getTermIndex().filter(({ procedure }) => !included.has(procedure));
  const otherTerms = joinTerms(others.map(({ joinedTerms }) => joinedTerms));
  return (keyword) => !createKeywordMatcher(keyword)(otherTerms);
}

/** Returns `name` with a lower-case initial, unless it starts with an abbreviation. */
function toKeywordCase(name: string): string {
  return name.replace(/^\p{Lu}(?=\p{Ll})/u, (initial) => initial.toLowerCase());
}

/**
 * Returns the stem of `name`, which covers its inflected and Latin forms. Where the stem is part
 * of another procedure ("thyroidectom" of "parathyroidectomy"), returns whole-word forms instead.
 */
function deriveNameKeywords(name: string, isSpecific: KeywordPredicate): Keyword[] {
  const text = toKeywordCase(name);
  const lastWordIndex = text.lastIndexOf(' ') + 1;
  const lastWord = text.slice(lastWordIndex);
  const stem = { text: text.slice(0, lastWordIndex) + removeEnding(lastWord), isWholeWord: false };
  if (!hasAbbreviationShape(lastWord) && isSpecific(stem)) return [stem];
  const forms = lastWordIndex === 0 ? listInflectedForms(text) : [text];
  return forms.map((form) => ({ text: form, isWholeWord: true })).filter(isSpecific);
}

function listAbbreviationKeywords({ abbreviations, ambiguousAbbreviations }: Procedure): Keyword[] {
  return abbreviations
    .filter((abbreviation) => !ambiguousAbbreviations.includes(abbreviation))
    .map((text) => ({ text, isWholeWord: true }));
}

/** Returns keywords that count `procedures` and their variants, and no other catalog procedure. */
export function deriveKeywords(procedures: Procedure[]): Keyword[] {
  if (procedures.length === 0) return [];
  const included = new Set(procedures.flatMap(listWithVariants));
  const isSpecific = createSpecificityCheck(included);
  return removeRedundantKeywords(
    [...included].flatMap((procedure) => [
      ...listNames(procedure).flatMap((name) => deriveNameKeywords(name, isSpecific)),
      ...listAbbreviationKeywords(procedure).filter(isSpecific),
      ...toKeywordList(procedure.extraKeywords).filter(isSpecific),
    ]),
  );
}
