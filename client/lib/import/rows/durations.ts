import { MINUTES_PER_DAY, parseClockTime, parseDuration } from '@shared/date';
import { durationSchema } from '@shared/entry';
import { findDurationUnit } from '../columns/headings';
import { getCell } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import {
  getHeading,
  listDistinctCells,
  type DataRow,
  type FieldReader,
  type ReaderInput,
} from './fieldReader';
import { Rejection } from './Rejection';

/** A larger number without a unit is minutes, and a longer span over midnight is a typing error. */
const MAX_PLAUSIBLE_HOURS = 12;

/** The result of a formula that subtracts two empty time cells. */
const ZERO_TIME = /^0?0(:00)+$/;
const EMPTY_VALUE = /^([-–—?]*|n\/?a)$/i;
const THOUSANDS_SEPARATOR = /(?<=^1)[ .,](?=\d{3}$)/;
const BARE_NUMBER = /^\d+([.,]\d+)?$/;
const LONG_FRACTION = /[.,]\d{3}/;
const TIME_RANGE = /^(\d{1,2}[:.]\d\d) ?[-–—] ?(\d{1,2}[:.]\d\d)$/;
const LEADING_DATE = /^.{6,30}[ T](?=\d{1,2}:)/;

function parseNumber(text: string): number {
  return BARE_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function parseHours(text: string): number | null {
  return LONG_FRACTION.test(text) ? Math.round(parseNumber(text) * 60) : parseDuration(`${text} h`);
}

/** Excludes a long fraction, which can also be a time cell that lost its format. */
function canBeHours(text: string): boolean {
  const number = parseNumber(text);
  return number > 0 && number <= MAX_PLAUSIBLE_HOURS && !LONG_FRACTION.test(text);
}

/** Returns a number that suggests hours: a fraction, or one in a column of single digits. */
function findAmbiguousNumber(texts: string[]): string | undefined {
  const candidates = texts.filter(canBeHours);
  const fraction = candidates.find((text) => !Number.isInteger(parseNumber(text)));
  const hasMinutes = texts.some((text) => parseNumber(text) > MAX_PLAUSIBLE_HOURS);
  return fraction ?? (hasMinutes ? undefined : candidates.find((text) => parseNumber(text) < 10));
}

function measureTimeSpan(startText: string, endText: string): number | null {
  const startMinute = parseClockTime(startText.replace(LEADING_DATE, ''));
  const endMinute = parseClockTime(endText.replace(LEADING_DATE, ''));
  if (startMinute === null || endMinute === null) return null;
  if (endMinute >= startMinute) return endMinute - startMinute;
  const durationMin = endMinute + MINUTES_PER_DAY - startMinute;
  return durationMin <= MAX_PLAUSIBLE_HOURS * 60 ? durationMin : null;
}

function validateDuration(durationMin: number | null, text: string): number | Rejection {
  return durationSchema.safeParse(durationMin).data ?? new Rejection('invalid_duration', text);
}

/** Reads the duration cell, or else the span between the start and end cells. */
export function createDurationReader(input: ReaderInput): FieldReader<number | null> {
  const { table, rows, mapping, answers } = input;
  const headingUnit = findDurationUnit(getHeading(table, mapping.indexOf('durationMin')));
  const ambiguousNumber = headingUnit
    ? undefined
    : findAmbiguousNumber(listDistinctCells(rows, mapping, 'durationMin'));

  const readText = memoizeParser((text) => {
    const [, startText, endText] = TIME_RANGE.exec(text) ?? [];
    if (startText && endText) return validateDuration(measureTimeSpan(startText, endText), text);
    const isAmbiguous = ambiguousNumber !== undefined && canBeHours(text);
    const unit = isAmbiguous ? answers.durationUnit : (headingUnit ?? 'minutes');
    if (!unit) return new Rejection('ambiguous_duration', text, { needsAnswer: true });
    if (unit === 'hours' && BARE_NUMBER.test(text)) return validateDuration(parseHours(text), text);
    const plainText = headingUnit === 'minutes' ? text.replace(THOUSANDS_SEPARATOR, '') : text;
    return validateDuration(parseDuration(plainText), text);
  });

  function readValue({ cells }: DataRow): number | null | Rejection {
    const text = getCell(cells, mapping, 'durationMin');
    if (!EMPTY_VALUE.test(text) && !ZERO_TIME.test(text)) return readText(text);
    const startText = getCell(cells, mapping, 'startTime');
    const endText = getCell(cells, mapping, 'endTime');
    if (EMPTY_VALUE.test(startText) || EMPTY_VALUE.test(endText)) return null;
    return validateDuration(measureTimeSpan(startText, endText), `${startText}–${endText}`);
  }

  return {
    readValue,
    questions: ambiguousNumber ? [{ name: 'durationUnit', example: ambiguousNumber }] : [],
  };
}
