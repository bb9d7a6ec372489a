import type { Tombstone } from '@shared/api';
import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';

/** The type of a live record, by table name. */
export interface LiveRecords {
  entries: Entry;
  milestones: Milestone;
}

export type RecordTable = keyof LiveRecords;

export type RecordVersion<Table extends RecordTable> = LiveRecords[Table] | Tombstone;

export function isLiveRecord<Live extends Entry | Milestone>(
  version: Live | Tombstone,
): version is Live {
  return !('deletedAt' in version) || version.deletedAt === null;
}

/** Parses the `record` column. A live record is returned without `deletedAt`. */
export function parseRecord<Version extends RecordVersion<RecordTable>>(json: string): Version {
  const { deletedAt, ...fields } = JSON.parse(json) as { deletedAt: string | null };
  return (deletedAt === null ? fields : { ...fields, deletedAt }) as Version;
}

/** Returns what remains of `record` after its deletion at `now`: no text. */
export function createTombstone(record: Entry | Milestone, now: Date): Tombstone {
  const deletedAt = now.toISOString();
  const tombstone = { id: record.id, createdAt: record.createdAt, updatedAt: deletedAt, deletedAt };
  return 'source' in record
    ? { ...tombstone, source: record.source, createdLocalDate: record.createdLocalDate }
    : tombstone;
}
