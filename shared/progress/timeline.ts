import { addMonths, toYearMonth, type LocalDate, type YearMonth } from '@shared/date';
import { ROLES, type Role } from '@shared/entry';

const MIN_TIMELINE_MONTH_COUNT = 12;

export interface EntryTotals {
  entryCount: number;
  roleCounts: Record<Role, number>;
  durationMin: number;
}

export interface TimelineBucket extends EntryTotals {
  /** `YYYY-MM` for a month, `YYYY` for a year. */
  period: string;
}

export interface Timeline {
  /** The recent months up to the current one, at least 12. Empty months are included. */
  months: TimelineBucket[];
  /** From the first entry on. Empty years are included. */
  years: TimelineBucket[];
  totals: EntryTotals;
}

export function sumEntryTotals(items: readonly EntryTotals[]): EntryTotals {
  const roleCounts = { operator: 0, first_assist: 0, assist: 0, observer: 0 };
  const totals = { entryCount: 0, roleCounts, durationMin: 0 };
  for (const item of items) {
    totals.entryCount += item.entryCount;
    totals.durationMin += item.durationMin;
    for (const role of ROLES) roleCounts[role] += item.roleCounts[role];
  }
  return totals;
}

function fillPeriods(usedBuckets: readonly TimelineBucket[], periods: string[]): TimelineBucket[] {
  const bucketsByPeriod = new Map(usedBuckets.map((bucket) => [bucket.period, bucket]));
  return periods.map((period) => bucketsByPeriod.get(period) ?? { period, ...sumEntryTotals([]) });
}

/** Returns every year from the earliest of `periods` to the latest. */
function listYears(periods: string[]): string[] {
  const years = periods.map((period) => parseInt(period, 10));
  const startYear = Math.min(...years);
  const length = Math.max(...years) - startYear + 1;
  return Array.from({ length }, (_, index) => String(startYear + index));
}

/** Returns `startMonth` to `endMonth`, with an empty bucket for each month not in `usedMonths`. */
export function fillMonths(
  usedMonths: readonly TimelineBucket[],
  startMonth: YearMonth,
  endMonth: YearMonth,
): TimelineBucket[] {
  const months = listYears([startMonth, endMonth]).flatMap((year) =>
    Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`),
  );
  return fillPeriods(
    usedMonths,
    months.filter((month) => month >= startMonth && month <= endMonth),
  );
}

/** `recentMonths` and `usedYears` hold the periods that have entries, in order. */
export function buildTimeline(
  recentMonths: readonly TimelineBucket[],
  usedYears: readonly TimelineBucket[],
  today: LocalDate,
): Timeline {
  const currentMonth = toYearMonth(today);
  const firstUsedMonth = recentMonths[0]?.period ?? currentMonth;
  const latestStartMonth = addMonths(currentMonth, 1 - MIN_TIMELINE_MONTH_COUNT);
  const startMonth = firstUsedMonth < latestStartMonth ? firstUsedMonth : latestStartMonth;
  return {
    months: fillMonths(recentMonths, startMonth, currentMonth),
    // An entry from a device whose date is ahead can follow the current year.
    years: fillPeriods(usedYears, listYears([today, ...usedYears.map(({ period }) => period)])),
    totals: sumEntryTotals(usedYears),
  };
}
