import type { SqlConnection } from '@/services/types';
import type { EntryRecord, MilestoneRecord } from '@shared/api';
import { updateEntryTables } from '../derived/entryIndex';
import { updateMilestoneTables } from '../derived/milestoneIndex';
import { runBatch } from '../sql';
import { getStoredRecords, type StoredRecord } from './readRecords';
import type { RecordTable, RecordVersion } from './recordTypes';

type WithRevision<Version> = Version & { revision: number };

/** Returns `now`, or the millisecond after `previousTime` when the clock is not past it. */
export function createLaterTimestamp(now: Date, previousTime: number): string {
  return new Date(Math.max(now.getTime(), previousTime + 1)).toISOString();
}

async function upsertRows(
  connection: SqlConnection,
  table: RecordTable,
  versions: readonly WithRevision<{ updatedAt: string }>[],
  isPending: boolean,
): Promise<void> {
  await runBatch(
    connection,
    `INSERT INTO ${table} (id, revision, is_pending, updated_at, max_updated_time, deleted_at, record)
     SELECT value ->> '$.record.id', value ->> 'revision', value ->> 'isPending',
       value ->> '$.record.updatedAt', value ->> 'updatedTime', value ->> '$.record.deletedAt',
       value -> 'record'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       revision = excluded.revision,
       is_pending = excluded.is_pending,
       rejection = NULL,
       updated_at = excluded.updated_at,
       max_updated_time = max(max_updated_time, excluded.max_updated_time),
       deleted_at = excluded.deleted_at,
       record = excluded.record`,
    versions.map(({ revision, ...version }) => ({
      revision,
      isPending,
      updatedTime: Date.parse(version.updatedAt),
      record: { deletedAt: null, ...version },
    })),
  );
}

const DERIVED_TABLE_UPDATERS: {
  [Table in RecordTable]: (
    connection: SqlConnection,
    versions: readonly RecordVersion<Table>[],
    replacedVersions: readonly RecordVersion<Table>[],
  ) => Promise<void>;
} = { entries: updateEntryTables, milestones: updateMilestoneTables };

/** The only writer of the `record` column. Of several `versions` with one id, the last is kept. */
async function writeVersions<Table extends RecordTable, Version extends RecordVersion<Table>>(
  connection: SqlConnection,
  table: Table,
  versions: readonly Version[],
  isPending: boolean,
  prepareVersion: (version: Version, stored?: StoredRecord<Table>) => WithRevision<Version>,
): Promise<void> {
  if (versions.length === 0) return;
  const versionsById = new Map(versions.map((version) => [version.id, version]));
  const storedRecords = await getStoredRecords(connection, table, [...versionsById.keys()]);
  const newVersions = [...versionsById].map(([id, version]) =>
    prepareVersion(version, storedRecords.get(id)),
  );
  const replacedVersions = [...storedRecords.values()].map(({ version }) => version);
  await upsertRows(connection, table, newVersions, isPending);
  await DERIVED_TABLE_UPDATERS[table](connection, newVersions, replacedVersions);
}

/**
 * Stores versions from the server unchanged, as synced. It overwrites pending rows too, so the
 * caller leaves out those that must stay. Awards no badge.
 */
export async function storeRemoteRecords(
  connection: SqlConnection,
  records: { entries?: readonly EntryRecord[]; milestones?: readonly MilestoneRecord[] },
): Promise<void> {
  const { entries = [], milestones = [] } = records;
  await writeVersions(connection, 'milestones', milestones, false, (version) => version);
  await writeVersions(connection, 'entries', entries, false, (version) => version);
}

export interface LocalRecords {
  entries?: readonly RecordVersion<'entries'>[];
  milestones?: readonly RecordVersion<'milestones'>[];
}

/**
 * Stores versions made on this device, as pending. Each keeps its row's revision and gets an
 * `updatedAt` above every earlier one. Awards no badge.
 */
export async function storeLocalRecords(
  connection: SqlConnection,
  { entries = [], milestones = [] }: LocalRecords,
  now: Date = new Date(),
): Promise<void> {
  function prepareVersion<Version>(
    version: Version,
    stored?: StoredRecord<RecordTable>,
  ): WithRevision<Version> {
    const updatedAt = createLaterTimestamp(now, stored?.maxUpdatedTime ?? 0);
    return { ...version, updatedAt, revision: stored?.revision ?? 0 };
  }
  await writeVersions(connection, 'milestones', milestones, true, prepareVersion);
  await writeVersions(connection, 'entries', entries, true, prepareVersion);
}
