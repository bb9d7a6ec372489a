import type { Logger } from 'pino';
import { CommandError } from './command';
import { openKeyring, type Keyring } from './crypto/keyring';
import type { MasterKeys } from './crypto/masterKeys';
import { isConnectionError } from './db/connectionErrors';
import { createDatabase, migrateDatabase, type Database } from './db/database';

/** The database together with the keys to its contents. */
export interface Storage {
  database: Database;
  keyring: Keyring;
}

/** Returns a one-line CommandError for a connection error, and any other `error` unchanged. */
export function explainConnectionError(error: unknown): unknown {
  return isConnectionError(error)
    ? new CommandError('PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address.')
    : error;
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
    throw explainConnectionError(error);
  }
}

export function closeStorage({ database }: Storage): Promise<void> {
  return database.$client.end();
}
