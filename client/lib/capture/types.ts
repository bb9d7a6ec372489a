import type { ApiErrorCode } from '@/lib/api';
import type { AudioMimeType } from '@shared/api';
import type { LocalDate } from '@shared/date';
import type { CaptureKind, StructuredDraft } from '@shared/draft';
import type { Locale } from '@shared/profile';

/** What is uploaded. It is stored only while its capture is `queued` or `over_quota`. */
export type CaptureContent =
  | { kind: 'scan'; redactedText: string }
  | { kind: 'voice'; audio: Uint8Array; mimeType: AudioMimeType };

/**
 * - `queued`: waits for an upload.
 * - `over_quota`: waits for Premium or a new month.
 * - `ready`: has a draft, which waits for review and does not expire.
 * - `failed`: was refused or has expired, and remains as a notice until it is dismissed.
 */
type CaptureStatus = 'queued' | 'over_quota' | 'ready' | 'failed';

export type CaptureFailureCode = ApiErrorCode | 'expired';

export interface Capture {
  id: string;
  kind: CaptureKind;
  status: CaptureStatus;
  locale: Locale;
  /** The device's calendar day at `createdAt`, against which relative dates resolve. */
  referenceDate: LocalDate;
  createdAt: string;
  /** The number of failed uploads. */
  attemptCount: number;
  /** Null when no retry is scheduled. */
  nextAttemptAt: string | null;
  failureCode: CaptureFailureCode | null;
  draft: StructuredDraft | null;
}

export interface CaptureDraft extends Capture {
  draft: StructuredDraft;
}
