import { existsSync, rmSync } from 'node:fs';
import { Database } from '@signalapp/sqlcipher';
import { openLocalDatabase, type LocalDatabase } from '@/lib/db';
import type { DatabaseOpener, SqlConnection } from '@/services/types';

const TEST_DATABASE_KEY = 'ab'.repeat(32);

type Statement = ReturnType<Database['prepare']>;
type StatementParameters = Parameters<Statement['run']>[0];

function createConnection(database: Database): SqlConnection {
  function executeStatement<T>(sql: string, operation: (statement: Statement) => T): T {
    const statement = database.prepare(sql);
    try {
      return operation(statement);
    } finally {
      statement.close();
    }
  }
  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) =>
      executeStatement(sql, (statement) => ({
        changeCount: statement.run(parameters as StatementParameters).changes,
      })),
    queryRows: async <Row>(sql: string, parameters: readonly unknown[] = []) =>
      executeStatement(
        sql,
        (statement) => statement.all(parameters as StatementParameters) as Row[],
      ),
    close: async () => database.close(),
  };
}

/** Returns an opener for a SQLCipher database at `filePath`, whose directory must exist. */
export function createSqlcipherOpener(filePath: string): DatabaseOpener {
  return {
    hasDatabase: async () => existsSync(filePath),
    async openDatabase(keyHex) {
      const database = new Database(filePath);
      database.exec(`PRAGMA key = "x'${keyHex}'"`);
      return createConnection(database);
    },
    async deleteDatabase() {
      for (const suffix of ['', '-wal', '-shm']) rmSync(filePath + suffix, { force: true });
    },
  };
}

/** Opens a migrated database: encrypted at `filePath`, or in memory when it is omitted. */
export async function openTestDatabase(filePath?: string): Promise<LocalDatabase> {
  if (filePath === undefined) return openLocalDatabase(createConnection(new Database()));
  return openLocalDatabase(await createSqlcipherOpener(filePath).openDatabase(TEST_DATABASE_KEY));
}
