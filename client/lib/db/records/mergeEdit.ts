import { isSameJson } from '@/lib/isSameJson';
import type { SqlConnection } from '@/services/types';
import { getStoredRecords } from './readRecords';
import { isLiveRecord, type LiveRecords, type RecordTable } from './recordTypes';

function pickChangedFields<Value extends object>(
  base: Value,
  fields: Partial<Value>,
): Partial<Value> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isSameJson(value, base[name as keyof Value])),
  ) as Partial<Value>;
}

/**
 * Returns the version to store for a form that was opened on `original` and saved with `fields`,
 * or null when the synced version already equals it. A sync can change the record while the form
 * is open: fields that the user did not edit keep the synced value, a field that both changed
 * causes a conflict, and a deleted record is restored from `original`.
 */
export async function mergeEdit<Table extends RecordTable>(
  connection: SqlConnection,
  table: Table,
  original: LiveRecords[Table],
  fields: Partial<LiveRecords[Table]>,
): Promise<LiveRecords[Table] | null> {
  const stored = (await getStoredRecords(connection, table, [original.id])).get(original.id);
  if (!stored || !isLiveRecord<LiveRecords[Table]>(stored.version))
    return { ...original, ...fields };
  const changes = pickChangedFields(stored.version, pickChangedFields(original, fields));
  const concurrentChanges = pickChangedFields(original, stored.version);
  if (Object.keys(changes).some((name) => name in concurrentChanges)) {
    // With a stale base revision, the server keeps the overwritten version as a conflict copy.
    await connection.runStatement(`UPDATE ${table} SET revision = 0 WHERE id = ?`, [original.id]);
  }
  // Storing a pending record again clears its rejection, so that it is uploaded again.
  const shouldStore = stored.isPending || Object.keys(changes).length > 0;
  return shouldStore ? { ...stored.version, ...changes } : null;
}
