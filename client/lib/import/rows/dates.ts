import { addDays, detectDateOrder, parseDate, type LocalDate, type ParsedDate } from '@shared/date';
import { getCell } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import type { Question } from '../types';
import { listDistinctCells, type DataRow, type FieldReader, type ReaderInput } from './fieldReader';
import { Rejection } from './Rejection';

/** A date cell that lost its format. */
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const DOTTED_DATE = /\d\. ?\d{1,2}\./;

export function createDateParser(dateEpoch: LocalDate): (text: string) => ParsedDate | null {
  return memoizeParser((text) => {
    const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
    const date = parseDate(serialNumber ? addDays(dateEpoch, Number(serialNumber)) : text);
    // `3.13.2026` is a typing error, not evidence that the month comes first.
    return date?.dayFirst === null && DOTTED_DATE.test(text) ? null : date;
  });
}

export function createDateReader(input: ReaderInput): FieldReader<LocalDate> {
  const { table, rows, mapping, answers } = input;
  const parseDateCell = createDateParser(table.dateEpoch);
  const texts = listDistinctCells(rows, mapping, 'date');
  const detectedOrder = detectDateOrder(texts.flatMap((text) => parseDateCell(text) ?? []));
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
