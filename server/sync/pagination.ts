import { MAX_SYNC_RECORD_COUNT, type SyncEnvelope, type SyncReply } from '@shared/api';
import type { ChangeSet } from './ChangeSet';
import { groupRecords, type RecordGroups, type RecordRow } from './storedRecords';

/** 500 entries with long notes would not download within the app's timeout on a weak connection. */
const MAX_PAGE_BYTES = 1024 * 1024;

/** The stored records after a request's cursor, read before its writes are applied. */
interface StoredPage {
  cursor: number;
  rows: RecordRow[];
  /** The revision up to which `rows` are complete; infinite when no stored record follows. */
  lastRevision: number;
}

type ReplyPage = RecordGroups & Pick<SyncReply, 'cursor' | 'hasMore' | 'latestRevision'>;

/** The page ends with the record that reaches the byte limit, so it always advances. */
export function createStoredPage(
  { cursor, maxPageBytes = Infinity }: Pick<SyncEnvelope, 'cursor' | 'maxPageBytes'>,
  listedRows: RecordRow[],
): StoredPage {
  const maxByteCount = Math.min(maxPageBytes, MAX_PAGE_BYTES);
  const rows: RecordRow[] = [];
  let byteCount = 0;
  for (const row of listedRows) {
    rows.push(row);
    byteCount += row.ciphertext.length;
    if (rows.length === MAX_SYNC_RECORD_COUNT || byteCount >= maxByteCount) {
      return { cursor, rows, lastRevision: row.revision };
    }
  }
  return { cursor, rows, lastRevision: Infinity };
}

/** Returns `storedPage` as it is after `changes`, followed by the new records that fit. */
export function createReplyPage(storedPage: StoredPage, changes: ChangeSet): ReplyPage {
  const { latestRevision } = changes;
  const candidates = changes.listRecordsBetween(storedPage.cursor, storedPage.lastRevision);
  const cursor =
    candidates[MAX_SYNC_RECORD_COUNT - 1]?.revision ??
    Math.min(storedPage.lastRevision, latestRevision);
  return {
    ...groupRecords(candidates.slice(0, MAX_SYNC_RECORD_COUNT)),
    cursor,
    hasMore: cursor < latestRevision,
    latestRevision,
  };
}
