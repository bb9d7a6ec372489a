import type { LocalDate } from '@shared/date';
import type { Entry } from '@shared/entry';
import { createSampleEntry } from './createSampleEntry';
import { SeededRandom } from './random';
import { ROUTINE_CASES } from './sampleCases';
import { countDaysInMonths, createTimestamp, drawWorkDates, listDays } from './sampleDates';
import { VOCABULARY } from './vocabulary';

export const DEMO_DAY_COUNT = countDaysInMonths(18);

/** Just under the 250-entry badge, so that a few saves earn it. */
const ENTRY_COUNT = 247;
const CURRENT_STREAK_LENGTH = 6;
/** Index ranges in the list of the logbook's days. */
const BEST_STREAK_RANGE = [400, 411] as const;
const VACATION_RANGE = [350, 366] as const;
const DATE_SEED = 1;
const CONTENT_SEED = 2;

function drawDates(today: LocalDate): LocalDate[] {
  const days = listDays(today, DEMO_DAY_COUNT);
  const streakDays = [...days.slice(...BEST_STREAK_RANGE), ...days.slice(-CURRENT_STREAK_LENGTH)];
  const vacationDays = days.slice(...VACATION_RANGE);
  const workDays = days
    .slice(0, -CURRENT_STREAK_LENGTH - 1)
    .filter((day) => !vacationDays.includes(day) && !streakDays.includes(day));
  const random = new SeededRandom(DATE_SEED);
  return [
    ...streakDays,
    ...drawWorkDates(random, workDays, ENTRY_COUNT - streakDays.length),
  ].sort();
}

/** Returns the demo entries, oldest first. Only their dates depend on `today`. */
export function createDemoEntries(today: LocalDate): Entry[] {
  const random = new SeededRandom(CONTENT_SEED);
  return drawDates(today).map((date, index) => {
    const sampleCase = random.drawWeightedItem(ROUTINE_CASES, ({ weight }) => weight);
    const name = sampleCase.procedure.names.en;
    return createSampleEntry(random, {
      sampleCase,
      procedure: sampleCase.hasSide ? `${name}, ${random.drawItem(VOCABULARY.en.sides)}` : name,
      date,
      createdAt: createTimestamp(date, today, index),
      seniority: index / ENTRY_COUNT,
      locale: 'en',
    });
  });
}
