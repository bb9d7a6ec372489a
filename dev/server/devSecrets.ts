import type { MasterKeys } from '@server/crypto/masterKeys';

// The release server refuses these values, because they decode to printable text.
export const DEV_MASTER_KEYS: MasterKeys = new Map([
  [1, Buffer.from('sutura-dev-master-key-not-secret')],
]);
export const DEV_TOKEN_SECRET = Buffer.from('sutura-dev-token-key--not-secret');
