import type { AccountCipher } from '@server/crypto/accountCipher';
import type { AccountRow } from '@server/db/schema';
import type { SyncReply } from '@shared/api';
import { PROFILE_DEFAULTS, type User } from '@shared/profile';

const OBJECT_ID = 'state';

/** The encrypted part of an account's row. */
export interface AccountState extends Pick<SyncReply, 'profile' | 'progress'> {
  email: string;
}

export function createAccountState(email: string): AccountState {
  return { email, profile: { ...PROFILE_DEFAULTS, changedAt: {} }, progress: {} };
}

export function encryptAccountState(cipher: AccountCipher, state: AccountState): Buffer {
  return cipher.encryptJson(OBJECT_ID, state);
}

export function decryptAccountState(cipher: AccountCipher, account: AccountRow): AccountState {
  return cipher.decryptJson(OBJECT_ID, account.ciphertext);
}

export function toUser({ id, createdAt }: AccountRow, { email, profile }: AccountState): User {
  const { changedAt, ...profileFields } = profile;
  return { ...profileFields, id, authSubject: id, email, createdAt: createdAt.toISOString() };
}
