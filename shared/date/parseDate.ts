import { normalizeText } from '@shared/text';
import { parseMonthName, parseWeekdayName } from './calendarNames';
import type { LocalDate } from './localDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

/**
 * The day that a value denotes under each order, or null where it contradicts that order. Both
 * members are equal when the order is irrelevant, as in `2026-01-03` and `3 Jan 2026`.
 */
export type ParsedDate = Record<DateOrder, LocalDate | null>;

const MAX_INPUT_LENGTH = 80;
const TWO_DIGIT_YEAR_PIVOT = 50;
const ROMAN_MONTHS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const TRAILING_TIME = /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4}) (\d{1,2}|[a-z]+) (\d{1,2})$/;
const COMPACT_YEAR_FIRST = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2}|[a-z]+) (\d{1,2}|[a-z]+) (\d\d|\d{4})$/;

/** Returns null when the calendar has no such day. `month` starts at 1. */
export function createLocalDate(year: number, month: number, day: number): LocalDate | null {
  const instant = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= 1000 &&
    year <= 9999 &&
    instant.getUTCMonth() === month - 1 &&
    instant.getUTCDate() === day;
  return isValid ? instant.toISOString().slice(0, 10) : null;
}

function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return parseMonthName(text) ?? ROMAN_MONTHS.indexOf(text) + 1;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseComponents(year = '', month = '', day = ''): LocalDate | null {
  return createLocalDate(parseYear(year), parseMonth(month), Number(day));
}

/** Returns the day, month and year of `value` in their written order, separated by spaces. */
function isolateComponents(value: string): string {
  const words = value.replace(/(\d)(?:st|nd|rd|th)\b/g, '$1').match(/\d+|[^\d\s.,/–-]+/g) ?? [];
  return words
    .filter((word) => word !== 'of' && word !== 'the' && parseWeekdayName(word) === null)
    .join(' ');
}

function parseReadings(value: string): ParsedDate {
  const components = isolateComponents(value);
  const yearFirst = YEAR_FIRST.exec(components) ?? COMPACT_YEAR_FIRST.exec(components);
  if (yearFirst) {
    const date = parseComponents(yearFirst[1], yearFirst[2], yearFirst[3]);
    return { dayFirst: date, monthFirst: date };
  }
  const [, first = '', second, year] = YEAR_LAST.exec(components) ?? [];
  const dayFirst = parseComponents(year, second, first);
  const monthFirst = parseComponents(year, first, second);
  if (/[a-z]/.test(components)) {
    return { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst };
  }
  const isDottedDayFirst = dayFirst !== null && value.includes(`${first}.`) && !/[/-]/.test(value);
  return { dayFirst, monthFirst: isDottedDayFirst ? null : monthFirst };
}

/**
 * Parses a whole value such as `3. 1. 2026`, `03/01/26`, `2026-01-03`, `3. ledna 2026` or
 * `Sat, Jan 3rd 2026`. A trailing time is ignored, and dots imply day first. Returns null when
 * `text` is not a date with a year.
 */
export function parseDate(text: string): ParsedDate | null {
  const value = normalizeText(text);
  if (value.length > MAX_INPUT_LENGTH) return null;
  const readings = parseReadings(value.replace(TRAILING_TIME, ''));
  return readings.dayFirst === null && readings.monthFirst === null ? null : readings;
}

/** Returns the day that `date` denotes, or null when that depends on the order. */
export function getUnambiguousDate({ dayFirst, monthFirst }: ParsedDate): LocalDate | null {
  if (dayFirst === null || monthFirst === null) return dayFirst ?? monthFirst;
  return dayFirst === monthFirst ? dayFirst : null;
}

/**
 * Returns the order of the `dates` of one file or document. Returns null when they contradict
 * each other, or when the order matters and none of them shows it.
 */
export function detectDateOrder(dates: readonly ParsedDate[]): DateOrder | null {
  const allowsDayFirst = dates.every((date) => date.dayFirst !== null);
  const allowsMonthFirst = dates.every((date) => date.monthFirst !== null);
  if (allowsDayFirst !== allowsMonthFirst) return allowsDayFirst ? 'dayFirst' : 'monthFirst';
  return dates.every((date) => date.dayFirst === date.monthFirst) ? 'dayFirst' : null;
}
