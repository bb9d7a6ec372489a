import { ApiError, hasApiErrorCode } from '@/lib/api';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** Small enough to transfer within the timeout on a weak connection. */
const REDUCED_BATCH_BYTE_COUNT = 32 * 1024;

/** What the consecutive failed runs so far mean for the next run. */
export interface RetryState {
  failureCount: number;
  delayMs: number;
  /** True when the server set the delay, which a local change must then not shorten. */
  hasRetryAfter: boolean;
  /** Replaces the default batch size after a timeout. */
  maxByteCount?: number;
}

export const INITIAL_RETRY_STATE: RetryState = {
  failureCount: 0,
  delayMs: 0,
  hasRetryAfter: false,
};

/** Exponential backoff, with jitter so that devices do not return together after an outage. */
export function getNextRetryState(previous: RetryState, error: unknown): RetryState {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** previous.failureCount, MAX_BACKOFF_MS);
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  const retryAfterMs = Math.min(retryAfterSeconds * 1000, MAX_RETRY_AFTER_MS);
  const isTimeout = hasApiErrorCode(error, 'timeout');
  return {
    failureCount: previous.failureCount + 1,
    delayMs: Math.max((backoffMs * (1 + Math.random())) / 2, retryAfterMs),
    hasRetryAfter: retryAfterMs > 0,
    maxByteCount: isTimeout ? REDUCED_BATCH_BYTE_COUNT : previous.maxByteCount,
  };
}
