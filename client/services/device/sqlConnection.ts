import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from '../types';

export const DATABASE_FILE_NAME = 'sutura.db';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, [...parameters]);
      return { changeCount: changes };
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
