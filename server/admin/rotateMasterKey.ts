import { eq, ne } from 'drizzle-orm';
import { DIGEST_KEY_OWNER_ID, lockDigestKey } from '@server/crypto/keyring';
import {
  getNewestVersion,
  unwrapKey,
  wrapKey,
  type MasterKeys,
  type WrappedKey,
} from '@server/crypto/masterKeys';
import { runTransaction } from '@server/db/database';
import { accounts, digestKey } from '@server/db/schema';
import type { Storage } from '@server/storage';

const BATCH_SIZE = 1000;

function rewrapKey(masterKeys: MasterKeys, row: WrappedKey, ownerId: string): WrappedKey {
  const key = unwrapKey(masterKeys, row, ownerId);
  return wrapKey(masterKeys, getNewestVersion(masterKeys), key, ownerId);
}

/**
 * Wraps every key under the newest master key, and returns the number of accounts changed. The
 * wrapped keys stay the same, so it can run while replicas serve, and again after an interruption.
 */
export async function rotateMasterKey({ database, keyring }: Storage): Promise<number> {
  const { masterKeys } = keyring;
  await runTransaction(database, async (transaction) => {
    const row = await lockDigestKey(transaction, 'update');
    await transaction.update(digestKey).set(rewrapKey(masterKeys, row, DIGEST_KEY_OWNER_ID));
  });

  const isOutdated = ne(accounts.masterKeyVersion, getNewestVersion(masterKeys));
  let accountCount = 0;
  for (;;) {
    const batch = await database.select().from(accounts).where(isOutdated).limit(BATCH_SIZE);
    if (batch.length === 0) return accountCount;
    for (const account of batch) {
      const key = rewrapKey(masterKeys, account, account.id);
      await database.update(accounts).set(key).where(eq(accounts.id, account.id));
    }
    accountCount += batch.length;
  }
}
