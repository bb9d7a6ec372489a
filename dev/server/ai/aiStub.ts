import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createDraftGenerator, type DraftGenerator } from '@server/ai/draftGenerator';
import {
  configureLanguageModel,
  configureTranscriber,
  languageModelEnvSchema,
  transcriptionEnvSchema,
} from '@server/ai/env';
import { ModelError } from '@server/ai/modelClient';
import type { Transcriber } from '@server/ai/transcription/transcriber';
import { parseEnv } from '@server/env';
import { FIXED_DRAFTS, SAMPLE_TRANSCRIPTS } from './samples';
import { sourceTaskRunner } from './sourceTaskRunner';

/** Above the app's timeout for a scan, and below the one for a dictation. */
const DEFAULT_DELAY_MS = 20_000;

export const aiSettingsSchema = z.object({
  mode: z.enum(['normal', 'fixed', 'slow', 'unavailable']).optional(),
  /** How long the `slow` call waits. */
  delayMs: z.int().min(0).max(600_000).default(DEFAULT_DELAY_MS),
  /** Null restores the sample transcripts, or the speech server. */
  transcript: z.string().nullable().optional(),
});
type AiSettings = z.infer<typeof aiSettingsSchema>;

interface AccountSettings {
  isFixed?: boolean;
  transcript?: string;
  nextCall?: { mode: 'slow' | 'unavailable'; delayMs: number };
}

export interface AiStub extends DraftGenerator {
  /** Whether recordings are replaced by a sample transcript, for lack of a speech server. */
  isTranscriptSample: boolean;
  updateSettings(accountId: string, settings: AiSettings): void;
}

function createStubTranscriber(transcript?: string): Transcriber {
  return { transcribeAudio: async (_audio, locale) => transcript ?? SAMPLE_TRANSCRIPTS[locale] };
}

/** Wraps the real pipeline, which uses the model servers that `env` names, with per-account faults. */
export function createAiStub(env: Record<string, string | undefined>, logger: Logger): AiStub {
  const isTranscriptSample = !env.TRANSCRIPTION_BASE_URL;
  const defaultTranscriber = isTranscriptSample
    ? createStubTranscriber()
    : configureTranscriber(parseEnv(transcriptionEnvSchema, env));
  const languageModel = configureLanguageModel(parseEnv(languageModelEnvSchema, env));
  const settingsByAccountId = new Map<string, AccountSettings>();

  return {
    isTranscriptSample,

    updateSettings(accountId, { mode, delayMs, transcript }) {
      const settings = { ...settingsByAccountId.get(accountId) };
      if (mode === 'slow' || mode === 'unavailable') {
        settings.nextCall = { mode, delayMs };
      } else if (mode !== undefined) {
        settings.isFixed = mode === 'fixed';
        settings.nextCall = undefined;
      }
      if (transcript !== undefined) settings.transcript = transcript ?? undefined;
      settingsByAccountId.set(accountId, settings);
    },

    async generateDraft(request) {
      const { nextCall, isFixed, transcript } = settingsByAccountId.get(request.accountId) ?? {};
      if (nextCall) {
        settingsByAccountId.set(request.accountId, { isFixed, transcript });
        if (nextCall.mode === 'unavailable') throw new ModelError('The AI stub is unavailable.');
        await setTimeout(nextCall.delayMs, undefined, { ref: false });
      }
      if (isFixed) return FIXED_DRAFTS[request.capture.kind];
      const transcriber =
        transcript === undefined ? defaultTranscriber : createStubTranscriber(transcript);
      const options = { transcriber, taskRunner: sourceTaskRunner, languageModel, logger };
      return createDraftGenerator(options).generateDraft(request);
    },
  };
}
