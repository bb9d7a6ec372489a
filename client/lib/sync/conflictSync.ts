import { runBatch } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { MAX_SYNC_RECORD_COUNT, type Conflict } from '@shared/api';

export async function readPendingResolutionIds(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.queryRows<{ id: string }>(
    'SELECT id FROM conflicts WHERE is_pending = 1 LIMIT ?',
    [MAX_SYNC_RECORD_COUNT],
  );
  return rows.map(({ id }) => id);
}

export function confirmResolutions(connection: SqlConnection, sentIds: string[]): Promise<void> {
  return runBatch(
    connection,
    'UPDATE conflicts SET is_pending = 0 WHERE id IN (SELECT value FROM json_each(?))',
    sentIds,
  );
}

/** Adds new conflicts and other devices' resolutions. A resolved conflict never reopens. */
export function mergeConflicts(connection: SqlConnection, conflicts: Conflict[]): Promise<void> {
  return runBatch(
    connection,
    `INSERT INTO conflicts (id, record_type, record_id, record, resolved_at)
     SELECT value ->> 'id', value ->> 'recordType', value ->> 'recordId', value ->> 'record',
       value ->> 'resolvedAt'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET record = NULL, resolved_at = excluded.resolved_at
     WHERE resolved_at IS NULL AND excluded.resolved_at IS NOT NULL`,
    conflicts,
  );
}
