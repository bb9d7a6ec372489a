import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MAX_UNTHROTTLED_TEXT_LENGTH, throttleExtraction } from '../throttleExtraction';

const SHORT_TEXT = 'a'.repeat(MAX_UNTHROTTLED_TEXT_LENGTH);
const LONG_TEXT = `${SHORT_TEXT}a`;
const TASK_DURATION_MS = 1000;
const { signal } = new AbortController();

// Each test starts in the pause after a long text.
beforeEach(async () => {
  vi.useFakeTimers();
  await throttleExtraction(LONG_TEXT, signal, () => void vi.advanceTimersByTime(TASK_DURATION_MS));
});
afterEach(async () => {
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

it('delays a long text by the duration of the previous one', async () => {
  const task = vi.fn();
  void throttleExtraction(LONG_TEXT, signal, task);

  await vi.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);
  expect(task).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledOnce();
});

it('does not delay a short text', async () => {
  expect(await throttleExtraction(SHORT_TEXT, signal, () => 'result')).toBe('result');
});

it('skips a request that aborts in the queue, and runs the next one', async () => {
  const controller = new AbortController();
  const results = Promise.allSettled([
    throttleExtraction(LONG_TEXT, controller.signal, () => 'aborted'),
    throttleExtraction(LONG_TEXT, signal, () => 'next'),
  ]);
  controller.abort();
  await vi.runAllTimersAsync();

  expect(await results).toMatchObject([
    { reason: { code: 'service_unavailable', retryAfterSeconds: expect.any(Number) } },
    { value: 'next' },
  ]);
});
