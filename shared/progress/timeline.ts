import { addDays, addMonths, toYearMonth, type LocalDate, type YearMonth } from '@shared/date';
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
  /** From the first entry to the current month, and at least 12. Empty months are included. */
  months: TimelineBucket[];
  /** From the first entry on. Empty years are included. */
  years: TimelineBucket[];
  totals: EntryTotals;
}

export interface CurveInterval {
  startDate: LocalDate;
  endDate: LocalDate;
  entryCount: number;
}

export interface CurvePoint {
  date: LocalDate;
  count: number;
}

function sumEntryTotals(items: readonly EntryTotals[]): EntryTotals {
  const roleCounts = { operator: 0, first_assist: 0, assist: 0, observer: 0 };
  const totals = { entryCount: 0, roleCounts, durationMin: 0 };
  for (const item of items) {
    totals.entryCount += item.entryCount;
    totals.durationMin += item.durationMin;
    for (const role of ROLES) roleCounts[role] += item.roleCounts[role];
  }
  return totals;
}

function listYears(startMonth: YearMonth, endMonth: YearMonth): string[] {
  const startYear = parseInt(startMonth, 10);
  const length = parseInt(endMonth, 10) - startYear + 1;
  return Array.from({ length }, (_, index) => String(startYear + index));
}

/** `usedMonths` are the months that have entries, in order. */
export function buildTimeline(usedMonths: readonly TimelineBucket[], today: LocalDate): Timeline {
  const bucketsByMonth = new Map(usedMonths.map((bucket) => [bucket.period, bucket]));
  function listMonthsOfYear(year: string): TimelineBucket[] {
    return Array.from({ length: 12 }, (_, index) => {
      const period = `${year}-${String(index + 1).padStart(2, '0')}`;
      return bucketsByMonth.get(period) ?? { period, ...sumEntryTotals([]) };
    });
  }

  const currentMonth = toYearMonth(today);
  const firstUsedMonth = usedMonths[0]?.period ?? currentMonth;
  const lastUsedMonth = usedMonths.at(-1)?.period ?? currentMonth;
  const latestStartMonth = addMonths(currentMonth, 1 - MIN_TIMELINE_MONTH_COUNT);
  const startMonth = firstUsedMonth < latestStartMonth ? firstUsedMonth : latestStartMonth;
  // An entry from a device whose date is ahead can follow the current month.
  const endMonth = lastUsedMonth > currentMonth ? lastUsedMonth : currentMonth;
  const years = listYears(startMonth, endMonth).map((year) => ({
    year,
    months: listMonthsOfYear(year),
  }));
  return {
    months: years
      .flatMap(({ months }) => months)
      .filter(({ period }) => period >= startMonth && period <= currentMonth),
    years: years
      .filter(({ year }) => year >= firstUsedMonth.slice(0, 4))
      .map(({ year, months }) => ({ period: year, ...sumEntryTotals(months) })),
    totals: sumEntryTotals(usedMonths),
  };
}

/**
 * Returns a milestone's running count: `initialCount` on the day before the first of `intervals`,
 * a point at the end of each, and the final count at `today`.
 */
export function buildCumulativeCurve(
  initialCount: number,
  intervals: readonly CurveInterval[],
  today: LocalDate,
): CurvePoint[] {
  let lastPoint = { date: addDays(intervals[0]?.startDate ?? today, -1), count: initialCount };
  const points = [lastPoint];
  for (const { endDate, entryCount } of intervals) {
    lastPoint = { date: endDate, count: lastPoint.count + entryCount };
    points.push(lastPoint);
  }
  return lastPoint.date < today ? [...points, { ...lastPoint, date: today }] : points;
}
