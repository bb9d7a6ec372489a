import type { Logger } from 'pino';
import { openKeyring, type Keyring } from './crypto/keyring';
import type { MasterKeys } from './crypto/masterKeys';
import { createDatabase, migrateDatabase, type Database } from './db/database';

/** The database together with the keys to its contents. */
export interface Storage {
  database: Database;
  keyring: Keyring;
}

/** Connects, migrates and checks the master keys. */
export async function openStorage(
  databaseUrl: string,
  masterKeys: MasterKeys,
  logger: Logger,
): Promise<Storage> {
  const database = createDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(databaseUrl);
    return { database, keyring: await openKeyring(database, masterKeys) };
  } catch (error) {
    await database.$client.end();
    throw error;
  }
}

export function closeStorage({ database }: Storage): Promise<void> {
  return database.$client.end();
}
