import { normalizeText } from '@shared/text';
import { getCell } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import { getHeading, listDistinctCells, type FieldReader, type ReaderInput } from './fieldReader';
import { Rejection } from './Rejection';

const COUNT = /^([1-9]\d*)([.,]0{0,2})? ?[x×]?$/;
const MAX_CASE_COUNT = 99;

/** Returns NaN for text that is not a count. */
function parseCount(text: string): number {
  return text === '' ? 1 : Number(COUNT.exec(normalizeText(text))?.[1]);
}

/** Asks before it multiplies a row, because a column headed "Count" can also be a running total. */
export function createCaseCountReader(input: ReaderInput): FieldReader<number> {
  const { table, rows, mapping, answers } = input;
  const readText = memoizeParser((text) => {
    const count = parseCount(text);
    if (count === 1 || answers.caseCounts === 'oneEntry') return 1;
    if (count > 1 && !answers.caseCounts) {
      return new Rejection('ambiguous_count', text, { needsAnswer: true });
    }
    return count <= MAX_CASE_COUNT ? count : new Rejection('invalid_count', text);
  });
  const multiple = listDistinctCells(rows, mapping, 'caseCount').find(
    (text) => parseCount(text) > 1,
  );
  const heading = getHeading(table, mapping.indexOf('caseCount'));
  return {
    readValue: ({ cells }) => readText(getCell(cells, mapping, 'caseCount')),
    questions: multiple ? [{ name: 'caseCounts', example: `${heading} ${multiple}`.trim() }] : [],
  };
}
