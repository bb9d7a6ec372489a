import { Mutex } from 'async-mutex';
import { ModelError } from './modelClient';

/** About one dense page. */
export const MAX_UNTHROTTLED_TEXT_LENGTH = 5000;

// One per process, like the event loop that it protects.
const mutex = new Mutex();

/**
 * Runs `task`, which blocks the event loop in proportion to the length of `text`. Long texts run
 * one at a time, each followed by a pause of its own duration, so they get at most half of the
 * event loop. Throws `ModelError` when `signal` aborts before `task` starts.
 */
export async function throttleExtraction<Result>(
  text: string,
  signal: AbortSignal,
  task: () => Result,
): Promise<Result> {
  if (text.length <= MAX_UNTHROTTLED_TEXT_LENGTH) return task();
  const releaseMutex = await mutex.acquire();
  const startTime = performance.now();
  try {
    if (signal.aborted) throw new ModelError('The request timed out in the extraction queue.');
    return task();
  } finally {
    setTimeout(releaseMutex, performance.now() - startTime);
  }
}
