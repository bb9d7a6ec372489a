import { detectDateOrder, getUnambiguousDate, type DateOrder, type LocalDate } from '@shared/date';
import { inferYear, type DateMention } from '../mentions/dateMention';
import type { SourceDocument } from '../pairs/findPairs';
import { hasType } from '../token';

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

/** Returns the possible values of `mention`. More than one means that it is ambiguous. */
export function listReadings(
  { readings }: DateMention,
  order: DateOrder | null,
  referenceDate: LocalDate,
): LocalDate[] {
  const date = getUnambiguousDate(readings) ?? (order && readings[order]);
  if (date) return [date];
  const dates = Object.values(readings).filter((reading) => reading !== null);
  const pastDates = dates.filter((reading) => reading <= referenceDate);
  return pastDates.length > 0 ? pastDates : dates;
}

/** A printed date without a year takes it from the document, which may be scanned years later. */
function applyDocumentYear(mention: DateMention, documentDate: LocalDate | undefined): DateMention {
  if (mention.form !== 'withoutYear' || !documentDate) return mention;
  const replaceYear = (date: LocalDate | null): LocalDate | null =>
    date && (inferYear(Number(date.slice(5, 7)), Number(date.slice(8)), documentDate) ?? null);
  const { dayFirst, monthFirst } = mention.readings;
  return {
    ...mention,
    readings: { dayFirst: replaceYear(dayFirst), monthFirst: replaceYear(monthFirst) },
  };
}

/** "Today" in a printed document is not the day of the scan. */
export function selectPrintedDates(dates: DateMention[], referenceDate: LocalDate): DateMention[] {
  const completeDates = dates.filter(({ form }) => form === 'complete');
  const documentDate = completeDates
    .flatMap(({ readings }) => getUnambiguousDate(readings) ?? [])
    .filter((date) => date <= referenceDate)
    .sort()
    .at(-1);
  return dates
    .filter(({ form }) => form === 'complete' || form === 'withoutYear')
    .map((mention) => applyDocumentYear(mention, documentDate));
}
