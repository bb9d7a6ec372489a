import OpenAI from 'openai';
import { ZodError } from 'zod';
import { ApiError } from '@server/http/errors';

const RETRY_AFTER_SECONDS = 5;

export interface ModelServerConfig {
  /** The root of an OpenAI-compatible API, such as `http://10.0.0.5:8080/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
  maxConcurrency: number;
}

/**
 * A failed call to a model server. It has no `cause` and never quotes the reply, because model
 * servers and JSON parsers repeat their input in error messages.
 */
export class ModelError extends ApiError {
  override name = 'ModelError';

  constructor(message: string) {
    super('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }
}

type ModelRequest<Reply> = (client: OpenAI, options: { signal: AbortSignal }) => Promise<Reply>;

interface ModelClient {
  /** Runs `request` once. Every failure, an invalid reply included, becomes a `ModelError`. */
  sendRequest<Reply>(request: ModelRequest<Reply>, signal: AbortSignal): Promise<Reply>;
}

function describeFailure(error: unknown): string {
  if (error instanceof OpenAI.APIConnectionError) return 'connection failed';
  if (error instanceof OpenAI.APIError) return `HTTP status ${error.status}`;
  if (error instanceof ZodError) return 'reply does not match the expected schema';
  return 'reply is not valid JSON';
}

/** Returns a client that refuses calls beyond `config.maxConcurrency` instead of queueing them. */
export function createModelClient(serverName: string, config: ModelServerConfig): ModelClient {
  // Explicit values keep the library from reading OPENAI_* variables, which can log request bodies.
  const client = new OpenAI({
    baseURL: new URL(config.baseUrl).href,
    apiKey: config.apiKey ?? 'none',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });
  let activeCallCount = 0;

  function createError(reason: string): ModelError {
    return new ModelError(`Call to the ${serverName} server failed: ${reason}.`);
  }

  return {
    async sendRequest(request, signal) {
      if (activeCallCount >= config.maxConcurrency) {
        throw createError(`limit of ${config.maxConcurrency} concurrent calls reached`);
      }
      activeCallCount += 1;
      // The library's own timeout ends at the response headers; this one covers the body too.
      const timeoutSignal = AbortSignal.timeout(config.timeoutMs);
      try {
        return await request(client, { signal: AbortSignal.any([signal, timeoutSignal]) });
      } catch (error) {
        if (timeoutSignal.aborted) throw createError(`timeout after ${config.timeoutMs} ms`);
        throw createError(signal.aborted ? 'request aborted' : describeFailure(error));
      } finally {
        activeCallCount -= 1;
      }
    },
  };
}
