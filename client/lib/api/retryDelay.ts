import { HOUR_MS, MINUTE_MS } from '@shared/date';
import { ApiError } from './ApiError';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** Returns 0 when `error` carries no `Retry-After`. */
export function getRetryAfterMs(error: unknown): number {
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.min(retryAfterSeconds * 1000, MAX_RETRY_AFTER_MS);
}

/** Exponential backoff, with jitter so that devices do not return together after an outage. */
export function calculateRetryDelayMs(previousFailureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** previousFailureCount, MAX_BACKOFF_MS);
  return Math.max((backoffMs * (1 + Math.random())) / 2, getRetryAfterMs(error));
}
