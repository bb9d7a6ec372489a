import { randomUUID } from 'node:crypto';
import type { AccountRow } from '@server/db/schema';
import type { ValidatedRequest } from './validateRecords';

/**
 * Returns `request` in terms of the account's history, with the epoch to answer with. The cursor
 * and base revisions of another history become 0, since their numbers may have been reused.
 *
 * A cursor above the account's revision reveals a restore that nobody announced. It starts a new
 * epoch, so that the other devices also reset, even after the revision has passed their cursors.
 */
export function reconcileEpoch(
  request: ValidatedRequest,
  account: Pick<AccountRow, 'revision' | 'syncEpoch'>,
): ValidatedRequest & { syncEpoch: string } {
  const isSameEpoch = (request.syncEpoch ?? account.syncEpoch) === account.syncEpoch;
  if (isSameEpoch && request.cursor <= account.revision) {
    return { ...request, syncEpoch: account.syncEpoch };
  }
  return {
    ...request,
    syncEpoch: isSameEpoch ? randomUUID() : account.syncEpoch,
    cursor: 0,
    writes: request.writes.map(({ type, write }) => ({
      type,
      write: { ...write, baseRevision: 0 },
    })),
  };
}
