import { ApiError, type ApiClient } from '@/lib/api';
import type { LocalDatabase } from '@/lib/db';
import type { SyncReply } from '@shared/api';
import { applyReply } from './applyReply';
import type { BatchOptions } from './recordSync';
import { resetSyncHistory } from './resetSyncHistory';
import { readBatch, type SyncBatch } from './syncBatch';

export type SyncApi = Pick<ApiClient, 'syncRecords'>;

export interface SyncRunOptions extends Pick<BatchOptions, 'maxByteCount'> {
  signal?: AbortSignal;
  /** Called after each stored reply with the pulled fraction of the account's revisions. */
  onProgress?: (fraction: number) => void;
}

/** Without this check, a record that gets no outcome would be sent in an endless loop. */
function assertOutcomeCount({ request }: SyncBatch, reply: SyncReply): void {
  const expectedCount = request.entries.length + request.milestones.length;
  const outcomeCount = reply.results.length + reply.rejected.length;
  if (outcomeCount < expectedCount) {
    throw new ApiError(
      'internal_error',
      `Expected ${expectedCount} outcomes, got ${outcomeCount}.`,
    );
  }
}

/** Exchanges batches until none is left. Returns the server's epoch early if it has changed. */
async function exchangeBatches(
  database: LocalDatabase,
  api: SyncApi,
  { signal, maxByteCount, onProgress }: SyncRunOptions,
): Promise<string | null> {
  let retryAfterId = '';
  let needsPull = true;
  while (true) {
    const options = { maxByteCount, retryAfterId };
    const batch = await database.read((connection) => readBatch(connection, options));
    if (!needsPull && !batch.hasUploads) return null;

    const { request } = batch;
    const reply = await api.syncRecords(request, signal);
    if (request.syncEpoch !== null && request.syncEpoch !== reply.syncEpoch) return reply.syncEpoch;
    assertOutcomeCount(batch, reply);
    await database.write(
      (hasVisibleChanges) => (hasVisibleChanges ? 'remote' : 'internal'),
      (connection) => applyReply(connection, batch, reply),
    );
    onProgress?.(reply.hasMore ? reply.cursor / reply.latestRevision : 1);

    const lastEntryId = request.entries.at(-1)?.id ?? '';
    if (lastEntryId > retryAfterId) retryAfterId = lastEntryId;
    needsPull = reply.hasMore;
  }
}

/**
 * Uploads everything pending and pulls everything new. Each reply is stored in one transaction, so
 * an interrupted run resumes where it stopped. Runs on one `database` must not overlap.
 */
export async function runSync(
  database: LocalDatabase,
  api: SyncApi,
  options: SyncRunOptions = {},
): Promise<void> {
  const newEpoch = await exchangeBatches(database, api, options);
  if (newEpoch === null) return;
  await database.write('remote', (connection) => resetSyncHistory(connection, newEpoch));
  if ((await exchangeBatches(database, api, options)) !== null) {
    throw new ApiError('service_unavailable', 'The sync epoch changed twice in one run.');
  }
}
