import type { z } from 'zod';
import type { ErrorCode } from '@shared/api';

/** Becomes an error reply. `message` goes to the client, so it never holds request content. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Returns the parsed `input`, or throws `invalid_request` with the first invalid field. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}
