import { lte } from 'drizzle-orm';
import type { AppDependencies } from '@server/dependencies';
import { MINUTE_MS } from '@shared/date';
import type { Queryable } from './database';
import { rateLimits, requestDigests, sessions, signInCodes } from './schema';

const CLEANUP_INTERVAL_MS = 5 * MINUTE_MS;

export async function deleteExpiredRows(database: Queryable, now: Date): Promise<void> {
  for (const table of [signInCodes, sessions, requestDigests]) {
    await database.delete(table).where(lte(table.expiresAt, now));
  }
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

/** Every replica may run the cleanup, since it is idempotent. Returns a function that stops it. */
export function scheduleCleanup({ database, logger, getNow }: AppDependencies): () => void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, getNow()).catch((error: unknown) => {
      logger.warn({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
