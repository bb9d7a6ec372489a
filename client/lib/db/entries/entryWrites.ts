import type { SqlConnection } from '@/services/types';
import { toLocalDate, type LocalDate } from '@shared/date';
import {
  createEntryDateSchema,
  entryFieldsSchema,
  entrySchema,
  type Entry,
  type EntryFields,
  type EntrySource,
} from '@shared/entry';
import { storeWithReward, type Reward } from '../progress/reward';
import { mergeEdit } from '../records/mergeEdit';
import { getLiveRecords } from '../records/readRecords';
import { createTombstone } from '../records/recordTypes';

export interface NewEntry {
  /** Created once per form, so that a repeated save stores one entry. */
  id: string;
  fields: EntryFields;
  source: EntrySource;
  aiFields?: string[];
}

function assertNotFutureDate(date: LocalDate, now: Date): void {
  createEntryDateSchema(() => toLocalDate(now)).parse(date);
}

/** Returns the entry as first saved at `now`. Throws a ZodError for invalid fields. */
export function buildEntry({ id, fields, source, aiFields = [] }: NewEntry, now: Date): Entry {
  const createdAt = now.toISOString();
  const timestamps = { createdLocalDate: toLocalDate(now), createdAt, updatedAt: createdAt };
  return entrySchema.parse({ ...fields, id, source, aiFields, ...timestamps });
}

export async function createEntry(
  connection: SqlConnection,
  newEntry: NewEntry,
  now: Date = new Date(),
): Promise<Reward> {
  const entry = buildEntry(newEntry, now);
  assertNotFutureDate(entry.date, now);
  return storeWithReward(connection, { entries: [entry] }, now);
}

/**
 * `original` is the entry as the form loaded it; see `mergeEdit`. An edited field is removed from
 * `aiFields`.
 */
export async function updateEntry(
  connection: SqlConnection,
  original: Entry,
  fields: EntryFields,
  now: Date = new Date(),
): Promise<Reward> {
  if (fields.date !== original.date) assertNotFutureDate(fields.date, now);
  const entry = await mergeEdit(connection, 'entries', original, entryFieldsSchema.parse(fields));
  if (entry === null) return storeWithReward(connection, {}, now);
  const aiFields = (entry.aiFields as (keyof Entry)[]).filter(
    (name) => entry[name] === original[name],
  );
  return storeWithReward(connection, { entries: [entrySchema.parse({ ...entry, aiFields })] }, now);
}

/** Replaces the entry with a tombstone. Its XP is removed; badges and its streak day stay. */
export async function deleteEntry(
  connection: SqlConnection,
  entryId: string,
  now: Date = new Date(),
): Promise<Reward> {
  const entries = await getLiveRecords(connection, 'entries', [entryId]);
  const tombstones = entries.map((entry) => createTombstone(entry, now));
  return storeWithReward(connection, { entries: tombstones }, now);
}
