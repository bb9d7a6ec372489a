import { querySingleRow } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { CaptureKind, StructuredDraft } from '@shared/draft';
import { getExpiryTime, isPendingCapture } from './captureSchedule';
import type { Capture, CaptureContent, CaptureDraft, CaptureFailureCode } from './types';

type CaptureRow = Omit<Capture, 'draft'> & { draft: string | null };

const SELECT_CAPTURES = `
  SELECT id, kind, status, locale, reference_date AS referenceDate, created_at AS createdAt,
    attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt, failure_code AS failureCode,
    draft
  FROM captures`;

const ERASE_CONTENT =
  'redacted_text = NULL, audio = NULL, audio_mime_type = NULL, next_attempt_at = NULL';

function parseRow(row: CaptureRow): Capture {
  return { ...row, draft: row.draft === null ? null : JSON.parse(row.draft) };
}

/** Returns all captures, oldest first. */
export async function listCaptures(connection: SqlConnection): Promise<Capture[]> {
  const rows = await connection.queryRows<CaptureRow>(`${SELECT_CAPTURES} ORDER BY rowid`);
  return rows.map(parseRow);
}

export async function getCapture(connection: SqlConnection, id: string): Promise<Capture | null> {
  const [row] = await connection.queryRows<CaptureRow>(`${SELECT_CAPTURES} WHERE id = ?`, [id]);
  return row ? parseRow(row) : null;
}

/** Returns null unless the capture exists and has a draft. */
export async function getCaptureDraft(
  connection: SqlConnection,
  id: string,
): Promise<CaptureDraft | null> {
  const capture = await getCapture(connection, id);
  return capture?.draft ? { ...capture, draft: capture.draft } : null;
}

export async function getCaptureContent(
  connection: SqlConnection,
  id: string,
): Promise<CaptureContent | null> {
  const [content] = await connection.queryRows<CaptureContent>(
    `SELECT kind, redacted_text AS redactedText, audio, audio_mime_type AS mimeType
     FROM captures WHERE id = ? AND status IN ('queued', 'over_quota')`,
    [id],
  );
  return content ?? null;
}

/** Counts the captures that are not yet part of the server's usage. */
export function countQueuedCaptures(
  connection: SqlConnection,
): Promise<Record<CaptureKind, number>> {
  return querySingleRow(
    connection,
    `SELECT count(*) FILTER (WHERE kind = 'scan') AS scan,
       count(*) FILTER (WHERE kind = 'voice') AS voice
     FROM captures WHERE status IN ('queued', 'over_quota')`,
  );
}

export async function insertCapture(
  connection: SqlConnection,
  capture: Pick<Capture, 'id' | 'locale' | 'referenceDate' | 'createdAt'>,
  content: CaptureContent,
): Promise<void> {
  const { id, locale, referenceDate, createdAt } = capture;
  const contentValues =
    content.kind === 'scan'
      ? [content.redactedText, null, null]
      : [null, content.mimeType, content.audio];
  await connection.runStatement(
    `INSERT INTO captures (id, kind, status, locale, reference_date, created_at, next_attempt_at,
       redacted_text, audio_mime_type, audio)
     VALUES (?, ?, 'queued', ?, ?, ?, ?, ?, ?, ?)`,
    [id, content.kind, locale, referenceDate, createdAt, createdAt, ...contentValues],
  );
}

/** Replaces the capture's content with `draft`. */
export async function completeCapture(
  connection: SqlConnection,
  id: string,
  draft: StructuredDraft,
): Promise<void> {
  await connection.runStatement(
    `UPDATE captures SET status = 'ready', draft = ?, failure_code = NULL, ${ERASE_CONTENT}
     WHERE id = ?`,
    [JSON.stringify(draft), id],
  );
}

/** Replaces the capture's content with a notice. */
export async function failCapture(
  connection: SqlConnection,
  id: string,
  failureCode: CaptureFailureCode,
): Promise<void> {
  await connection.runStatement(
    `UPDATE captures SET status = 'failed', failure_code = ?, ${ERASE_CONTENT} WHERE id = ?`,
    [failureCode, id],
  );
}

/** Enforces the expiry while no queue runs. */
export async function failExpiredCaptures(connection: SqlConnection): Promise<void> {
  for (const capture of (await listCaptures(connection)).filter(isPendingCapture)) {
    if (getExpiryTime(capture) <= Date.now()) await failCapture(connection, capture.id, 'expired');
  }
}

/** Records a failed upload and keeps the content. */
export async function deferCapture(
  connection: SqlConnection,
  id: string,
  changes: Pick<Capture, 'status' | 'failureCode' | 'nextAttemptAt'>,
): Promise<void> {
  await connection.runStatement(
    `UPDATE captures
     SET status = ?, failure_code = ?, next_attempt_at = ?, attempt_count = attempt_count + 1
     WHERE id = ?`,
    [changes.status, changes.failureCode, changes.nextAttemptAt, id],
  );
}

/** Returns false when there is no such capture. */
export async function deleteCapture(connection: SqlConnection, id: string): Promise<boolean> {
  const { changeCount } = await connection.runStatement('DELETE FROM captures WHERE id = ?', [id]);
  return changeCount > 0;
}
