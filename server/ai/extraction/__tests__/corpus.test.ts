import { describe, expect, it } from 'vitest';
import { evaluateCase } from '../../../../bench/eval/evaluateCase';
import { calculateAccuracy, calculateErrorRate } from '../../../../bench/eval/scoring';
import { listCorpusFiles, readTestCases } from '../../../../bench/eval/testCases';

const testCases = listCorpusFiles().flatMap(readTestCases);

describe.each([
  ['scan', 0.97],
  ['voice', 0.95],
])('the %s corpus', (kind, minAccuracy) => {
  it.each(['sk', 'cs', 'en'])('meets its thresholds with the app in %s', async (locale) => {
    const results = await Promise.all(
      testCases
        .filter((testCase) => testCase.kind === kind)
        .map((testCase) => evaluateCase({ ...testCase, locale })),
    );
    const fields = results.flatMap((result) => result.fields);
    expect(calculateAccuracy(fields)).toBeGreaterThanOrEqual(minAccuracy);
    expect(calculateErrorRate(fields)).toBeLessThanOrEqual(0.01);
    expect(results.flatMap((result) => result.identifiersInDraft)).toEqual([]);
  });
});
