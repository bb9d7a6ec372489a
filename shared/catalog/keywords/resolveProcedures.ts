import { addToGroup } from '@shared/collections';
import { normalizeText, splitWords } from '@shared/text';
import { createLazyGetter } from '@shared/lazy';
import { listProcedures, listTerms, listWithVariants } from '../procedures';
import type { Procedure } from '../types';
import { removeEnding } from '../wordForms';

const LIST_SEPARATOR = /[,;/+()]| (?:and|or|a|alebo|nebo) /;

/** Words of a milestone's name that do not narrow the procedure: "25 appendectomies as operator". */
const FILLER_WORD =
  /^(?:\d+x?|x|of|the|my|as|ako|jako|operator|operater|assist(?:s|ing)?|asistenc(?:e|i[ae])|pri|u)$/;

/** Returns a key that is equal for wordings that differ only in endings or in word order. */
function toStemKey(text: string): string {
  return splitWords(text)
    .filter((word) => !FILLER_WORD.test(word))
    .map(removeEnding)
    .sort()
    .join(' ');
}

const getProceduresByStemKey = createLazyGetter(() => {
  const proceduresByStemKey = new Map<string, Procedure[]>();
  for (const procedure of listProcedures()) {
    const { keywords, wholeWordKeywords } = procedure.extraKeywords;
    const stemKeys = [...listTerms(procedure), ...keywords, ...wholeWordKeywords]
      .filter((term) => !procedure.ambiguousAbbreviations.includes(term))
      .map(toStemKey);
    for (const stemKey of new Set(stemKeys)) addToGroup(proceduresByStemKey, stemKey, procedure);
  }
  return proceduresByStemKey;
});

/** Returns the procedure that `term` names; none if `term` is unknown or names unrelated ones. */
function resolveTerm(term: string): Procedure[] {
  const candidates = getProceduresByStemKey().get(toStemKey(term)) ?? [];
  return candidates.filter((candidate) => {
    const variants = listWithVariants(candidate);
    return candidates.every((other) => variants.includes(other));
  });
}

/**
 * Returns the procedures that `text` names, as a whole or as a list. A name inside a longer phrase
 * does not resolve, because the other words can change its meaning: "chest drain removal".
 */
export function resolveProcedures(text: string): Procedure[] {
  const procedures = resolveTerm(text);
  if (procedures.length > 0) return procedures;
  const proceduresByItem = normalizeText(text)
    .split(LIST_SEPARATOR)
    .filter((item) => toStemKey(item) !== '')
    .map(resolveTerm);
  return proceduresByItem.every(({ length }) => length > 0) ? proceduresByItem.flat() : [];
}
