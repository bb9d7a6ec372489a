import { decryptBytes, encryptBytes } from './cipher';
import { unwrapKey, type MasterKeys, type WrappedKey } from './masterKeys';

/** Encrypts JSON under one account's key. A ciphertext is valid for one `objectId` only. */
export interface AccountCipher {
  encryptJson: (objectId: string, value: unknown) => Buffer;
  decryptJson: <Value>(objectId: string, ciphertext: Buffer) => Value;
}

export function createAccountCipher(
  masterKeys: MasterKeys,
  account: WrappedKey & { id: string },
): AccountCipher {
  const key = unwrapKey(masterKeys, account, account.id);
  return {
    encryptJson: (objectId, value) =>
      encryptBytes(key, Buffer.from(JSON.stringify(value)), `${account.id}/${objectId}`),
    decryptJson: (objectId, ciphertext) =>
      JSON.parse(decryptBytes(key, ciphertext, `${account.id}/${objectId}`).toString()),
  };
}
