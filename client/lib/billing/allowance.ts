import { countQueuedCaptures } from '@/lib/capture';
import { getCurrentUsage, getValue, querySingleRow } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { FREE_LIMITS, isPremiumActive } from '@shared/billing';
import { addMonths, type LocalDate } from '@shared/date';
import { getPlanStatus, type PlanStatus } from './planStatus';

export type LimitName = keyof typeof FREE_LIMITS;

interface LimitUsage {
  usedCount: number;
  /** Infinity with Premium. */
  remainingCount: number;
}

export interface Allowance extends Record<LimitName, LimitUsage> {
  isPremium: boolean;
  plan: PlanStatus;
  /** The day on which the scan and voice counts return to zero. */
  resetDate: LocalDate;
}

/** Reads what the account may still do, from cached values. Queued captures count as used. */
export async function getAllowance(
  connection: SqlConnection,
  now: Date = new Date(),
): Promise<Allowance> {
  const entitlement = await getValue(connection, 'entitlement');
  const usage = await getCurrentUsage(connection, now);
  const queuedCounts = await countQueuedCaptures(connection);
  const { milestoneCount } = await querySingleRow<{ milestoneCount: number }>(
    connection,
    'SELECT count(*) AS milestoneCount FROM milestones WHERE deleted_at IS NULL',
  );
  const isPremium = isPremiumActive(entitlement, now);

  function createLimitUsage(name: LimitName, usedCount: number): LimitUsage {
    return {
      usedCount,
      remainingCount: isPremium ? Infinity : Math.max(0, FREE_LIMITS[name] - usedCount),
    };
  }

  return {
    isPremium,
    plan: getPlanStatus(entitlement, now),
    resetDate: `${addMonths(usage.month, 1)}-01`,
    scans: createLimitUsage('scans', usage.scans + queuedCounts.scan),
    voice: createLimitUsage('voice', usage.voice + queuedCounts.voice),
    milestones: createLimitUsage('milestones', milestoneCount),
  };
}
