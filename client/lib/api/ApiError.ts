import type { ErrorCode } from '@shared/api';

/** `offline` also covers a reply that did not come from the API, such as a captive portal's. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export interface ApiErrorDetails {
  status?: number;
  retryAfterSeconds?: number | null;
  cause?: unknown;
}

/** The failure of an API call. `message` is technical; the app translates `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no reply arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

/** Returns true when `error` is an ApiError with one of `codes`. */
export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
