import { randomUUID } from 'node:crypto';
import type { SyncRequest } from '@shared/api';
import { HOUR_MS } from '@shared/date';
import type { Account } from '../support';

/** Returns an older, changed version of a seeded record, which the server keeps as a conflict. */
export function createStaleWrite<Version extends { updatedAt: string }>(
  record: Version,
  changes: Partial<Version>,
) {
  const updatedAt = new Date(Date.parse(record.updatedAt) - HOUR_MS).toISOString();
  return { ...record, ...changes, updatedAt, baseRevision: 0 };
}

export function syncFromOtherDevice(account: Account, writes: Partial<SyncRequest>) {
  return account.api.syncRecords({ deviceId: randomUUID(), cursor: 0, ...writes });
}
