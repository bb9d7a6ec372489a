import { createHmac } from 'node:crypto';
import { CommandError } from '@server/command';
import type { Queryable } from '@server/db/database';
import { accounts, digestKey } from '@server/db/schema';
import { generateKey } from './cipher';
import {
  getNewestVersion,
  unwrapKey,
  wrapKey,
  type MasterKeys,
  type WrappedKey,
} from './masterKeys';

export const DIGEST_KEY_OWNER_ID = 'digest-key';

export interface Keyring {
  masterKeys: MasterKeys;
  /**
   * Returns the HMAC-SHA-256 of `content`. Digests of different `scope`s are unrelated. They
   * stay the same across a master key rotation.
   */
  createDigest: (scope: string, content: string | Uint8Array) => Buffer;
}

/** A rotation takes the `update` lock, so no account is created under a version it has retired. */
export async function lockDigestKey(
  transaction: Queryable,
  strength: 'share' | 'update',
): Promise<WrappedKey> {
  const [row] = await transaction.select().from(digestKey).for(strength);
  if (!row) throw new Error('The table digest_key is empty.');
  return row;
}

function unwrapKeyAtStartup(masterKeys: MasterKeys, row: WrappedKey, ownerId: string): Buffer {
  try {
    return unwrapKey(masterKeys, row, ownerId);
  } catch {
    throw new CommandError(
      `The database at DATABASE_URL is encrypted under a master key (version ` +
        `${row.masterKeyVersion}) that is not in MASTER_KEYS.`,
    );
  }
}

/** Initializes a new database, and refuses one that needs a key missing from `masterKeys`. */
export async function openKeyring(database: Queryable, masterKeys: MasterKeys): Promise<Keyring> {
  const newestVersion = getNewestVersion(masterKeys);
  await database
    .insert(digestKey)
    .values(wrapKey(masterKeys, newestVersion, generateKey(), DIGEST_KEY_OWNER_ID))
    .onConflictDoNothing();
  const digestKeyRow = await lockDigestKey(database, 'share');
  const key = unwrapKeyAtStartup(masterKeys, digestKeyRow, DIGEST_KEY_OWNER_ID);

  // An interrupted rotation leaves accounts under several versions.
  const sampleAccounts = await database
    .selectDistinctOn([accounts.masterKeyVersion])
    .from(accounts);
  for (const account of sampleAccounts) unwrapKeyAtStartup(masterKeys, account, account.id);

  return {
    masterKeys,
    createDigest: (scope, content) =>
      createHmac('sha256', key).update(`${scope}\0`).update(content).digest(),
  };
}
