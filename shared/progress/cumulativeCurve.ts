import { addDays, type LocalDate } from '@shared/date';

export interface CurveInterval {
  startDate: LocalDate;
  endDate: LocalDate;
  entryCount: number;
}

export interface CurvePoint {
  date: LocalDate;
  count: number;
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
