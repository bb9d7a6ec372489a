import { addDays, countDaysBetween, countMonthsBetween, type LocalDate } from '@shared/date';

const PACE_DAY_COUNT = 90;
const MIN_PACE_DAY_COUNT = 14;
const MIN_PACE_ENTRY_COUNT = 3;

/** From the most urgent to the least. */
const MILESTONE_STATUSES = ['overdue', 'behind', 'on_track', 'no_due_date', 'completed'] as const;

/** `behind` also covers a milestone with a due date and no forecast. */
export type MilestoneStatus = (typeof MILESTONE_STATUSES)[number];

/** `entryCount` matching entries in the last `dayCount` days. */
export interface Pace {
  entryCount: number;
  dayCount: number;
}

export interface MilestoneForecast {
  status: MilestoneStatus;
  remainingCount: number;
  /** The day on which the recent pace reaches the target. Null when completed or data is sparse. */
  forecastDate: LocalDate | null;
  /** The monthly count that meets the due date. Set for `behind` and `on_track`. */
  requiredMonthlyCount: number | null;
}

interface MilestoneTarget {
  count: number;
  targetCount: number;
  dueDate: LocalDate | null;
}

/** Returns the last 90 days, or fewer when the logbook starts later, on `firstEntryDate`. */
export function getPacePeriod(
  firstEntryDate: LocalDate,
  today: LocalDate,
): { startDate: LocalDate; dayCount: number } {
  const dayCount = Math.min(PACE_DAY_COUNT, countDaysBetween(firstEntryDate, today) + 1);
  return { startDate: addDays(today, 1 - dayCount), dayCount };
}

function calculateForecastDate(
  remainingCount: number,
  pace: Pace,
  today: LocalDate,
): LocalDate | null {
  if (pace.entryCount < MIN_PACE_ENTRY_COUNT || pace.dayCount < MIN_PACE_DAY_COUNT) return null;
  return addDays(today, Math.ceil((remainingCount * pace.dayCount) / pace.entryCount));
}

export function calculateForecast(
  { count, targetCount, dueDate }: MilestoneTarget,
  pace: Pace,
  today: LocalDate,
): MilestoneForecast {
  const remainingCount = targetCount - count;
  if (remainingCount <= 0) {
    return {
      status: 'completed',
      remainingCount: 0,
      forecastDate: null,
      requiredMonthlyCount: null,
    };
  }
  const forecastDate = calculateForecastDate(remainingCount, pace, today);
  if (dueDate === null || dueDate < today) {
    const status = dueDate === null ? 'no_due_date' : 'overdue';
    return { status, remainingCount, forecastDate, requiredMonthlyCount: null };
  }
  // Within the last month the requirement is the remainder itself, never more.
  const monthCount = Math.max(1, countMonthsBetween(today, addDays(dueDate, 1)));
  return {
    status: forecastDate !== null && forecastDate <= dueDate ? 'on_track' : 'behind',
    remainingCount,
    forecastDate,
    requiredMonthlyCount: Math.ceil(remainingCount / monthCount),
  };
}

/** Orders by status, then by the earlier due date, then by the smaller completed fraction. */
export function compareUrgency(
  left: MilestoneTarget & { status: MilestoneStatus },
  right: MilestoneTarget & { status: MilestoneStatus },
): number {
  if (left.status !== right.status) {
    return MILESTONE_STATUSES.indexOf(left.status) - MILESTONE_STATUSES.indexOf(right.status);
  }
  if (left.status === 'completed') return 0;
  if (left.dueDate && right.dueDate && left.dueDate !== right.dueDate) {
    return left.dueDate < right.dueDate ? -1 : 1;
  }
  return left.count / left.targetCount - right.count / right.targetCount;
}
