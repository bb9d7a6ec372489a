import type { SqlConnection } from '@/services/types';
import type { LocalDate } from '@shared/date';
import {
  calculateLevelProgress,
  calculateXp,
  findNewBadges,
  listBadgeProgress,
  type AwardedBadge,
  type Badge,
  type BadgeProgress,
  type BadgeStatistics,
  type LevelProgress,
  type MilestoneCount,
  type Streaks,
} from '@shared/progress';
import { getValue } from '../keyValues';
import { listMilestoneCounts } from '../milestones/milestoneQueries';
import { runBatch } from '../sql';
import { getStatistics, getStreaks } from './statistics';

export const SELECT_BADGES = `
  SELECT code, earned_at AS earnedAt, nullif(milestone_id, '') AS milestoneId,
    milestone_name AS milestoneName
  FROM badges`;

/** The counts on which XP and badges depend. */
export interface ProgressSnapshot {
  statistics: BadgeStatistics;
  milestones: MilestoneCount[];
}

export interface Achievements extends LevelProgress, Streaks {
  badges: BadgeProgress[];
}

export async function getProgressSnapshot(connection: SqlConnection): Promise<ProgressSnapshot> {
  return {
    statistics: await getStatistics(connection),
    milestones: await listMilestoneCounts(connection),
  };
}

/** Returns the earned badges, oldest first. */
export function listBadges(connection: SqlConnection): Promise<Badge[]> {
  return connection.queryRows<Badge>(`${SELECT_BADGES} ORDER BY earned_at`);
}

/**
 * A badge is permanent, so none is awarded from provisional data: an import that can be undone,
 * or a pull that has yet to deliver deletions and the badges' original dates.
 */
async function hasProvisionalData(connection: SqlConnection): Promise<boolean> {
  const undoableRows = await connection.queryRows('SELECT 1 FROM undoable_records LIMIT 1');
  return undoableRows.length > 0 || getValue(connection, 'isPullIncomplete');
}

export async function awardSnapshotBadges(
  connection: SqlConnection,
  { statistics, milestones }: ProgressSnapshot,
  now: Date,
): Promise<AwardedBadge[]> {
  const earnedBadges = await listBadges(connection);
  const newBadges = findNewBadges(listBadgeProgress(statistics, milestones, earnedBadges), now);
  if (newBadges.length === 0 || (await hasProvisionalData(connection))) return [];
  await runBatch(
    connection,
    `INSERT INTO badges (code, milestone_id, milestone_name, earned_at, is_pending)
     SELECT value ->> 'code', coalesce(value ->> 'milestoneId', ''), value ->> 'milestoneName',
       value ->> 'earnedAt', 1
     FROM json_each(?)`,
    newBadges,
  );
  // A milestone's badge can in turn unlock a fixed badge.
  return [...newBadges, ...(await awardBadges(connection, now))];
}

/** Stores and returns the badges whose target is newly reached. */
export async function awardBadges(
  connection: SqlConnection,
  now: Date = new Date(),
): Promise<AwardedBadge[]> {
  return awardSnapshotBadges(connection, await getProgressSnapshot(connection), now);
}

export async function getAchievements(
  connection: SqlConnection,
  today: LocalDate,
): Promise<Achievements> {
  const { statistics, milestones } = await getProgressSnapshot(connection);
  const { currentStreak, bestStreak } = await getStreaks(connection, today);
  return {
    ...calculateLevelProgress(calculateXp(statistics)),
    currentStreak,
    bestStreak,
    badges: listBadgeProgress(statistics, milestones, await listBadges(connection)),
  };
}
