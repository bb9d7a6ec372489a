import { getLastDayOfMonth, type LocalDate } from '@shared/date';
import { sumEntryTotals, type Timeline, type TimelineBucket } from '@shared/progress';

const RECENT_MONTH_COUNT = 12;

/** The last 12 months or the whole career. */
export type TimelineRange = 'recent' | 'all';

/** `period` is `YYYY` or `YYYY-MM`. */
export function isYearPeriod(period: string): boolean {
  return !period.includes('-');
}

export function getPeriodDates(period: string): { startDate: LocalDate; endDate: LocalDate } {
  return isYearPeriod(period)
    ? { startDate: `${period}-01-01`, endDate: `${period}-12-31` }
    : { startDate: `${period}-01`, endDate: getLastDayOfMonth(period) };
}

/** The whole career is shown by year when the recent months do not hold all of it. */
export function selectBuckets(
  { months, years, totals }: Timeline,
  range: TimelineRange,
): TimelineBucket[] {
  if (range === 'recent') return months.slice(-RECENT_MONTH_COUNT);
  return sumEntryTotals(months).entryCount === totals.entryCount ? months : years;
}
