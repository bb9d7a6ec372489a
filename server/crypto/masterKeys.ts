import { DecryptionError, decryptBytes, encryptBytes } from './cipher';

/** Master keys by version. They only wrap other keys, so a rotation re-encrypts no record. */
export type MasterKeys = ReadonlyMap<number, Buffer>;

export interface WrappedKey {
  masterKeyVersion: number;
  wrappedKey: Buffer;
}

function getMasterKey(masterKeys: MasterKeys, version: number): Buffer {
  const masterKey = masterKeys.get(version);
  if (!masterKey) throw new DecryptionError(`MASTER_KEYS has no key of version ${version}.`);
  return masterKey;
}

export function getNewestVersion(masterKeys: MasterKeys): number {
  return Math.max(...masterKeys.keys());
}

export function wrapKey(
  masterKeys: MasterKeys,
  masterKeyVersion: number,
  key: Buffer,
  ownerId: string,
): WrappedKey {
  const masterKey = getMasterKey(masterKeys, masterKeyVersion);
  return { masterKeyVersion, wrappedKey: encryptBytes(masterKey, key, ownerId) };
}

export function unwrapKey(masterKeys: MasterKeys, row: WrappedKey, ownerId: string): Buffer {
  return decryptBytes(getMasterKey(masterKeys, row.masterKeyVersion), row.wrappedKey, ownerId);
}
