import { parseRecord } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { RecordType } from '@shared/api';
import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';

export interface RejectedRecord {
  recordType: RecordType;
  record: Entry | Milestone;
  /** A ValidationCode or a technical message. */
  reason: string;
}

/** Returns the live records that the server refused and that the user has not corrected yet. */
export async function listRejectedRecords(connection: SqlConnection): Promise<RejectedRecord[]> {
  const rows = await connection.queryRows<Omit<RejectedRecord, 'record'> & { record: string }>(
    `SELECT recordType, record, rejection ->> 'reason' AS reason FROM (
       SELECT 'entry' AS recordType, * FROM entries INDEXED BY entries_rejected
       WHERE rejection IS NOT NULL
       UNION ALL SELECT 'milestone', * FROM milestones INDEXED BY milestones_rejected
       WHERE rejection IS NOT NULL
     ) WHERE is_pending = 1 AND deleted_at IS NULL`,
  );
  return rows.map((row) => ({ ...row, record: parseRecord<Entry | Milestone>(row.record) }));
}
