import pg from 'pg';
import { expect } from 'vitest';

/** Locks an account's row from outside the server, which keeps a sync in flight. */
export async function holdAccountLock(databaseUrl: string, accountId: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
  const countBlockedQueries = async () =>
    (
      await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      )
    ).rowCount;
  return {
    waitForBlockedQuery: () => expect.poll(countBlockedQueries, { timeout: 60_000 }).toBe(1),
    release: () => client.end(),
  };
}
