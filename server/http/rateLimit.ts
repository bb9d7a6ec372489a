import { inArray, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Queryable } from '@server/db/database';
import { rateLimits } from '@server/db/schema';
import { ApiError } from './errors';

export interface RateLimit {
  /** Unique among the limits, and without a colon. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts one request of `subjectId`, and throws `rate_limited` above the limit. */
export type RateLimiter = (subjectId: string) => Promise<void>;

/** The counters are in PostgreSQL, so all replicas share them. */
export function createRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const { name, maxRequestCount, windowSeconds } = limit;
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxRequestCount,
    duration: windowSeconds,
  });
  return async (subjectId) => {
    try {
      await limiter.consume(subjectId);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError(
        'rate_limited',
        `The ${name} limit of ${maxRequestCount} requests in ${windowSeconds} s is exceeded.`,
        { retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)) },
      );
    }
  };
}

/** Deletes the counters of `subjectIds` under every limit. */
export async function clearRateLimits(database: Queryable, subjectIds: string[]): Promise<void> {
  await database
    .delete(rateLimits)
    .where(inArray(sql`split_part(${rateLimits.key}, ':', 2)`, subjectIds));
}
