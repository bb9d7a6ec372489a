import { z } from 'zod';
import { createLanguageModel, type LanguageModel } from './languageModel/languageModel';
import { createTranscriber, type Transcriber } from './transcription/transcriber';

const baseUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' });
const positiveIntegerSchema = z.coerce.number().int().positive();

export const transcriptionEnvSchema = z.object({
  TRANSCRIPTION_BASE_URL: baseUrlSchema,
  TRANSCRIPTION_MODEL: z.string().default('whisper-large-v3'),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRANSCRIPTION_TIMEOUT_MS: positiveIntegerSchema.default(55_000),
  TRANSCRIPTION_MAX_CONCURRENCY: positiveIntegerSchema.default(4),
});

export const languageModelEnvSchema = z.object({
  LLM_BASE_URL: baseUrlSchema.optional(),
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().optional(),
  LLM_TIMEOUT_MS: positiveIntegerSchema.default(10_000),
  LLM_MAX_CONCURRENCY: positiveIntegerSchema.default(4),
});

export function configureTranscriber(env: z.infer<typeof transcriptionEnvSchema>): Transcriber {
  return createTranscriber({
    baseUrl: env.TRANSCRIPTION_BASE_URL,
    model: env.TRANSCRIPTION_MODEL,
    apiKey: env.TRANSCRIPTION_API_KEY,
    timeoutMs: env.TRANSCRIPTION_TIMEOUT_MS,
    maxConcurrency: env.TRANSCRIPTION_MAX_CONCURRENCY,
  });
}

/** Returns undefined when `LLM_BASE_URL` is not set. */
export function configureLanguageModel(
  env: z.infer<typeof languageModelEnvSchema>,
): LanguageModel | undefined {
  if (env.LLM_BASE_URL === undefined) return undefined;
  return createLanguageModel({
    baseUrl: env.LLM_BASE_URL,
    model: env.LLM_MODEL,
    apiKey: env.LLM_API_KEY,
    timeoutMs: env.LLM_TIMEOUT_MS,
    maxConcurrency: env.LLM_MAX_CONCURRENCY,
  });
}
