import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_code: 401,
  quota_exceeded: 402,
  not_found: 404,
  trial_already_used: 409,
  payload_too_large: 413,
  unsupported_audio: 415,
  no_procedure_found: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
