import type { AccountCipher } from '@server/crypto/accountCipher';
import type { records } from '@server/db/schema';
import type { Conflict, EntryRecord, MilestoneRecord, RecordType } from '@shared/api';
import { MILESTONE_DEFAULTS } from '@shared/milestone';
import type { Badge } from '@shared/progress';

export type RecordVersion = EntryRecord | MilestoneRecord;

/** The current version of an entry or milestone, with what decides the next write to it. */
export interface RecordState<Version extends RecordVersion = RecordVersion> {
  current: Version;
  /** The revision at which the content last changed. A write based on it or later is not stale. */
  contentRevision: number;
  /** The devices that wrote the current content. */
  writerDeviceIds: string[];
  /** The highest `updatedAt` that each device has sent. */
  updatedAtByDeviceId: Record<string, string>;
}

export interface ValueByType {
  entry: RecordState;
  milestone: RecordState;
  badge: Badge;
  conflict: Conflict;
}
export type StoredType = RecordType | 'badge' | 'conflict';

export interface RecordKey {
  type: StoredType;
  id: string;
}

/** A decrypted row of the `records` table. */
export interface StoredRecord extends RecordKey {
  revision: number;
  value: ValueByType[StoredType];
}

export type RecordRow = Omit<typeof records.$inferSelect, 'accountId'>;

export interface RecordGroups {
  entries: EntryRecord[];
  milestones: MilestoneRecord[];
  badges: Badge[];
  conflicts: Conflict[];
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

export function encryptRecord(cipher: AccountCipher, { value, ...row }: StoredRecord): RecordRow {
  return { ...row, ciphertext: cipher.encryptJson(formatRecordKey(row), value) };
}

function completeMilestone<Version extends RecordVersion>(version: Version): Version {
  return version.deletedAt ? version : { ...MILESTONE_DEFAULTS, ...version };
}

/** Adds the fields that did not exist when `record` was stored. SQL cannot migrate ciphertext. */
function migrateRecord(record: StoredRecord): StoredRecord {
  if (record.type === 'milestone') {
    const state = record.value as RecordState;
    return { ...record, value: { ...state, current: completeMilestone(state.current) } };
  }
  if (record.type !== 'conflict') return record;
  const conflict = record.value as Conflict;
  if (conflict.recordType !== 'milestone' || !conflict.record) return record;
  return { ...record, value: { ...conflict, record: completeMilestone(conflict.record) } };
}

export function decryptRecord(
  cipher: AccountCipher,
  { ciphertext, ...row }: RecordRow,
): StoredRecord {
  return migrateRecord({ ...row, value: cipher.decryptJson(formatRecordKey(row), ciphertext) });
}

export function groupRecords(storedRecords: StoredRecord[]): RecordGroups {
  const selectValues = <Value>(type: StoredType): Value[] =>
    storedRecords.filter((record) => record.type === type).map(({ value }) => value as Value);
  const selectVersions = <Version extends RecordVersion>(type: RecordType): Version[] =>
    selectValues<RecordState<Version>>(type).map(({ current }) => current);
  return {
    entries: selectVersions('entry'),
    milestones: selectVersions('milestone'),
    badges: selectValues('badge'),
    conflicts: selectValues('conflict'),
  };
}
