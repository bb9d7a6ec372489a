import type { Locale } from '@shared/profile';
import { splitWords } from '@shared/text';
import { createLazyGetter } from '@shared/lazy';
import type { ProcedureRow } from './parseProcedureTable';
import { getProcedure, listProcedures, listTableRows, listWithVariants } from './procedures';
import { hasAllPrefixes, toSearchKey, toWordPrefixes } from './searchKeys';
import { DEFAULT_TABLES, TABLES_BY_SPECIALTY } from './specialtyTable';
import type { CatalogOption, LocalizedText, Procedure } from './types';
import { removeEnding } from './wordForms';

export interface ProcedureSearchOptions {
  locale: Locale;
  /** A profile's `specialty`: an id, free text or null. */
  specialty: string | null;
  limit: number;
}

interface IndexedProcedure {
  procedure: Procedure;
  nameKeys: LocalizedText;
  /** One search key per name, synonym and abbreviation. */
  termKeys: string[];
  /** All of `termKeys`, so that a query can mix terms: "lap APPE". */
  searchKey: string;
}

const getSearchIndex = createLazyGetter(() =>
  listProcedures().map((procedure): IndexedProcedure => {
    const { names, synonyms, abbreviations } = procedure;
    const nameKeys = {
      sk: toSearchKey(names.sk),
      cs: toSearchKey(names.cs),
      en: toSearchKey(names.en),
    };
    const otherKeys = [...synonyms, ...abbreviations].map(toSearchKey);
    const termKeys = [...Object.values(nameKeys), ...otherKeys];
    return { procedure, nameKeys, termKeys, searchKey: termKeys.join('') };
  }),
);

function listSpecialtyRows(specialty: string | null): ProcedureRow[] {
  return (TABLES_BY_SPECIALTY.get(specialty ?? '') ?? DEFAULT_TABLES).flatMap(listTableRows);
}

function filterByPrefixes(query: string): IndexedProcedure[] {
  const prefixes = toWordPrefixes(query);
  return getSearchIndex().filter(({ searchKey }) => hasAllPrefixes(searchKey, prefixes));
}

/** Falls back to word stems, which finds inflected and Latin forms. */
function findMatches(query: string): IndexedProcedure[] {
  const matches = filterByPrefixes(query);
  if (matches.length > 0) return matches;
  return filterByPrefixes(splitWords(query).map(removeEnding).join(' '));
}

/** Returns a score in which each criterion outweighs all later ones together. */
function calculateScore(criteria: boolean[]): number {
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

function toOption({ id, names }: Procedure, locale: Locale): CatalogOption {
  return { id, name: names[locale] };
}

/**
 * Returns autocomplete options, best first. Each word of `query` must start a word of a name,
 * synonym or abbreviation in any language. A blank `query` returns none.
 */
export function searchProcedures(
  query: string,
  { locale, specialty, limit }: ProcedureSearchOptions,
): CatalogOption[] {
  const queryKey = toSearchKey(query);
  if (!queryKey) return [];
  const prefixes = toWordPrefixes(query);
  const rows = listSpecialtyRows(specialty);
  const ownProcedures = new Set(rows.flatMap(({ id }) => listWithVariants(getProcedure(id))));
  const commonIds = new Set(rows.filter(({ isCommon }) => isCommon).map(({ id }) => id));

  return findMatches(query)
    .map(({ procedure, nameKeys, termKeys }, index) => {
      const score = calculateScore([
        termKeys.includes(queryKey),
        ownProcedures.has(procedure),
        nameKeys[locale].startsWith(queryKey),
        hasAllPrefixes(nameKeys[locale], prefixes),
        commonIds.has(procedure.id),
      ]);
      return { procedure, score, index };
    })
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .slice(0, limit)
    .map(({ procedure }) => toOption(procedure, locale));
}

/** Returns the routine procedures of `specialty`; bedside ones when it has no table of its own. */
export function listCommonProcedures(specialty: string | null, locale: Locale): CatalogOption[] {
  const procedures = listSpecialtyRows(specialty)
    .filter(({ isCommon }) => isCommon)
    .map(({ id }) => getProcedure(id));
  return [...new Set(procedures)].map((procedure) => toOption(procedure, locale));
}
