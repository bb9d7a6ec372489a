import { z } from 'zod';
import { localeSchema } from '@shared/profile';
import { localDateSchema } from '@shared/validation';

export const MAX_SCAN_TEXT_LENGTH = 100_000;
export const MAX_SCAN_PAGE_COUNT = 5;
export const MAX_RECORDING_SECONDS = 180;
/** Above the recorder's cap, because encoders pad the last frames. */
export const MAX_AUDIO_SECONDS = 185;
export const MAX_AUDIO_BYTES = 8 * 1024 * 1024;

export const AUDIO_MIME_TYPES = ['audio/mp4', 'audio/webm', 'audio/wav'] as const;
export type AudioMimeType = (typeof AUDIO_MIME_TYPES)[number];

/** The query of `POST /ai/voice`, and part of the body of `POST /ai/scan`. */
export const captureContextSchema = z.object({
  locale: localeSchema.optional(),
  /** The capture day, against which relative dates resolve. */
  referenceDate: localDateSchema.optional(),
});
export type CaptureContext = z.infer<typeof captureContextSchema>;

export const scanRequestSchema = captureContextSchema.extend({
  text: z.string().min(1).max(MAX_SCAN_TEXT_LENGTH),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;
