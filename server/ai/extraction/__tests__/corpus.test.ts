import { expect, it } from 'vitest';
import { evaluateCase } from '../../../../bench/eval/evaluateCase';
import { calculateAccuracy, calculateErrorRate } from '../../../../bench/eval/scoring';
import { listCorpusFiles, readTestCases } from '../../../../bench/eval/testCases';

const testCases = listCorpusFiles().flatMap(readTestCases);

it.each([
  ['scan', 0.97],
  ['voice', 0.95],
])(
  'extracts the %s corpus with an accuracy of at least %d',
  { timeout: 600_000 },
  async (kind, minAccuracy) => {
    const results = await Promise.all(
      testCases
        .filter((testCase) => testCase.kind === kind)
        .map((testCase) => evaluateCase(testCase)),
    );
    const fields = results.flatMap((result) => result.fields);
    expect(calculateAccuracy(fields)).toBeGreaterThanOrEqual(minAccuracy);
    expect(calculateErrorRate(fields)).toBeLessThanOrEqual(0.01);
    expect(results.flatMap((result) => result.identifiersInDraft)).toEqual([]);
  },
);
