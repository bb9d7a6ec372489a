import type { SqlConnection } from '@/services/types';
import { createInCondition } from '../sql';
import {
  isLiveRecord,
  parseRecord,
  type LiveRecords,
  type RecordTable,
  type RecordVersion,
} from './recordTypes';

export interface StoredRecord<Table extends RecordTable> {
  version: RecordVersion<Table>;
  revision: number;
  isPending: boolean;
  /** The highest `updatedAt` that this device has stored for the record, in epoch milliseconds. */
  maxUpdatedTime: number;
}

interface RecordRow {
  id: string;
  record: string;
  revision: number;
  isPending: 0 | 1;
  maxUpdatedTime: number;
}

/** Returns the rows of `table` that have one of `ids`, by id, tombstones included. */
export async function getStoredRecords<Table extends RecordTable>(
  connection: SqlConnection,
  table: Table,
  ids: readonly string[],
): Promise<Map<string, StoredRecord<Table>>> {
  const condition = createInCondition(`${table}.id`, ids);
  const rows = await connection.queryRows<RecordRow>(
    `SELECT id, record, revision, is_pending AS isPending, max_updated_time AS maxUpdatedTime
     FROM ${table} WHERE ${condition.sql}`,
    condition.parameters,
  );
  return new Map(
    rows.map(({ id, record, ...row }) => [
      id,
      {
        ...row,
        isPending: row.isPending === 1,
        version: parseRecord<RecordVersion<Table>>(record),
      },
    ]),
  );
}

/** Returns the live records of `table` that have one of `ids`, in any order. */
export async function getLiveRecords<Table extends RecordTable>(
  connection: SqlConnection,
  table: Table,
  ids: readonly string[],
): Promise<LiveRecords[Table][]> {
  const storedRecords = await getStoredRecords(connection, table, ids);
  return [...storedRecords.values()]
    .map(({ version }) => version)
    .filter(isLiveRecord<LiveRecords[Table]>);
}
