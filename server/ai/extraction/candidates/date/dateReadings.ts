import { detectDateOrder, getUnambiguousDate, type DateOrder, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { DateMention } from '../../mentions/timing/dateMention';
import type { SourceDocument } from '../../pairs/findPairs';
import { hasType } from '../../token';
import type { Candidate } from '../../types';

export type DateReading = Omit<Candidate<LocalDate>, 'score'>;

const MIN_USAGE_DIFFERENCE = 2;
const MIN_SAME_MONTH_COUNT = 3;

/** 01/10, 08/10 and 09/10 are three days of one month rather than the tenth of three months. */
function findSameMonthOrder(dates: DateMention[]): DateOrder | undefined {
  return (['dayFirst', 'monthFirst'] as const).find((order) => {
    const days = new Set(dates.flatMap(({ readings }) => readings[order] ?? []));
    const months = new Set([...days].map((day) => day.slice(0, 7)));
    return days.size >= MIN_SAME_MONTH_COUNT && months.size === 1;
  });
}

/** Returns the order shown by the other dates of the document, or else by its language. */
export function inferDateOrder(
  { tokens, language }: SourceDocument,
  dates: DateMention[],
): DateOrder | null {
  if (language !== 'en') return 'dayFirst';
  const countUsages = (type: 'americanUsage' | 'britishUsage'): number =>
    new Set(tokens.filter((token) => hasType(token, type)).map((token) => token.key)).size;
  const difference = countUsages('americanUsage') - countUsages('britishUsage');
  const usualOrder = difference > 0 ? 'monthFirst' : 'dayFirst';
  const shownOrder =
    detectDateOrder(dates.map(({ readings }) => readings)) ?? findSameMonthOrder(dates);
  return shownOrder ?? (Math.abs(difference) >= MIN_USAGE_DIFFERENCE ? usualOrder : null);
}

/** Returns the value of `mention`, which is reliable if exactly one reading is in the past. */
export function readDate(
  { start, end, readings }: DateMention,
  order: DateOrder | null,
  referenceDate: LocalDate,
): DateReading | undefined {
  const date = getUnambiguousDate(readings) ?? (order && readings[order]);
  const dates = date ? [date] : Object.values(readings).filter((reading) => reading !== null);
  const pastDates = dates.filter((reading) => reading <= referenceDate);
  const value = pastDates[0] ?? dates[0];
  if (!value) return undefined;
  return { start, end, value, isUnreliable: pastDates.length !== 1 || value < EARLIEST_ENTRY_DATE };
}

/** Returns the latest past date that has a year, or else `referenceDate`. */
export function findLatestCompleteDate(dates: DateMention[], referenceDate: LocalDate): LocalDate {
  const pastDates = dates
    .filter(({ form }) => form === 'complete')
    .flatMap(({ readings }) => getUnambiguousDate(readings) ?? [])
    .filter((date) => date <= referenceDate);
  return pastDates.sort().at(-1) ?? referenceDate;
}
