import { v4 as createUuid } from 'uuid';
import { getValue } from '@/lib/db';
import { createScheduler } from '@/lib/scheduler';
import { isPremiumActive } from '@shared/billing';
import { toLocalDate } from '@shared/date';
import type { Locale } from '@shared/profile';
import {
  deleteCapture,
  failCapture,
  getCapture,
  getCaptureContent,
  insertCapture,
  listCaptures,
} from './captureRepository';
import { getDueTime, getExpiryTime, isPendingCapture, isThrottledCapture } from './captureSchedule';
import type { Capture, CaptureContent } from './types';
import { uploadCapture, type UploadDependencies } from './uploadCapture';

/** Bounds the effect of a changed clock, and is the retry delay after a storage error. */
const MAX_IDLE_MS = 60_000;

interface ActiveAttempt {
  controller: AbortController;
  completion: Promise<void>;
}

/**
 * Turns stored scans and dictations into drafts. It runs from construction until `stop`, and every
 * outcome is written to the database, from which screens read it.
 */
export class CaptureQueue {
  private readonly scheduler = createScheduler((signal) => this.runQueue(signal));
  private readonly activeAttempts = new Map<string, ActiveAttempt>();
  private readonly sentTexts = new Map<string, string>();
  private readonly unsubscribeFromDatabase: () => void;
  private skipsBackoff = true;
  private isPremium = false;
  private isStopped = false;

  constructor(private readonly dependencies: UploadDependencies) {
    this.unsubscribeFromDatabase = dependencies.database.subscribe((topic) => {
      if (topic !== 'internal') void this.scheduler.requestRun();
    });
    void this.scheduler.requestRun();
  }

  /** Stores `content`, starts its upload ahead of older captures, and returns the capture's id. */
  readonly enqueueCapture = async (content: CaptureContent, locale: Locale): Promise<string> => {
    const now = new Date();
    const id = createUuid();
    const capture = { id, locale, referenceDate: toLocalDate(now), createdAt: now.toISOString() };
    await this.dependencies.database.write('captures', (connection) =>
      insertCapture(connection, capture, content),
    );
    this.processCapture(id).catch(console.error);
    return id;
  };

  /** Uploads a pending capture now, or joins its active upload. Rejects on a storage error. */
  readonly processCapture = async (id: string): Promise<void> => {
    if (!this.isStopped && !this.activeAttempts.has(id)) {
      const controller = new AbortController();
      const completion = this.attemptUpload(id, controller.signal).finally(() =>
        this.activeAttempts.delete(id),
      );
      this.activeAttempts.set(id, { controller, completion });
    }
    await this.activeAttempts.get(id)?.completion;
  };

  /** Retries pending captures without their backoff, except throttled ones. It never rejects. */
  readonly resumeUploads = (): Promise<void> => {
    this.skipsBackoff = true;
    return this.scheduler.requestRun();
  };

  /** Cancels the capture's upload and deletes it, in any status. */
  readonly discardCapture = async (id: string): Promise<void> => {
    this.activeAttempts.get(id)?.controller.abort();
    await this.dependencies.database.write('captures', (connection) =>
      deleteCapture(connection, id),
    );
  };

  /** Returns the redacted text of a scan that was uploaded since this queue started. */
  readonly getSentText = (id: string): string | null => this.sentTexts.get(id) ?? null;

  /** Cancels the active uploads and resolves when the queue no longer uses the database. */
  readonly stop = async (): Promise<void> => {
    this.isStopped = true;
    this.unsubscribeFromDatabase();
    const attempts = [...this.activeAttempts.values()];
    for (const { controller } of attempts) controller.abort();
    const completions = attempts.map(({ completion }) => completion);
    await Promise.allSettled([this.scheduler.stop(), ...completions]);
    this.sentTexts.clear();
  };

  private async attemptUpload(id: string, signal: AbortSignal): Promise<void> {
    const { database } = this.dependencies;
    const capture = await database.read((connection) => getCapture(connection, id));
    const content = await database.read((connection) => getCaptureContent(connection, id));
    if (!capture || !content) return;
    if (getExpiryTime(capture) <= Date.now()) {
      return database.write('captures', (connection) => failCapture(connection, id, 'expired'));
    }
    if (content.kind === 'scan') this.sentTexts.set(id, content.redactedText);
    await uploadCapture(this.dependencies, capture, content, signal);
  }

  /** Processes the due captures. Each stored outcome requests another run, which sets the timer. */
  private async runQueue(signal: AbortSignal): Promise<void> {
    try {
      const captures = await this.dependencies.database.read(listCaptures);
      this.pruneSentTexts(captures);
      const pendingCaptures = captures.filter(isPendingCapture);
      const dueCaptures = await this.selectDueCaptures(pendingCaptures);
      for (const { id } of dueCaptures) await this.processCapture(id);
      if (dueCaptures.length === 0 && pendingCaptures.length > 0) {
        const delayMs = Math.min(...pendingCaptures.map(getDueTime)) - Date.now();
        this.scheduler.scheduleRun(Math.min(delayMs, MAX_IDLE_MS));
      }
    } catch (error) {
      if (!signal.aborted) console.error('The capture queue failed to use the database.', error);
      this.scheduler.scheduleRun(MAX_IDLE_MS);
    }
  }

  private async selectDueCaptures(captures: Capture[]): Promise<Capture[]> {
    const entitlement = await this.dependencies.database.read((connection) =>
      getValue(connection, 'entitlement'),
    );
    const isPremium = isPremiumActive(entitlement, new Date());
    const isUpgraded = isPremium && !this.isPremium;
    const skipsBackoff = this.skipsBackoff || isUpgraded;
    this.isPremium = isPremium;
    this.skipsBackoff = false;
    return captures.filter(
      (capture) =>
        getDueTime(capture) <= Date.now() || (skipsBackoff && !isThrottledCapture(capture)),
    );
  }

  private pruneSentTexts(captures: Capture[]): void {
    for (const id of this.sentTexts.keys()) {
      if (!captures.some((capture) => capture.id === id)) this.sentTexts.delete(id);
    }
  }
}
