import type { z } from 'zod';
import { ERROR_STATUS_BY_CODE, errorReplySchema, type ErrorCode } from '@shared/api';
import { ApiError, type ApiErrorCode } from './ApiError';

export interface HttpReply {
  status: number;
  retryAfterHeader: string | null;
  text: string;
}

const NO_CONTENT_STATUS = 204;
const CAPTIVE_PORTAL_STATUS = 511;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.keys(ERROR_STATUS_BY_CODE).includes(code);
}

/**
 * Classifies a reply from a proxy or captive portal. It never yields a code on which callers end a
 * session or delete a capture, because only the API may decide that.
 */
function classifyIntermediaryStatus(status: number): ApiErrorCode {
  if (status === ERROR_STATUS_BY_CODE.rate_limited) return 'rate_limited';
  return status >= 500 && status !== CAPTIVE_PORTAL_STATUS ? 'service_unavailable' : 'offline';
}

function createReplyError({ status, retryAfterHeader }: HttpReply, body: unknown): ApiError {
  const retryAfterSeconds = /^\d+$/.test(retryAfterHeader ?? '') ? Number(retryAfterHeader) : null;
  const details = { status, retryAfterSeconds };
  const error = errorReplySchema.safeParse(body).data?.error;
  if (!error) {
    const message = `The reply with status ${status} did not come from the API.`;
    return new ApiError(classifyIntermediaryStatus(status), message, details);
  }
  const code = isErrorCode(error.code) ? error.code : 'internal_error';
  return new ApiError(code, error.message, details);
}

/** Returns the body of `reply` validated by `replySchema`; a 204 reply has the body `undefined`. */
export function parseReply<Body>(reply: HttpReply, replySchema: z.ZodType<Body>): Body {
  const { status, text } = reply;
  const body = parseJson(text);
  const isSuccess = status === NO_CONTENT_STATUS || (status === 200 && body !== undefined);
  if (!isSuccess) throw createReplyError(reply, body);

  const result = replySchema.safeParse(body);
  if (result.success) return result.data;
  const message = 'The reply body does not match its schema.';
  throw new ApiError('internal_error', message, { status, cause: result.error });
}
