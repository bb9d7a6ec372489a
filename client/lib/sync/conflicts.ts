import { v5 as createNameBasedId } from 'uuid';
import {
  awardBadges,
  getStoredRecords,
  isLiveRecord,
  parseRecord,
  storeLocalRecords,
  type RecordTable,
  type RecordVersion,
} from '@/lib/db';
import { isSameJson } from '@/lib/isSameJson';
import type { SqlConnection } from '@/services/types';
import { CONTENT_FIELDS_BY_TYPE, type RecordType, type Tombstone } from '@shared/api';
import type { Entry, EntryFields } from '@shared/entry';
import type { Milestone, MilestoneFields } from '@shared/milestone';
import { TABLE_BY_RECORD_TYPE } from './recordSync';

/** Must never change: devices with different app versions have to derive the same id. */
const COPY_ID_NAMESPACE = '5b7e1f64-2a9d-4c53-8e0f-6d41c9a3b782';

interface ConflictOf<Type extends RecordType, Live, Fields> {
  id: string;
  recordType: Type;
  recordId: string;
  /** The version that the logbook shows. */
  current: Live | Tombstone;
  /** The version that lost. */
  other: Live | Tombstone;
  /** Empty when either version is a tombstone. */
  differingFields: (keyof Fields)[];
  /** False when either version is a tombstone. */
  canKeepBoth: boolean;
}

export type RecordConflict =
  ConflictOf<'entry', Entry, EntryFields> | ConflictOf<'milestone', Milestone, MilestoneFields>;

export type ConflictResolution = 'keep_current' | 'use_other' | 'keep_both';

interface ConflictRow extends Pick<RecordConflict, 'id' | 'recordType' | 'recordId'> {
  currentJson: string;
  otherJson: string;
}

// A first sync can deliver a conflict a page before its record; it is hidden until then.
const SELECT_UNRESOLVED_CONFLICTS = `
  SELECT conflicts.id, record_type AS recordType, record_id AS recordId,
    coalesce(entries.record, milestones.record) AS currentJson, conflicts.record AS otherJson
  FROM conflicts
  LEFT JOIN entries ON record_type = 'entry' AND entries.id = record_id
  LEFT JOIN milestones ON record_type = 'milestone' AND milestones.id = record_id
  WHERE resolved_at IS NULL AND currentJson IS NOT NULL`;

function listDifferingFields(
  recordType: RecordType,
  left: Record<string, unknown>,
  right: Record<string, unknown>,
): string[] {
  return CONTENT_FIELDS_BY_TYPE[recordType].filter(
    (field) => !isSameJson(left[field], right[field]),
  );
}

function parseConflictRow({ currentJson, otherJson, ...row }: ConflictRow): RecordConflict {
  const current = parseRecord(currentJson);
  const other = parseRecord(otherJson);
  const canKeepBoth = isLiveRecord(current) && isLiveRecord(other);
  const differingFields = canKeepBoth ? listDifferingFields(row.recordType, current, other) : [];
  return { ...row, current, other, differingFields, canKeepBoth } as RecordConflict;
}

/** Returns the unresolved conflicts in the order of their arrival. */
export async function listConflicts(connection: SqlConnection): Promise<RecordConflict[]> {
  const rows = await connection.queryRows<ConflictRow>(
    `${SELECT_UNRESOLVED_CONFLICTS} ORDER BY conflicts.rowid`,
  );
  return rows.map(parseConflictRow);
}

async function createResolvedVersions(
  connection: SqlConnection,
  { id: conflictId, recordType, other }: RecordConflict,
  resolution: ConflictResolution,
): Promise<RecordVersion<RecordTable>[]> {
  if (resolution === 'use_other') return [other];
  if (resolution === 'keep_current' || !isLiveRecord(other)) return [];
  const id = createNameBasedId(conflictId, COPY_ID_NAMESPACE);
  // Another device's copy can arrive, and be edited, before its resolution does.
  const storedCopies = await getStoredRecords(connection, TABLE_BY_RECORD_TYPE[recordType], [id]);
  return storedCopies.has(id) ? [] : [{ ...other, id }];
}

/** Call it in a `local` write. Does nothing when `conflictId` is already resolved. */
export async function resolveConflict(
  connection: SqlConnection,
  conflictId: string,
  resolution: ConflictResolution,
  now: Date = new Date(),
): Promise<void> {
  const [row] = await connection.queryRows<ConflictRow>(
    `${SELECT_UNRESOLVED_CONFLICTS} AND conflicts.id = ?`,
    [conflictId],
  );
  if (!row) return;
  const versions = await createResolvedVersions(connection, parseConflictRow(row), resolution);
  await storeLocalRecords(connection, { [TABLE_BY_RECORD_TYPE[row.recordType]]: versions }, now);
  await awardBadges(connection, now);
  await connection.runStatement(
    'UPDATE conflicts SET record = NULL, resolved_at = ?, is_pending = 1 WHERE id = ?',
    [now.toISOString(), conflictId],
  );
}
