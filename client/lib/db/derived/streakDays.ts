import type { SqlConnection } from '@/services/types';
import { addDays, type LocalDate } from '@shared/date';
import { calculateStreakDays, type StreakDay } from '@shared/progress';
import type { RecordVersion } from '../records/recordTypes';
import { runBatch } from '../sql';

/** Deleted entries count toward streaks; spreadsheet imports do not. */
function listStreakDates(versions: readonly RecordVersion<'entries'>[]): LocalDate[] {
  return versions.flatMap(({ source, createdLocalDate }) =>
    createdLocalDate && source !== 'import' ? [createdLocalDate] : [],
  );
}

/** Recalculates the streak lengths from `startDate` on. For a new entry that is one day. */
async function updateStreakLengths(connection: SqlConnection, startDate: LocalDate): Promise<void> {
  const storedDays = await connection.queryRows<StreakDay>(
    'SELECT date, streak_length AS streakLength FROM streak_days WHERE date >= ? ORDER BY date',
    [addDays(startDate, -1)],
  );
  const previousDay = storedDays.find(({ date }) => date < startDate);
  const affectedDays = storedDays.filter(({ date }) => date >= startDate);
  const affectedDates = affectedDays.map(({ date }) => date);
  await runBatch(
    connection,
    `UPDATE streak_days SET streak_length = value ->> 'streakLength'
     FROM json_each(?) WHERE date = value ->> 'date'`,
    calculateStreakDays(affectedDates, previousDay).filter(
      (day, index) => day.streakLength !== affectedDays[index]?.streakLength,
    ),
  );
}

export async function updateStreakDays(
  connection: SqlConnection,
  versions: readonly RecordVersion<'entries'>[],
  replacedVersions: readonly RecordVersion<'entries'>[],
): Promise<void> {
  const countChanges = new Map<LocalDate, number>();
  function addChange(date: LocalDate, sign: 1 | -1): void {
    countChanges.set(date, (countChanges.get(date) ?? 0) + sign);
  }
  for (const date of listStreakDates(replacedVersions)) addChange(date, -1);
  for (const date of listStreakDates(versions)) addChange(date, 1);

  const changes = [...countChanges].filter(([, countChange]) => countChange !== 0);
  const [startDate] = changes.map(([date]) => date).sort();
  if (startDate === undefined) return;
  await runBatch(
    connection,
    `INSERT INTO streak_days (date, entry_count)
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET entry_count = entry_count + excluded.entry_count`,
    changes,
  );
  await updateStreakLengths(connection, startDate);
}
