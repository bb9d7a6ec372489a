import {
  getValue,
  openLocalDatabase,
  querySingleRow,
  setValues,
  type Account,
  type LocalDatabase,
} from '@/lib/db';
import { listUnfinishedEntries } from '@/lib/entry';
import { countUnsyncedRecords } from '@/lib/sync';
import type { SessionContext } from './sessionContext';
import type { UnsyncedCounts } from './types';

const KEY_BYTE_COUNT = 32;

function generateDatabaseKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A failed read of the key rejects and erases nothing; only an absent key is replaced. */
async function getOrCreateKey({ secretStore, databaseOpener }: SessionContext): Promise<string> {
  const storedKey = await secretStore.getSecret('databaseKey');
  if (storedKey !== null) return storedKey;
  // A database restored from a device backup without its key can never be read again.
  await databaseOpener.deleteDatabase();
  const keyHex = generateDatabaseKey();
  await secretStore.setSecret('databaseKey', keyHex);
  return keyHex;
}

/** Returns `context.database`, after opening or creating it when necessary. */
export async function openAccountDatabase(context: SessionContext): Promise<LocalDatabase> {
  if (context.database) return context.database;
  const connection = await context.databaseOpener.openDatabase(await getOrCreateKey(context));
  try {
    context.database = await openLocalDatabase(connection);
    return context.database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function readOwner(database: LocalDatabase): Promise<Account | null> {
  return database.read((connection) => getValue(connection, 'account'));
}

/** Makes `account` the owner of `database`, which has then pulled nothing of that account yet. */
export async function assignOwner(database: LocalDatabase, account: Account): Promise<void> {
  if ((await readOwner(database))?.id === account.id) return;
  const values = { account, isPullIncomplete: true };
  await database.write('internal', (connection) => setValues(connection, values));
}

type RowCounts = Pick<UnsyncedCounts, 'captureCount' | 'draftCount' | 'resolutionCount'>;

/** An unfinished entry form counts as a draft. */
export function countUnsyncedData(database: LocalDatabase): Promise<UnsyncedCounts> {
  return database.read(async (connection) => {
    const rowCounts = await querySingleRow<RowCounts>(
      connection,
      `SELECT count(draft) AS draftCount,
         count(*) FILTER (WHERE redacted_text IS NOT NULL OR audio IS NOT NULL) AS captureCount,
         (SELECT count(*) FROM conflicts WHERE is_pending = 1) AS resolutionCount
       FROM captures`,
    );
    const unfinishedEntries = await listUnfinishedEntries(connection);
    const { pendingFields } = await getValue(connection, 'profile');
    return {
      ...rowCounts,
      recordCount: await countUnsyncedRecords(connection),
      draftCount: rowCounts.draftCount + unfinishedEntries.length,
      // `locale` mirrors the device's language setting, which a sign-out keeps.
      profileFieldCount: pendingFields.filter((field) => field !== 'locale').length,
    };
  });
}
