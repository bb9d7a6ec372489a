import { Mutex } from 'async-mutex';

/** Runs one task at a time, now or after a delay. */
export interface Scheduler {
  /** Resolves after a run that starts after this call. Calls during a run share the next run. */
  requestRun(): Promise<void>;
  /** Replaces the scheduled run, if any. */
  scheduleRun(delayMs: number): void;
  /** Aborts the active run and waits for it. No run starts afterwards. */
  stop(): Promise<void>;
}

/** `runTask` must not reject. */
export function createScheduler(runTask: (signal: AbortSignal) => Promise<void>): Scheduler {
  const mutex = new Mutex();
  const controller = new AbortController();
  const { signal } = controller;
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestRun(): Promise<void> {
    queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = null;
      clearTimeout(timer);
      if (!signal.aborted) await runTask(signal);
    });
    return queuedRun;
  }

  return {
    requestRun,
    scheduleRun(delayMs) {
      clearTimeout(timer);
      if (!signal.aborted) timer = setTimeout(requestRun, delayMs);
    },
    stop() {
      controller.abort();
      clearTimeout(timer);
      return mutex.waitForUnlock();
    },
  };
}
