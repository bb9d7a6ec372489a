import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '@server/db/connectionErrors';
import { ERROR_STATUS_BY_CODE, type ErrorReply } from '@shared/api';
import { ApiError } from './errors';

/** Express's body parsers set `expose` on the errors that the client caused. */
function isBodyError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'expose' in error && error.expose === true;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isBodyError(error)) {
    return error.status === ERROR_STATUS_BY_CODE.payload_too_large
      ? new ApiError('payload_too_large', `body: exceeds the limit of ${error.limit} bytes`)
      : new ApiError('invalid_request', 'body: cannot be decoded as its Content-Type');
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable.');
  }
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error, _request, response, _next) => {
    const { code, message, retryAfterSeconds } = toApiError(error);
    const status = ERROR_STATUS_BY_CODE[code];
    if (status >= 500) logger.error({ err: error }, message);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message } } satisfies ErrorReply);
  };
}
