import { DAY_MS, MINUTE_MS } from '@shared/date';
import type { Capture } from './types';

const CAPTURE_LIFETIME_MS = DAY_MS;

/** Returns true while `capture` holds content to upload. */
export function isPendingCapture({ status }: Capture): boolean {
  return status === 'queued' || status === 'over_quota';
}

/** Returns when a pending capture is discarded, in epoch milliseconds. */
export function getExpiryTime({ createdAt }: Capture): number {
  return Date.parse(createdAt) + CAPTURE_LIFETIME_MS;
}

/** Returns the time of a pending capture's next retry or its expiry, whichever is first. */
export function getDueTime(capture: Capture): number {
  const retryTime = capture.nextAttemptAt === null ? Infinity : Date.parse(capture.nextAttemptAt);
  return Math.min(retryTime, getExpiryTime(capture));
}

/** Returns true after a 429 or 503, whose `Retry-After` a reconnection does not shorten. */
export function isThrottledCapture({ failureCode }: Capture): boolean {
  return failureCode === 'rate_limited' || failureCode === 'service_unavailable';
}

/** Returns the time until expiry for display: at least 1, and whole hours from 60 upward. */
export function getRemainingMinutes(capture: Capture, now: number): number {
  const minutes = Math.max(1, Math.ceil((getExpiryTime(capture) - now) / MINUTE_MS));
  return minutes < 60 ? minutes : minutes - (minutes % 60);
}
