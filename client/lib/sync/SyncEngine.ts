import { ApiError, hasApiErrorCode } from '@/lib/api';
import { getValue, setValues, type ChangeTopic, type LocalDatabase } from '@/lib/db';
import { createObservable, type Observable } from '@/lib/observable';
import { createScheduler } from '@/lib/scheduler';
import { INITIAL_RETRY_STATE, getNextRetryState } from './retryPolicy';
import { runSync, type SyncApi } from './runSync';

/** Lets a burst of local changes share one run. */
const LOCAL_CHANGE_DELAY_MS = 500;

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last run failed; null again once the server answers. A timeout is `offline`. */
  failure: 'offline' | 'error' | null;
  /** The end of the last complete run. */
  lastSyncedAt: string | null;
  /** While false, an empty database does not mean an empty logbook. */
  hasCompletedFirstSync: boolean;
  /** From 0 to 1. */
  firstSyncProgress: number;
}

/** Keeps one database in sync with the server. Its public methods can be passed unbound. */
export class SyncEngine {
  private readonly scheduler = createScheduler((signal) => this.attemptSync(signal));
  private readonly unsubscribeFromDatabase: () => void;
  private retryState = INITIAL_RETRY_STATE;

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: SyncApi,
    private readonly status: Observable<SyncStatus>,
  ) {
    this.unsubscribeFromDatabase = database.subscribe((topic) => this.handleChange(topic));
  }

  readonly getStatus = (): SyncStatus => this.status.getValue();

  readonly subscribe = (listener: () => void): (() => void) => this.status.subscribe(listener);

  /** Syncs now, skipping any backoff. It never rejects: a failure is in the status. */
  readonly requestSync = (): Promise<void> => this.scheduler.requestRun();

  /** Cancels the active run and resolves when the engine no longer uses the database. */
  readonly stop = (): Promise<void> => {
    this.unsubscribeFromDatabase();
    return this.scheduler.stop();
  };

  private handleChange(topic: ChangeTopic): void {
    if (topic !== 'local' || this.retryState.hasRetryAfter) return;
    this.scheduler.scheduleRun(LOCAL_CHANGE_DELAY_MS);
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status.setValue({ ...this.getStatus(), ...changes });
  }

  /** A stored reply restarts the backoff, so that a long transfer on a flaky link keeps moving. */
  private reportProgress(fraction: number): void {
    this.retryState = { ...this.retryState, failureCount: 0 };
    const firstSyncProgress = Math.max(this.getStatus().firstSyncProgress, fraction);
    this.updateStatus({ failure: null, firstSyncProgress });
  }

  private handleFailure(error: unknown): void {
    if (!(error instanceof ApiError)) console.error('A sync run failed on the device.', error);
    this.retryState = getNextRetryState(this.retryState, error);
    this.scheduler.scheduleRun(this.retryState.delayMs);
    const failure = hasApiErrorCode(error, 'offline', 'timeout') ? 'offline' : 'error';
    this.updateStatus({ isRunning: false, failure });
  }

  private async attemptSync(signal: AbortSignal): Promise<void> {
    this.retryState = { ...this.retryState, hasRetryAfter: false };
    this.updateStatus({ isRunning: true });
    try {
      await runSync(this.database, this.api, {
        signal,
        maxByteCount: this.retryState.maxByteCount,
        onProgress: (fraction) => this.reportProgress(fraction),
      });
      const lastSyncedAt = new Date().toISOString();
      await this.database.write('internal', (connection) =>
        setValues(connection, { lastSyncedAt }),
      );
      this.retryState = INITIAL_RETRY_STATE;
      this.updateStatus({ isRunning: false, lastSyncedAt, hasCompletedFirstSync: true });
    } catch (error) {
      if (signal.aborted) this.updateStatus({ isRunning: false });
      else this.handleFailure(error);
    }
  }
}

/** Returns an engine that syncs after each `local` change of `database`, and on request. */
export async function createSyncEngine(database: LocalDatabase, api: SyncApi): Promise<SyncEngine> {
  const lastSyncedAt = await database.read((connection) => getValue(connection, 'lastSyncedAt'));
  const hasCompletedFirstSync = lastSyncedAt !== null;
  const status = createObservable<SyncStatus>({
    lastSyncedAt,
    isRunning: false,
    failure: null,
    hasCompletedFirstSync,
    firstSyncProgress: hasCompletedFirstSync ? 1 : 0,
  });
  return new SyncEngine(database, api, status);
}
