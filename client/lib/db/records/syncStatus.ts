import type { SyncRejection } from '@shared/api';
import type { RecordTable } from './recordTypes';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'rejected';

export interface RecordSyncStatus {
  syncState: SyncState;
  /** Set when `syncState` is `rejected`. */
  rejection: Pick<SyncRejection, 'field' | 'reason'> | null;
}

export interface SyncStatusRow {
  syncState: SyncState;
  rejection: string | null;
}

/** Returns the select list of a `SyncStatusRow` for a query on `table`. */
export function selectSyncStatus(table: RecordTable): string {
  return `${table}.rejection, CASE
    WHEN ${table}.rejection IS NOT NULL THEN 'rejected'
    WHEN EXISTS (SELECT 1 FROM conflicts WHERE record_id = ${table}.id AND resolved_at IS NULL)
      THEN 'conflict'
    WHEN ${table}.is_pending THEN 'pending'
    ELSE 'synced'
  END AS syncState`;
}

export function parseSyncStatus({ syncState, rejection }: SyncStatusRow): RecordSyncStatus {
  return {
    syncState,
    rejection: rejection === null ? null : (JSON.parse(rejection) as SyncRejection),
  };
}
