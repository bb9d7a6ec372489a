import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createAccountCipher } from '@server/crypto/accountCipher';
import { generateKey } from '@server/crypto/cipher';
import { lockDigestKey, type Keyring } from '@server/crypto/keyring';
import { wrapKey } from '@server/crypto/masterKeys';
import { runTransaction, type Queryable } from '@server/db/database';
import { accounts, deletedAccounts, type AccountRow } from '@server/db/schema';
import { ApiError } from '@server/http/errors';
import type { Storage } from '@server/storage';
import { createAccountState, encryptAccountState } from './accountState';

export function createEmailDigest(keyring: Keyring, email: string): Buffer {
  return keyring.createDigest('email', email);
}

/**
 * Returns `account_deleted` for a recorded deletion and otherwise `unauthorized`. A device erases
 * itself on the former, so an account that a restored backup merely lacks must never cause it.
 */
export async function createAuthenticationError(
  database: Queryable,
  accountId: string,
  unauthorizedMessage = 'The account does not exist.',
): Promise<ApiError> {
  const deletionCount = await database.$count(deletedAccounts, eq(deletedAccounts.id, accountId));
  return deletionCount > 0
    ? new ApiError('account_deleted', 'The account was deleted.')
    : new ApiError('unauthorized', unauthorizedMessage);
}

/** Throws a 401 ApiError when the account does not exist. */
export async function getAccount(database: Queryable, accountId: string): Promise<AccountRow> {
  const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account) throw await createAuthenticationError(database, accountId);
  return account;
}

/** Like `getAccount`, and locks the row until `transaction` ends. */
export async function lockAccount(transaction: Queryable, accountId: string): Promise<AccountRow> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw await createAuthenticationError(transaction, accountId);
  return account;
}

export async function findAccountByEmail(
  { database, keyring }: Storage,
  email: string,
): Promise<AccountRow | undefined> {
  const [account] = await database
    .select()
    .from(accounts)
    .where(eq(accounts.emailDigest, createEmailDigest(keyring, email)));
  return account;
}

/** Returns undefined when a concurrent request created an account for `email` first. */
function insertAccount(
  { database, keyring }: Storage,
  email: string,
  now: Date,
): Promise<AccountRow | undefined> {
  return runTransaction(database, async (transaction) => {
    const id = randomUUID();
    const { masterKeyVersion } = await lockDigestKey(transaction, 'share');
    const key = wrapKey(keyring.masterKeys, masterKeyVersion, generateKey(), id);
    const cipher = createAccountCipher(keyring.masterKeys, { id, ...key });
    const [account] = await transaction
      .insert(accounts)
      .values({
        id,
        ...key,
        emailDigest: createEmailDigest(keyring, email),
        ciphertext: encryptAccountState(cipher, createAccountState(email)),
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning();
    return account;
  });
}

export async function findOrCreateAccount(
  storage: Storage,
  email: string,
  now: Date,
): Promise<AccountRow> {
  return (
    (await findAccountByEmail(storage, email)) ??
    (await insertAccount(storage, email, now)) ??
    findOrCreateAccount(storage, email, now)
  );
}
