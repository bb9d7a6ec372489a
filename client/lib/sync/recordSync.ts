import {
  querySingleRow,
  runBatch,
  stashPulledRecords,
  storeRemoteRecords,
  type RecordTable,
} from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import {
  MAX_SYNC_RECORD_COUNT,
  type EntryRecord,
  type EntryWrite,
  type MilestoneRecord,
  type MilestoneWrite,
  type RecordType,
  type SyncRejection,
  type SyncReply,
} from '@shared/api';
import type { ValidationCode } from '@shared/validation';

export const TABLE_BY_RECORD_TYPE = { entry: 'entries', milestone: 'milestones' } as const;

const DEFAULT_UPLOAD_BYTE_COUNT = 256 * 1024;

/** The only rejection that ends without an edit: the date arrives. */
const TRANSIENT_REJECTION_REASON: ValidationCode = 'date_in_future';

export interface RecordWrites {
  entries: EntryWrite[];
  milestones: MilestoneWrite[];
}

export interface BatchOptions {
  /** An upload or a pulled page ends with the record that reaches this size. */
  maxByteCount?: number;
  /** Future-dated entries with a greater id are sent again, so that a run sends each one once. */
  retryAfterId: string;
}

interface PendingRow {
  record: string;
  byteCount: number;
}

interface RowState {
  id: string;
  revision: number;
  isPending: number;
  updatedAt: string;
}

/** Counts the entries and milestones that the server has not accepted, rejected ones included. */
export async function countUnsyncedRecords(connection: SqlConnection): Promise<number> {
  const { recordCount } = await querySingleRow<{ recordCount: number }>(
    connection,
    `SELECT (SELECT count(*) FROM entries WHERE is_pending = 1)
       + (SELECT count(*) FROM milestones WHERE is_pending = 1) AS recordCount`,
  );
  return recordCount;
}

/** Returns the next records to upload. An import stays on the device while it can be undone. */
export async function readRecordWrites(
  connection: SqlConnection,
  { maxByteCount = DEFAULT_UPLOAD_BYTE_COUNT, retryAfterId }: BatchOptions,
): Promise<RecordWrites> {
  const writes: RecordWrites = { entries: [], milestones: [] };
  let byteCount = 0;
  // Milestones go first, because the tags of entries refer to them.
  for (const table of ['milestones', 'entries'] as const) {
    const rows = await connection.queryRows<PendingRow>(
      `SELECT json_set(record, '$.baseRevision', revision) AS record,
         length(CAST(record AS BLOB)) AS byteCount
       FROM ${table}
       WHERE is_pending = 1 AND id NOT IN (SELECT id FROM undoable_records)
         AND (rejection IS NULL OR (rejection ->> 'reason' = ? AND id > ?))
       ORDER BY id LIMIT ?`,
      [TRANSIENT_REJECTION_REASON, retryAfterId, MAX_SYNC_RECORD_COUNT - writes.milestones.length],
    );
    for (const row of rows) {
      writes[table].push(JSON.parse(row.record));
      byteCount += row.byteCount;
      if (byteCount >= maxByteCount) return writes;
    }
  }
  return writes;
}

async function readRowStates(
  connection: SqlConnection,
  table: RecordTable,
  records: readonly { id: string }[],
): Promise<Map<string, RowState>> {
  const rows = await connection.queryRows<RowState>(
    `SELECT id, revision, is_pending AS isPending, updated_at AS updatedAt
     FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(records.map(({ id }) => id))],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

function storeRejections(
  connection: SqlConnection,
  table: RecordTable,
  rejections: readonly SyncRejection[],
): Promise<void> {
  return runBatch(
    connection,
    `UPDATE ${table} SET rejection = item.value FROM json_each(?) AS item
     WHERE ${table}.id = item.value ->> 'id' AND rejection IS NOT item.value`,
    rejections,
  );
}

/**
 * Stores the reply's records of one type. A pending row changes only through the outcome of that
 * exact version: a pull never changes it, and an edit made during the request stays pending.
 */
export async function applyRecords(
  connection: SqlConnection,
  recordType: RecordType,
  writes: RecordWrites,
  reply: SyncReply,
): Promise<void> {
  const table = TABLE_BY_RECORD_TYPE[recordType];
  const sentWrites: (EntryWrite | MilestoneWrite)[] = writes[table];
  const pulledRecords: (EntryRecord | MilestoneRecord)[] = reply[table];
  const rows = await readRowStates(connection, table, [...sentWrites, ...pulledRecords]);
  const uneditedIds = new Set<string | null>(
    sentWrites
      .filter(({ id, updatedAt }) => rows.get(id)?.updatedAt === updatedAt)
      .map(({ id }) => id),
  );

  function isCurrentOutcome(outcome: Pick<SyncRejection, 'id' | 'recordType'>): boolean {
    return outcome.recordType === recordType && uneditedIds.has(outcome.id);
  }
  function canReplaceRow({ id, revision }: EntryRecord | MilestoneRecord): boolean {
    const row = rows.get(id);
    return !row || (!row.isPending && row.revision < revision);
  }

  // A version that may have lost stays pending until the pull has delivered its conflict copy.
  // Otherwise only the server would hold it, and restoring a backup there would lose it.
  const acceptedRecords = reply.results
    .filter(
      (result) => isCurrentOutcome(result) && (result.outcome === 'applied' || !reply.hasMore),
    )
    .map(({ record }) => record);
  await storeRemoteRecords(connection, {
    [table]: [...acceptedRecords, ...pulledRecords.filter(canReplaceRow)],
  });
  const skippedRecords = pulledRecords.filter(
    (record) => !canReplaceRow(record) && !uneditedIds.has(record.id),
  );
  await stashPulledRecords(connection, table, skippedRecords);
  await storeRejections(connection, table, reply.rejected.filter(isCurrentOutcome));
}
