import { isDeepStrictEqual } from 'node:util';
import { lockAccount } from '@server/account/accounts';
import { decryptAccountState, encryptAccountState } from '@server/account/accountState';
import type { SessionKey } from '@server/auth/sessions';
import { toEntitlement } from '@server/billing/entitlement';
import { createAccountCipher } from '@server/crypto/accountCipher';
import { runTransaction } from '@server/db/database';
import type { AppDependencies } from '@server/dependencies';
import type { SyncEnvelope, SyncReply } from '@shared/api';
import { getUsageMonth } from '@shared/billing';
import { applyChanges, listTargetKeys } from './applyChanges';
import { ChangeSet } from './ChangeSet';
import { mergeProfile } from './mergeProfile';
import { createReplyPage, createStoredPage } from './pagination';
import { decryptRecord, encryptRecord } from './storedRecords';
import { reconcileEpoch } from './syncEpoch';
import { createSyncStore, type SyncStore } from './syncStore';
import { createRecordValidator, type ValidatedRequest } from './validateRecords';

export interface SyncService {
  syncAccount: (sessionKey: SessionKey, envelope: SyncEnvelope) => Promise<SyncReply>;
}

class ConcurrentWriteError extends Error {}

/** Reads, decides in memory, and saves. Throws ConcurrentWriteError if the read became outdated. */
async function attemptSync(
  { keyring, getNow }: AppDependencies,
  store: SyncStore,
  sessionKey: SessionKey,
  validatedRequest: ValidatedRequest,
): Promise<SyncReply> {
  const now = getNow();
  const { account, usage, targetRows } = await store.getSnapshot(
    sessionKey,
    getUsageMonth(now),
    listTargetKeys(validatedRequest),
  );
  const cipher = createAccountCipher(keyring.masterKeys, account);
  const request = reconcileEpoch(validatedRequest, account);
  const { cursor, syncEpoch, rejected } = request;
  const storedPage = createStoredPage(request, await store.listRecordsAfter(account, cursor));

  const storedRecords = [...storedPage.rows, ...targetRows].map((row) =>
    decryptRecord(cipher, row),
  );
  const changes = new ChangeSet(storedRecords, account.revision);
  const results = applyChanges(changes, request, now.toISOString());
  const storedState = decryptAccountState(cipher, account);
  const profile = mergeProfile(storedState.profile, request.profile, now.toISOString());
  const progress = { ...storedState.progress, ...request.progress };
  const state = { ...storedState, profile, progress };

  const rows = changes.listChangedRecords().map((record) => encryptRecord(cipher, record));
  const isStateChanged = !isDeepStrictEqual(state, storedState);
  if (rows.length > 0 || isStateChanged || syncEpoch !== account.syncEpoch) {
    const ciphertext = isStateChanged ? encryptAccountState(cipher, state) : account.ciphertext;
    const nextAccount = { ...account, ciphertext, syncEpoch, revision: changes.latestRevision };
    if (!(await store.saveChanges(nextAccount, rows))) throw new ConcurrentWriteError();
  }

  const entitlement = toEntitlement(account, now);
  const page = createReplyPage(storedPage, changes);
  return { ...page, syncEpoch, results, rejected, profile, progress, usage, entitlement };
}

/**
 * A sync first runs without a transaction, which saves two round trips. If another request writes
 * to the account meanwhile, it runs again while holding the account's lock, where it cannot lose.
 */
export function createSyncService(dependencies: AppDependencies): SyncService {
  const { database, getNow } = dependencies;
  const store = createSyncStore(database);
  const validateRecords = createRecordValidator(getNow);
  return {
    syncAccount: async (sessionKey, envelope) => {
      const request = validateRecords(envelope);
      try {
        return await attemptSync(dependencies, store, sessionKey, request);
      } catch (error) {
        if (!(error instanceof ConcurrentWriteError)) throw error;
        return runTransaction(database, async (transaction) => {
          await lockAccount(transaction, sessionKey.accountId);
          return attemptSync(dependencies, createSyncStore(transaction), sessionKey, request);
        });
      }
    },
  };
}
