import { ApiError, calculateRetryDelayMs, type ApiClient, type ApiErrorCode } from '@/lib/api';
import { getCurrentUsage, setValues, type LocalDatabase } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { USAGE_KEY_BY_KIND } from '@shared/billing';
import type { CaptureKind, StructuredDraft } from '@shared/draft';
import { completeCapture, deferCapture, failCapture } from './captureRepository';
import type { Capture, CaptureContent } from './types';

/** The same content would be refused again. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  'invalid_request',
  'payload_too_large',
  'unsupported_audio',
  'no_procedure_found',
];

export interface UploadDependencies {
  database: LocalDatabase;
  api: Pick<ApiClient, 'structureScan' | 'structureVoice'>;
}

function requestDraft(
  api: UploadDependencies['api'],
  { locale, referenceDate }: Capture,
  content: CaptureContent,
  signal: AbortSignal,
): Promise<StructuredDraft> {
  if (content.kind === 'scan') {
    return api.structureScan({ text: content.redactedText, locale, referenceDate }, signal);
  }
  const { audio, mimeType } = content;
  return api.structureVoice({ audio, mimeType, locale, referenceDate }, signal);
}

/** Keeps the limit current until the next sync brings the server's count. */
async function incrementUsage(connection: SqlConnection, kind: CaptureKind): Promise<void> {
  const usage = await getCurrentUsage(connection);
  const key = USAGE_KEY_BY_KIND[kind];
  await setValues(connection, { usage: { ...usage, [key]: usage[key] + 1 } });
}

function storeFailure(connection: SqlConnection, capture: Capture, error: ApiError): Promise<void> {
  const { id, attemptCount } = capture;
  const failureCode = error.code;
  if (PERMANENT_ERROR_CODES.includes(failureCode)) return failCapture(connection, id, failureCode);
  if (failureCode === 'quota_exceeded') {
    return deferCapture(connection, id, { status: 'over_quota', failureCode, nextAttemptAt: null });
  }
  const retryTime = Date.now() + calculateRetryDelayMs(attemptCount, error);
  const nextAttemptAt = new Date(retryTime).toISOString();
  return deferCapture(connection, id, { status: 'queued', failureCode, nextAttemptAt });
}

/** Uploads `content` once and stores the outcome. An aborted upload changes nothing. */
export async function uploadCapture(
  { database, api }: UploadDependencies,
  capture: Capture,
  content: CaptureContent,
  signal: AbortSignal,
): Promise<void> {
  try {
    const draft = await requestDraft(api, capture, content, signal);
    await database.write('local', async (connection) => {
      await completeCapture(connection, capture.id, draft);
      await incrementUsage(connection, capture.kind);
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (signal.aborted) return;
    await database.write('captures', (connection) => storeFailure(connection, capture, error));
  }
}
