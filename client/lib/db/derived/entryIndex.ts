import type { SqlConnection } from '@/services/types';
import type { Entry } from '@shared/entry';
import { matchesNormalizedRules, normalizeEntry, type NormalizedEntry } from '@shared/progress';
import { normalizeText } from '@shared/text';
import { isLiveRecord, type RecordVersion } from '../records/recordTypes';
import { runBatch } from '../sql';
import { listIndexedRules } from './milestoneIndex';
import { updateStreakDays } from './streakDays';
import { TEXT_FIELDS, updateTerms } from './terms';

/** The primary key of `entry_index`, which is also the list order. */
export type EntryKey = [date: string, createdTime: number, entryId: string];

export function getEntryKey(entry: Entry): EntryKey {
  return [entry.date, Date.parse(entry.createdAt), entry.id];
}

/** Returns the column values of `entry_index`, in order. */
function createIndexRow(entry: Entry, normalized: NormalizedEntry): (string | number)[] {
  return [
    ...getEntryKey(entry),
    normalizeText(TEXT_FIELDS.map((field) => entry[field]).join(' ')),
    entry.role,
    entry.source,
    entry.durationMin ?? 0,
    normalized.procedureKey,
    entry.milestoneIds.join(),
    entry.excludedMilestoneIds.join(),
  ];
}

async function indexEntries(connection: SqlConnection, entries: readonly Entry[]): Promise<void> {
  if (entries.length === 0) return;
  const ruleSets = await listIndexedRules(connection);
  const pairs = entries.map((entry) => ({ entry, normalized: normalizeEntry(entry) }));
  await runBatch(
    connection,
    `INSERT INTO entry_index
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9
     FROM json_each(?)`,
    pairs.map(({ entry, normalized }) => createIndexRow(entry, normalized)),
  );
  await runBatch(
    connection,
    `INSERT INTO milestone_matches
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    pairs.flatMap(({ entry, normalized }) =>
      ruleSets
        .filter((rules) => matchesNormalizedRules(normalized, rules))
        .map((rules) => [rules.milestoneId, ...getEntryKey(entry)]),
    ),
  );
}

/**
 * Subtracts `replacedVersions` from the derived tables and adds `versions`. Triggers on
 * `entry_index` maintain the totals and delete the matches of a removed row.
 */
export async function updateEntryTables(
  connection: SqlConnection,
  versions: readonly RecordVersion<'entries'>[],
  replacedVersions: readonly RecordVersion<'entries'>[],
): Promise<void> {
  const addedEntries = versions.filter(isLiveRecord<Entry>);
  const removedEntries = replacedVersions.filter(isLiveRecord<Entry>);
  await runBatch(
    connection,
    `DELETE FROM entry_index WHERE (date, created_time, entry_id) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    removedEntries.map(getEntryKey),
  );
  await indexEntries(connection, addedEntries);
  await updateTerms(connection, addedEntries, removedEntries);
  await updateStreakDays(connection, versions, replacedVersions);
}
