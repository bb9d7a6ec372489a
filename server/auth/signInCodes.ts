import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createEmailDigest } from '@server/account/accounts';
import type { Keyring } from '@server/crypto/keyring';
import { signInCodes } from '@server/db/schema';
import type { Storage } from '@server/storage';
import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@shared/api';
import { MINUTE_MS } from '@shared/date';

function createCodeDigest(keyring: Keyring, email: string, code: string): Buffer {
  return keyring.createDigest('sign-in-code', `${code}:${email}`);
}

/** Returns a new random code for `email`. It replaces the previous one. */
export async function issueSignInCode(
  { database, keyring }: Storage,
  email: string,
  now: Date,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailDigest: createEmailDigest(keyring, email),
    codeDigest: createCodeDigest(keyring, email, code),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailDigest, set: row });
  return code;
}

/**
 * Returns whether `code` is valid, and invalidates it if so. The attempt is counted before the
 * comparison, and only one DELETE can succeed, so both limits hold under parallel requests.
 */
export async function redeemSignInCode(
  { database, keyring }: Storage,
  email: string,
  code: string,
  now: Date,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailDigest, createEmailDigest(keyring, email));
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, now),
      ),
    );
  if (attempt.rowCount === 0) return false;

  const redemption = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeDigest, createCodeDigest(keyring, email, code))));
  return redemption.rowCount === 1;
}
