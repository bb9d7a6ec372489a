import { splitWords } from '@shared/text';
import type { KeywordSet, Procedure } from './types';
import { toAmericanSpelling } from './wordForms';

const INDENT_WIDTH = 2;

export interface ProcedureRow {
  id: string;
  parentId: string | null;
  isCommon: boolean;
  /** Null in a row that refers to a procedure defined elsewhere. */
  definition: Omit<Procedure, 'variantIds'> | null;
}

export function splitList(cell: string): string[] {
  return cell
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Parses a list in which `stem-` is a substring keyword and any other item a whole-word one. */
export function parseKeywordList(list: string): KeywordSet {
  const items = splitList(list);
  return {
    keywords: items.filter((item) => item.endsWith('-')).map((item) => item.slice(0, -1)),
    wholeWordKeywords: items.filter((item) => !item.endsWith('-')),
  };
}

function removeMarker(item: string): string {
  return item.replace(/[*?]$/, '');
}

function parseDefinition(id: string, cells: string[]): ProcedureRow['definition'] {
  const [markedName = '', sk, cs, synonymList = '', abbreviationList = '', keywordList = ''] =
    cells;
  if (!sk || !cs) return null;
  const en = removeMarker(markedName);
  const synonyms = splitList(synonymList);
  const americanSpellings = [en, ...synonyms].map(toAmericanSpelling);
  const abbreviations = splitList(abbreviationList);
  return {
    id,
    names: { sk, cs, en },
    synonyms: [...new Set([...synonyms, ...americanSpellings])].filter((name) => name !== en),
    abbreviations: abbreviations.map(removeMarker),
    ambiguousAbbreviations: abbreviations.filter((item) => item.endsWith('?')).map(removeMarker),
    extraKeywords: parseKeywordList(keywordList),
  };
}

/** Parses the format that `PROCEDURE_TABLES` documents. */
export function parseProcedureTable(table: string): ProcedureRow[] {
  const idsByDepth: string[] = [];
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const cells = line.split('|').map((cell) => cell.trim());
      const markedName = cells[0] ?? '';
      const id = splitWords(markedName).join('_');
      const depth = line.search(/\S/) / INDENT_WIDTH;
      idsByDepth[depth] = id;
      return {
        id,
        parentId: idsByDepth[depth - 1] ?? null,
        isCommon: markedName.endsWith('*'),
        definition: parseDefinition(id, cells),
      };
    });
}
