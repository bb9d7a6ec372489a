import { eq } from 'drizzle-orm';
import { toEntitlement } from '@server/billing/entitlement';
import { createAccountCipher, type AccountCipher } from '@server/crypto/accountCipher';
import { runTransaction, type Queryable } from '@server/db/database';
import { monthlyUsage, type AccountRow } from '@server/db/schema';
import type { AppDependencies } from '@server/dependencies';
import {
  decryptRecord,
  groupRecords,
  type RecordGroups,
  type RecordVersion,
  type StoredRecord,
} from '@server/sync/storedRecords';
import { createSyncStore } from '@server/sync/syncStore';
import { EXPORT_FORMAT_VERSION, type DataExport } from '@shared/api';
import type { Usage } from '@shared/billing';
import { formatShortNotice } from '@shared/notice';
import { lockAccount } from './accounts';
import { decryptAccountState, toUser } from './accountState';

type LiveVersion<Version> = Extract<Version, { deletedAt: null }>;

/** Reads page by page, so that a large account does not block the event loop. */
async function readRecords(
  database: Queryable,
  account: AccountRow,
  cipher: AccountCipher,
): Promise<RecordGroups> {
  const store = createSyncStore(database);
  const storedRecords: StoredRecord[] = [];
  for (;;) {
    const rows = await store.listRecordsAfter(account, storedRecords.at(-1)?.revision ?? 0);
    if (rows.length === 0) return groupRecords(storedRecords);
    storedRecords.push(...rows.map((row) => decryptRecord(cipher, row)));
  }
}

function listUsage(database: Queryable, accountId: string): Promise<Usage[]> {
  return database
    .select({ month: monthlyUsage.month, scans: monthlyUsage.scans, voice: monthlyUsage.voice })
    .from(monthlyUsage)
    .where(eq(monthlyUsage.accountId, accountId))
    .orderBy(monthlyUsage.month);
}

function selectLiveRecords<Version extends RecordVersion>(
  versions: Version[],
): Omit<LiveVersion<Version>, 'revision' | 'deletedAt'>[] {
  return versions
    .filter((version): version is LiveVersion<Version> => version.deletedAt === null)
    .map(({ revision, deletedAt, ...record }) => record);
}

/** Holds the account's lock, so that a concurrent sync cannot move a record between pages. */
export function exportAccount(
  { database, keyring, getNow }: AppDependencies,
  accountId: string,
): Promise<DataExport> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const cipher = createAccountCipher(keyring.masterKeys, account);
    const state = decryptAccountState(cipher, account);
    const records = await readRecords(transaction, account, cipher);
    return {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: getNow().toISOString(),
      notice: formatShortNotice(state.profile.locale),
      user: toUser(account, state),
      entries: selectLiveRecords(records.entries),
      milestones: selectLiveRecords(records.milestones),
      badges: records.badges,
      progress: state.progress,
      usage: await listUsage(transaction, accountId),
      entitlement: toEntitlement(account, getNow()),
      conflicts: records.conflicts.filter(({ resolvedAt }) => resolvedAt === null),
    };
  });
}
