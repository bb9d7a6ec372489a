import {
  addDays,
  detectDateOrder,
  getToday,
  parseDate,
  type LocalDate,
  type ParsedDate,
} from '@shared/date';
import { getCell } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import type { Question } from '../types';
import { listDistinctCells, type DataRow, type FieldReader, type ReaderInput } from './fieldReader';
import { Rejection } from './Rejection';

/** A date cell that lost its format. */
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const DOTTED_DATE = /\d\. ?\d{1,2}\./;
const TWO_DIGIT_COMPONENTS = /^\d\d[-/]\d\d[-/]\d\d$/;

/**
 * Returns the `texts` such as `26-01-03` when the year probably comes first: all of them are then
 * past dates, and the logbook begins later than it would with the year last.
 */
function findYearFirstTexts(texts: readonly string[]): Set<string> {
  const today = getToday();
  const candidates = texts.filter((text) => TWO_DIGIT_COMPONENTS.test(text));
  const findLowestComponent = (offset: number): string =>
    candidates.map((text) => text.slice(offset, offset + 2)).sort()[0] ?? '';
  const areAllPast = candidates.every((text) => {
    const date = parseDate(`20${text}`)?.dayFirst;
    return date && date <= today;
  });
  return new Set(areAllPast && findLowestComponent(0) > findLowestComponent(6) ? candidates : []);
}

export function createDateParser(dateEpoch: LocalDate): (text: string) => ParsedDate | null {
  return memoizeParser((text) => {
    const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
    const date = parseDate(serialNumber ? addDays(dateEpoch, Number(serialNumber)) : text);
    // `3.13.2026` is a typing error, not evidence that the month comes first.
    return date?.dayFirst === null && DOTTED_DATE.test(text) ? null : date;
  });
}

export function createDateReader(input: ReaderInput): FieldReader<LocalDate> {
  const { rows, mapping, answers, parseDateCell } = input;
  const texts = listDistinctCells(rows, mapping, 'date');
  const detectedOrder = detectDateOrder(texts.flatMap((text) => parseDateCell(text) ?? []));
  const yearFirstTexts = findYearFirstTexts(texts);
  const order = detectedOrder ?? answers.dateOrder;

  function dependsOnOrder(text: string): boolean {
    const date = parseDateCell(text);
    return date !== null && date.dayFirst !== date.monthFirst && !DOTTED_DATE.test(text);
  }

  function canCopyPreviousDate({ cells, previousDateText }: DataRow): boolean {
    return (
      getCell(cells, mapping, 'date') === '' &&
      getCell(cells, mapping, 'procedure') !== '' &&
      parseDateCell(previousDateText) !== null
    );
  }

  function readText(text: string): LocalDate | Rejection {
    if (yearFirstTexts.has(text)) return new Rejection('ambiguous_year', text);
    const textOrder = dependsOnOrder(text) ? order : 'dayFirst';
    if (!textOrder) return new Rejection('ambiguous_date', text, { needsAnswer: true });
    return parseDateCell(text)?.[textOrder] ?? new Rejection('invalid_date', text);
  }

  function readValue(row: DataRow): LocalDate | Rejection {
    const text = getCell(row.cells, mapping, 'date');
    if (text !== '') return readText(text);
    const canCopy = canCopyPreviousDate(row);
    if (canCopy && answers.blankDates === 'copyPrevious') return readText(row.previousDateText);
    const needsAnswer = canCopy && !answers.blankDates;
    return new Rejection('missing_date', getCell(row.cells, mapping, 'procedure'), { needsAnswer });
  }

  const questions: Question[] = [];
  const ambiguousText = detectedOrder ? undefined : texts.find(dependsOnOrder);
  if (ambiguousText) questions.push({ name: 'dateOrder', example: ambiguousText });
  const blankRow = rows.find(canCopyPreviousDate);
  if (blankRow) questions.push({ name: 'blankDates', example: `${blankRow.location.rowNumber}` });
  return { readValue, questions };
}
