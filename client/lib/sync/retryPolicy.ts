import { calculateRetryDelayMs, getRetryAfterMs, hasApiErrorCode } from '@/lib/api';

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

export function getNextRetryState(previous: RetryState, error: unknown): RetryState {
  const isTimeout = hasApiErrorCode(error, 'timeout');
  return {
    failureCount: previous.failureCount + 1,
    delayMs: calculateRetryDelayMs(previous.failureCount, error),
    hasRetryAfter: getRetryAfterMs(error) > 0,
    maxByteCount: isTimeout ? REDUCED_BATCH_BYTE_COUNT : previous.maxByteCount,
  };
}
