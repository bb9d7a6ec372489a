import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '@server/db/database';

/** Rows by table name. Binary columns are hexadecimal strings. */
export type DatabaseDump = Record<string, Record<string, unknown>[]>;

/** Reads every table that PostgreSQL lists, parents before the tables that reference them. */
export async function dumpDatabase(database: Database): Promise<DatabaseDump> {
  const tables = await database.execute<{ name: string }>(sql`
    SELECT relname AS name FROM pg_class
    WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
    ORDER BY EXISTS (SELECT FROM pg_constraint WHERE conrelid = pg_class.oid AND contype = 'f')`);
  const dump: DatabaseDump = {};
  for (const { name } of tables.rows) {
    const { rows } = await database.execute<{ content: Record<string, unknown> }>(
      sql`SELECT to_json(source) AS content FROM ${sql.identifier(name)} AS source`,
    );
    dump[name] = rows.map(({ content }) => content);
  }
  return dump;
}

/** Replaces the contents of the database with `dump`, as restoring a backup does. */
export function restoreDatabase(database: Database, dump: DatabaseDump): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const [name, rows] of Object.entries(dump)) {
      const table = sql.identifier(name);
      await transaction.execute(sql`DELETE FROM ${table}`);
      await transaction.execute(sql`
        INSERT INTO ${table}
        SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})`);
    }
  });
}

/** Returns `dump` as text in which binary columns are decoded, for a search for plaintext. */
export function decodeDump(dump: DatabaseDump): string {
  return JSON.stringify(dump).replace(/\\\\x([\da-f]+)/g, (_match, hex: string) =>
    Buffer.from(hex, 'hex').toString(),
  );
}
