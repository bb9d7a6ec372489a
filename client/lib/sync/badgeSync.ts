import { SELECT_BADGES, runBatch } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { MAX_SYNC_RECORD_COUNT } from '@shared/api';
import type { Badge } from '@shared/progress';

export function readPendingBadges(connection: SqlConnection): Promise<Badge[]> {
  return connection.queryRows<Badge>(`${SELECT_BADGES} WHERE is_pending = 1 LIMIT ?`, [
    MAX_SYNC_RECORD_COUNT,
  ]);
}

export function confirmBadges(connection: SqlConnection, sentBadges: Badge[]): Promise<void> {
  return runBatch(
    connection,
    `UPDATE badges SET is_pending = 0 WHERE (code, milestone_id) IN (
       SELECT value ->> 'code', coalesce(value ->> 'milestoneId', '') FROM json_each(?)
     )`,
    sentBadges,
  );
}

/** Merges `remoteBadges` into the stored ones as a union with the earliest `earnedAt`. */
export function mergeBadges(connection: SqlConnection, remoteBadges: Badge[]): Promise<void> {
  return runBatch(
    connection,
    `INSERT INTO badges (code, milestone_id, milestone_name, earned_at, is_pending)
     SELECT value ->> 'code', coalesce(value ->> 'milestoneId', ''), value ->> 'milestoneName',
       value ->> 'earnedAt', 0
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       milestone_name = excluded.milestone_name, earned_at = excluded.earned_at, is_pending = 0
     WHERE julianday(excluded.earned_at) <= julianday(earned_at)
       AND (excluded.earned_at, excluded.milestone_name) IS NOT (earned_at, milestone_name)`,
    remoteBadges,
  );
}
