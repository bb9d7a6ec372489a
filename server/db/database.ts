import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { CommandError } from '@server/command';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Below the app's request timeout, so that the app gets a 503 when the database hangs. */
const QUERY_TIMEOUT_MS = 12_000;
const MIGRATION_LOCK_ID = 7_887_872;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a replica that disappeared in the middle of a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener would end the process. The pool repeats the events of
  // its idle clients, which are already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return drizzle(pool);
}

/**
 * Runs `operation` in a transaction. Unlike `database.transaction`, it discards the connection
 * after a failure, because a timed-out ROLLBACK would leave it inside the transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Runs start-up work on a connection of its own, which has no query timeout. */
export async function runWithConnection(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new CommandError(`Cannot connect to PostgreSQL (${reason}). Check DATABASE_URL.`, {
      cause,
    });
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Applies `migrations/` of the working directory. Concurrent callers wait for one another. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: 'migrations' });
  });
}
