import type { SqlConnection } from '@/services/types';
import {
  calculateLevel,
  calculateXp,
  type AwardedBadge,
  type MilestoneCount,
} from '@shared/progress';
import { storeLocalRecords, type LocalRecords } from '../records/storeRecords';
import { awardSnapshotBadges, getProgressSnapshot } from './badges';
import { getStatistics } from './statistics';

export interface MilestoneChange {
  id: string;
  name: string;
  countBefore: number;
  countAfter: number;
  targetCount: number;
}

/** The effect of one write on the user's progress. */
export interface Reward {
  /** Negative after a deletion. */
  xpGained: number;
  levelBefore: number;
  levelAfter: number;
  /** The milestones whose count changed. */
  milestoneChanges: MilestoneChange[];
  newBadges: AwardedBadge[];
}

function listMilestoneChanges(
  milestonesBefore: readonly MilestoneCount[],
  milestonesAfter: readonly MilestoneCount[],
): MilestoneChange[] {
  const countsBefore = new Map(milestonesBefore.map(({ id, count }) => [id, count]));
  return milestonesAfter
    .map(({ count, ...milestone }) => ({
      ...milestone,
      countBefore: countsBefore.get(milestone.id) ?? 0,
      countAfter: count,
    }))
    .filter(({ countBefore, countAfter }) => countBefore !== countAfter);
}

/** Runs `operation`, awards the badges that it unlocks, and returns the combined effect. */
export async function runWithReward(
  connection: SqlConnection,
  now: Date,
  operation: () => Promise<void>,
): Promise<Reward> {
  const before = await getProgressSnapshot(connection);
  await operation();
  const after = await getProgressSnapshot(connection);
  const newBadges = await awardSnapshotBadges(connection, after, now);
  const xpBefore = calculateXp(before.statistics);
  const xpAfter = calculateXp(
    newBadges.length > 0 ? await getStatistics(connection) : after.statistics,
  );
  return {
    xpGained: xpAfter - xpBefore,
    levelBefore: calculateLevel(xpBefore),
    levelAfter: calculateLevel(xpAfter),
    milestoneChanges: listMilestoneChanges(before.milestones, after.milestones),
    newBadges,
  };
}

export function storeWithReward(
  connection: SqlConnection,
  records: LocalRecords,
  now: Date,
): Promise<Reward> {
  return runWithReward(connection, now, () => storeLocalRecords(connection, records, now));
}
