import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME, createSqlConnection } from '@/services/device/sqlConnection';
import type { DatabaseOpener } from '@/services/types';
import { throwIfFaultSelected } from '../fakeSettings';
import { DATABASE_MARKER_KEY } from '../storageKeys';

/** SQLite's WebAssembly build has no encryption, so the key is ignored. */
export const databaseOpener: DatabaseOpener = {
  hasDatabase: async () => localStorage.getItem(DATABASE_MARKER_KEY) !== null,
  async openDatabase() {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    localStorage.setItem(DATABASE_MARKER_KEY, 'true');
    const connection = createSqlConnection(database);
    return {
      ...connection,
      async queryRows(sql, parameters) {
        throwIfFaultSelected('databaseRead');
        return connection.queryRows(sql, parameters);
      },
    };
  },
  async deleteDatabase() {
    await deleteDatabaseAsync(DATABASE_FILE_NAME);
    localStorage.removeItem(DATABASE_MARKER_KEY);
  },
};
