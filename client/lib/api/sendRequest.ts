import type { z } from 'zod';
import type { ApiRequester } from '@/services/types';
import { ApiError } from './ApiError';
import { parseReply, type HttpReply } from './parseReply';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface RequestBody {
  contentType: string;
  content: string | Uint8Array;
}

export interface ApiRequest<Body> {
  method: Parameters<ApiRequester>[0];
  path: string;
  body?: RequestBody;
  replySchema: z.ZodType<Body>;
  /** Covers connecting, the upload and reading the reply body. */
  timeoutMs?: number;
  signal?: AbortSignal;
  accessToken?: string;
}

export function createJsonBody(value: unknown): RequestBody {
  return { contentType: 'application/json', content: JSON.stringify(value) };
}

/** Settles like `operation`, or rejects with `cancelled` as soon as `signal` aborts. */
export function runCancellable<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new ApiError('cancelled', 'The signal was aborted.'));
    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

async function fetchReply(
  apiUrl: string,
  { method, path, body, accessToken }: ApiRequest<unknown>,
  signal: AbortSignal,
): Promise<HttpReply> {
  try {
    const response = await fetch(apiUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        Accept: 'application/json',
        ...(body && { 'Content-Type': body.contentType }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body?.content as BodyInit | undefined,
      // The API never redirects; following a captive portal's redirect would leak the body.
      redirect: 'error',
      signal,
    });
    const retryAfterHeader = response.headers.get('Retry-After');
    return { status: response.status, retryAfterHeader, text: await response.text() };
  } catch (cause) {
    throw new ApiError('offline', `${method} ${path} failed with a network error.`, { cause });
  }
}

/** Sends one HTTP request and resolves to its validated reply body. Rejects with an ApiError. */
export async function sendRequest<Body>(apiUrl: string, request: ApiRequest<Body>): Promise<Body> {
  const { method, path, replySchema, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const fetchController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const fetchWithTimeout = (): Promise<HttpReply> =>
    new Promise((resolve, reject) => {
      const message = `${method} ${path} timed out after ${timeoutMs} ms.`;
      timer = setTimeout(() => reject(new ApiError('timeout', message)), timeoutMs);
      fetchReply(apiUrl, request, fetchController.signal).then(resolve, reject);
    });

  try {
    return parseReply(await runCancellable(fetchWithTimeout, signal), replySchema);
  } catch (error) {
    fetchController.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
