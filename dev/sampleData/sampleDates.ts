import { addDays, getWeekdayIndex, type LocalDate } from '@shared/date';
import type { SeededRandom } from './random';

const DAYS_PER_MONTH = 30.4;
const SATURDAY_INDEX = 5;
const WEEKEND_WORKLOAD = 0.2;

export function countDaysInMonths(monthCount: number): number {
  return Math.floor(monthCount * DAYS_PER_MONTH);
}

/** Returns the `dayCount` consecutive days that end on `endDate`, in ascending order. */
export function listDays(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

/** Returns `count` of `days` in ascending order, with repetition and mostly on weekdays. */
export function drawWorkDates(random: SeededRandom, days: LocalDate[], count: number): LocalDate[] {
  const weekendDays = new Set(days.filter((day) => getWeekdayIndex(day) >= SATURDAY_INDEX));
  const dates: LocalDate[] = [];
  while (dates.length < count) {
    const day = random.drawItem(days);
    if (!weekendDays.has(day) || random.drawBoolean(WEEKEND_WORKLOAD)) dates.push(day);
  }
  return dates.sort();
}

/**
 * Returns a creation time for a record of `date`, `index` milliseconds later to keep records in
 * order. It precedes the start of `endDate` in every time zone, so that no real edit is older.
 */
export function createTimestamp(date: LocalDate, endDate: LocalDate, index: number): string {
  const latestTime = Date.parse(`${endDate}T00:00:00+15:00`);
  return new Date(Math.min(Date.parse(`${date}T11:00:00Z`), latestTime) + index).toISOString();
}
