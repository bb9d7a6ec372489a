import { addDays, countDaysBetween, type LocalDate } from '@shared/date';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/** A day with a saved entry, and the length of the streak that ends on it. */
export interface StreakDay {
  date: LocalDate;
  streakLength: number;
}

/**
 * Returns the distinct `localDates` in order, each with its streak length. `previousDay`, which
 * precedes them all, continues an earlier calculation.
 */
export function calculateStreakDays(
  localDates: readonly LocalDate[],
  previousDay?: StreakDay,
): StreakDay[] {
  const days: StreakDay[] = [];
  for (const date of [...new Set(localDates)].sort()) {
    const lastDay = days.at(-1) ?? previousDay;
    const isConsecutive = lastDay !== undefined && countDaysBetween(lastDay.date, date) === 1;
    days.push({ date, streakLength: isConsecutive ? lastDay.streakLength + 1 : 1 });
  }
  return days;
}

function findMaxStreakLength(days: readonly StreakDay[]): number {
  return days.reduce((maxLength, day) => Math.max(maxLength, day.streakLength), 0);
}

/**
 * Returns the days on which a current streak can end. Yesterday counts until a whole day is
 * missed; tomorrow counts because the device's date goes back when it travels west.
 */
export function getCurrentStreakRange(today: LocalDate): [LocalDate, LocalDate] {
  return [addDays(today, -1), addDays(today, 1)];
}

export function summarizeStreakDays(days: readonly StreakDay[], today: LocalDate): Streaks {
  const [startDate, endDate] = getCurrentStreakRange(today);
  const currentDays = days.filter(({ date }) => date >= startDate && date <= endDate);
  return { currentStreak: findMaxStreakLength(currentDays), bestStreak: findMaxStreakLength(days) };
}

/** `localDates` are the days on which entries were saved, in any order and with duplicates. */
export function calculateStreaks(localDates: readonly LocalDate[], today: LocalDate): Streaks {
  return summarizeStreakDays(calculateStreakDays(localDates), today);
}
