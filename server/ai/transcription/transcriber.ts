import { toFile } from 'openai';
import { z } from 'zod';
import type { AudioMimeType } from '@shared/api';
import type { Locale } from '@shared/profile';
import type { Audio } from '../audio';
import { createModelClient, type ModelServerConfig } from '../modelClient';
import { removeHallucinations } from './hallucinations';
import { VOCABULARY_PROMPTS } from './vocabularyPrompts';

export interface Transcriber {
  /** Returns the spoken text, which is empty for silence. Throws `ModelError`. */
  transcribeAudio(audio: Audio, locale: Locale, signal: AbortSignal): Promise<string>;
}

/** Some servers choose the decoder by the file extension. */
const FILE_NAMES: Record<AudioMimeType, string> = {
  'audio/mp4': 'audio.m4a',
  'audio/webm': 'audio.webm',
  'audio/wav': 'audio.wav',
};

// whisper.cpp reports undecodable audio as HTTP 200 with `{ error }`. That is a `ModelError` like
// any other: the container was already validated, so the likely cause is the server's
// configuration, and the app must keep the recording for a retry.
const transcriptionSchema = z.object({ text: z.string() });

/** Returns a `Transcriber` for a server that implements `POST /audio/transcriptions`. */
export function createTranscriber(config: ModelServerConfig): Transcriber {
  const modelClient = createModelClient('transcription', config);
  return {
    transcribeAudio: ({ bytes, mimeType }, locale, signal) =>
      modelClient.sendRequest(async (client, options) => {
        const prompt = VOCABULARY_PROMPTS[locale];
        const file = await toFile(bytes, FILE_NAMES[mimeType], { type: mimeType });
        const reply = await client.audio.transcriptions.create(
          { file, model: config.model, language: locale, prompt, response_format: 'json' },
          options,
        );
        return removeHallucinations(transcriptionSchema.parse(reply).text, prompt);
      }, signal),
  };
}
