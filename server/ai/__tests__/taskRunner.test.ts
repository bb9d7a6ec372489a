import { expect, it } from 'vitest';
import { sourceTaskRunner } from '@dev/server/ai/sourceTaskRunner';
import executeTask from '../extractionTasks';
import { MAX_INLINE_TEXT_LENGTH } from '../taskRunner';
import { createReport } from './aiClient';

const SHORT_INPUT = {
  text: createReport(),
  kind: 'scan',
  locale: 'sk',
  referenceDate: '2026-11-10',
};
const LONG_INPUT = {
  ...SHORT_INPUT,
  text: `${SHORT_INPUT.text}\n\n`.padEnd(MAX_INLINE_TEXT_LENGTH + 1, 'Bez komplikácií. '),
};

function extractDraft(input, signal = new AbortController().signal) {
  return sourceTaskRunner.runTask('redactAndExtractDraft', input, signal);
}

it('gives the same result on the worker thread as inline', async () => {
  const result = await extractDraft(LONG_INPUT);

  expect(result).toEqual(executeTask({ name: 'redactAndExtractDraft', input: LONG_INPUT }));
  expect(result.builtInDraft).toHaveProperty('procedure');
});

it('finishes a short text before a long one that was sent earlier', async () => {
  const results = [extractDraft(LONG_INPUT), extractDraft(SHORT_INPUT)];

  expect(await Promise.race(results)).toBe(await results[1]);
  await results[0];
});

it('skips a request that aborts in the queue, and runs the next one', async () => {
  const controller = new AbortController();
  const results = Promise.allSettled([
    extractDraft(LONG_INPUT),
    extractDraft(LONG_INPUT, controller.signal),
    extractDraft(LONG_INPUT),
  ]);
  controller.abort();

  const reason = { code: 'service_unavailable', retryAfterSeconds: expect.any(Number) };
  expect(await results).toMatchObject([
    { status: 'fulfilled' },
    { reason },
    { status: 'fulfilled' },
  ]);
});
