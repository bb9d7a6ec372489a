import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseOpener } from '../types';
import { deleteIfExists } from './fileSystem';
import { DATABASE_FILE_NAME, createSqlConnection } from './sqlConnection';

const RAW_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The database itself is last, so that an interrupted deletion leaves no orphaned journal. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** `SQLite` in the document directory is expo-sqlite's default directory on both platforms. */
function getDatabaseFile(suffix = ''): File {
  return new File(Paths.document, 'SQLite', DATABASE_FILE_NAME + suffix);
}

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores both pragmas, and would store the logbook unencrypted.
  if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('This build lacks SQLCipher. Set useSQLCipher for the expo-sqlite plugin.');
  }
}

export const databaseOpener: DatabaseOpener = {
  hasDatabase: async () => getDatabaseFile().exists,

  async openDatabase(keyHex) {
    if (!RAW_KEY_PATTERN.test(keyHex)) throw new Error('keyHex must be 64 hexadecimal digits.');
    // A cached connection would keep the key with which it was first opened.
    const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
    try {
      await applyKey(database, keyHex);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createSqlConnection(database);
  },

  // expo-sqlite's deleteDatabaseAsync leaves the journal files behind.
  async deleteDatabase() {
    for (const suffix of DATABASE_FILE_SUFFIXES) deleteIfExists(getDatabaseFile(suffix));
  },
};
