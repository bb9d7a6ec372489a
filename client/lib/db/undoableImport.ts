import type { SqlConnection } from '@/services/types';
import type { EntryRecord, MilestoneRecord, Tombstone } from '@shared/api';
import { splitIntoBatches } from '@shared/collections';
import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import { runWithReward, type Reward } from './progress/reward';
import { getStoredRecords } from './records/readRecords';
import {
  isLiveRecord,
  parseRecord,
  type LiveRecords,
  type RecordTable,
} from './records/recordTypes';
import { storeLocalRecords, storeRemoteRecords } from './records/storeRecords';
import { runBatch } from './sql';

const BATCH_SIZE = 500;

export type ProgressListener = (processedCount: number, totalCount: number) => void;

async function processBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [batchIndex, batch] of splitIntoBatches(items, BATCH_SIZE).entries()) {
    await processBatch(batch);
    onProgress?.(batchIndex * BATCH_SIZE + batch.length, items.length);
  }
}

function clearUndoState(connection: SqlConnection): Promise<void> {
  return connection.executeScript('DELETE FROM undoable_records');
}

async function addUndoableRecords(
  connection: SqlConnection,
  table: RecordTable,
  records: readonly LiveRecords[RecordTable][],
  now: Date,
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const storedRecords = await getStoredRecords(connection, table, ids);
  const newRecords = records.filter(({ id }) => {
    const stored = storedRecords.get(id);
    return stored === undefined || !isLiveRecord(stored.version);
  });
  await runBatch(
    connection,
    `INSERT OR IGNORE INTO undoable_records (id, record_table, replaced_tombstone)
     SELECT value ->> 0, '${table}', value ->> 1 FROM json_each(?)`,
    newRecords.map(({ id }) => [id, storedRecords.get(id)?.version ?? null]),
  );
  await storeLocalRecords(connection, { [table]: newRecords }, now);
}

async function removeUndoableRecords(
  connection: SqlConnection,
  table: RecordTable,
  now: Date,
  onProgress?: ProgressListener,
): Promise<void> {
  const rows = await connection.queryRows<{ id: string; tombstone: string | null }>(
    `SELECT id, replaced_tombstone AS tombstone FROM undoable_records
     WHERE record_table = ? ORDER BY rowid DESC`,
    [table],
  );
  const deletedAt = now.toISOString();
  const tombstones = rows.map(({ id, tombstone }) =>
    tombstone === null
      ? { id, updatedAt: deletedAt, deletedAt }
      : parseRecord<Tombstone>(tombstone),
  );
  await processBatches(
    tombstones,
    (batch) => storeLocalRecords(connection, { [table]: batch }, now),
    onProgress,
  );
  // Undoable records are not uploaded, so the server needs no tombstone for a new one.
  await runBatch(
    connection,
    `DELETE FROM ${table} WHERE revision = 0 AND id IN (SELECT value FROM json_each(?))`,
    rows.filter(({ tombstone }) => tombstone === null).map(({ id }) => id),
  );
}

/**
 * Saves those `pulledRecords` whose ids the unfinished import holds, for `undoImport` to restore.
 * A pull skips pending rows, and the server does not send a revision twice.
 */
export function stashPulledRecords(
  connection: SqlConnection,
  table: RecordTable,
  pulledRecords: readonly (EntryRecord | MilestoneRecord)[],
): Promise<void> {
  return runBatch(
    connection,
    `UPDATE undoable_records SET pulled_record = item.value FROM json_each(?) AS item
     WHERE undoable_records.id = item.value ->> 'id' AND record_table = '${table}'`,
    pulledRecords,
  );
}

async function restorePulledRecords(connection: SqlConnection, table: RecordTable): Promise<void> {
  const rows = await connection.queryRows<{ record: string }>(
    `SELECT pulled_record AS record FROM undoable_records
     WHERE record_table = ? AND pulled_record IS NOT NULL`,
    [table],
  );
  await processBatches(rows, (batch) =>
    storeRemoteRecords(connection, { [table]: batch.map(({ record }) => JSON.parse(record)) }),
  );
}

/**
 * Adds validated `records`, skipping any whose id is already live; `onProgress` counts entries.
 * Until `finishImport`, `undoImport` or the end of the process, the records are not uploaded and
 * no badge is awarded. An earlier import can no longer be undone.
 */
export function importRecords(
  connection: SqlConnection,
  records: { entries: readonly Entry[]; milestones?: readonly Milestone[] },
  onProgress?: ProgressListener,
  now: Date = new Date(),
): Promise<Reward> {
  return runWithReward(connection, now, async () => {
    await clearUndoState(connection);
    await addUndoableRecords(connection, 'milestones', records.milestones ?? [], now);
    await processBatches(
      records.entries,
      (batch) => addUndoableRecords(connection, 'entries', batch, now),
      onProgress,
    );
  });
}

/** Makes the last import permanent and awards its badges. Safe to call when there is none. */
export function finishImport(connection: SqlConnection, now: Date = new Date()): Promise<Reward> {
  return runWithReward(connection, now, () => clearUndoState(connection));
}

/** Removes the records of the unfinished import, with their XP and streak days. */
export function undoImport(
  connection: SqlConnection,
  onProgress?: ProgressListener,
  now: Date = new Date(),
): Promise<Reward> {
  return runWithReward(connection, now, async () => {
    await removeUndoableRecords(connection, 'milestones', now);
    await removeUndoableRecords(connection, 'entries', now, onProgress);
    await restorePulledRecords(connection, 'milestones');
    await restorePulledRecords(connection, 'entries');
    await clearUndoState(connection);
  });
}
