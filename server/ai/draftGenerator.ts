import type { LocalDate } from '@shared/date';
import type { StructuredDraft } from '@shared/draft';
import type { Locale } from '@shared/profile';
import type { Audio } from './audio';
import { structureText, type StructuringOptions } from './structureText';
import type { Transcriber } from './transcription/transcriber';

export type Capture = { kind: 'scan'; text: string } | { kind: 'voice'; audio: Audio };

interface DraftRequest {
  accountId: string;
  capture: Capture;
  locale: Locale;
  referenceDate: LocalDate;
  /** Aborts when the client disconnects or is about to time out. */
  signal: AbortSignal;
}

export interface DraftGenerator {
  /** The draft may be unsuccessful. Throws `ModelError` when a retry could give one. */
  generateDraft(request: DraftRequest): Promise<StructuredDraft>;
}

interface DraftGeneratorOptions extends StructuringOptions {
  transcriber: Transcriber;
}

export function createDraftGenerator(options: DraftGeneratorOptions): DraftGenerator {
  return {
    async generateDraft({ capture, locale, referenceDate, signal }) {
      const text =
        capture.kind === 'scan'
          ? capture.text
          : await options.transcriber.transcribeAudio(capture.audio, locale, signal);
      const input = { text, kind: capture.kind, locale, referenceDate };
      return structureText(input, options, signal);
    },
  };
}
