import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  countUnsyncedRecords,
  listConflicts,
  listRejectedRecords,
  type RecordConflict,
  type RejectedRecord,
} from '@/lib/sync';
import type { SqlConnection } from '@/services/types';

export interface SyncOverview {
  pendingCount: number;
  conflicts: RecordConflict[];
  rejectedRecords: RejectedRecord[];
  /** The conflicts and rejected records, which only the user can settle. */
  problemCount: number;
}

async function readSyncOverview(connection: SqlConnection): Promise<SyncOverview> {
  const pendingCount = await countUnsyncedRecords(connection);
  const conflicts = await listConflicts(connection);
  const rejectedRecords = await listRejectedRecords(connection);
  const problemCount = conflicts.length + rejectedRecords.length;
  return { pendingCount, conflicts, rejectedRecords, problemCount };
}

export function useSyncOverview(): UseQueryResult<SyncOverview> {
  return useDatabaseQuery(['syncOverview'], readSyncOverview);
}
