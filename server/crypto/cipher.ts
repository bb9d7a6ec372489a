import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const KEY_BYTE_COUNT = 32;
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export class DecryptionError extends Error {
  override name = 'DecryptionError';
}

export function generateKey(): Buffer {
  return randomBytes(KEY_BYTE_COUNT);
}

/** Returns nonce, ciphertext and tag in one buffer, bound to `associatedData`. */
export function encryptBytes(key: Buffer, plaintext: Buffer, associatedData: string): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

/** Throws DecryptionError when `key`, `ciphertext` or `associatedData` is not the original. */
export function decryptBytes(key: Buffer, ciphertext: Buffer, associatedData: string): Buffer {
  try {
    const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTE_COUNT })
      .setAAD(Buffer.from(associatedData))
      .setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
    const body = ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(body), decipher.final()]);
  } catch {
    throw new DecryptionError(`The ciphertext of ${associatedData} failed authentication.`);
  }
}
