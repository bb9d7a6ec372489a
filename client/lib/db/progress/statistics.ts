import type { SqlConnection } from '@/services/types';
import type { LocalDate } from '@shared/date';
import {
  MILESTONE_BADGE_CODE,
  calculateLevel,
  calculateXp,
  getCurrentStreakRange,
  summarizeStreakDays,
  type BadgeStatistics,
  type Progress,
  type StreakDay,
} from '@shared/progress';
import { querySingleRow } from '../sql';

export function getStatistics(connection: SqlConnection): Promise<BadgeStatistics> {
  return querySingleRow<BadgeStatistics>(
    connection,
    `SELECT total(entry_count) AS entryCount,
       total(entry_count) FILTER (WHERE role = 'operator') AS operatorCount,
       total(entry_count) FILTER (WHERE source = 'scan') AS scanCount,
       total(entry_count) FILTER (WHERE source = 'voice') AS voiceCount,
       (SELECT count(*) FROM badges WHERE code = ?) AS milestoneBadgeCount,
       coalesce((SELECT max(streak_length) FROM streak_days), 0) AS bestStreak
     FROM entry_totals`,
    [MILESTONE_BADGE_CODE],
  );
}

export async function getStreaks(
  connection: SqlConnection,
  today: LocalDate,
): Promise<Omit<Progress, 'xp' | 'level'>> {
  // Only the days around `today`, the end of the best streak and the last day affect the result.
  const days = await connection.queryRows<StreakDay>(
    `SELECT date, streak_length AS streakLength FROM streak_days
     WHERE date IN (
       SELECT date FROM streak_days WHERE date BETWEEN ? AND ?
       UNION ALL SELECT (SELECT date FROM streak_days ORDER BY streak_length DESC LIMIT 1)
       UNION ALL SELECT max(date) FROM streak_days
     )
     ORDER BY date DESC`,
    getCurrentStreakRange(today),
  );
  return { ...summarizeStreakDays(days, today), lastEntryDay: days[0]?.date ?? null };
}

/** Returns the summary that is synced and exported. */
export async function getProgress(connection: SqlConnection, today: LocalDate): Promise<Progress> {
  const xp = calculateXp(await getStatistics(connection));
  return { xp, level: calculateLevel(xp), ...(await getStreaks(connection, today)) };
}
