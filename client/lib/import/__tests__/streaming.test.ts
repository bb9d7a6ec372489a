import fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { SLICE_DURATION_MS } from '@/lib/mapInSlices';
import { waitForDelay } from '@/lib/waitForDelay';
import { readImportFile } from '..';

vi.mock('@/lib/waitForDelay', () => ({ waitForDelay: vi.fn() }));

const cellArbitrary = fc
  .string({ unit: fc.constantFrom(...'až€😀 ;"\n<&'), maxLength: 40 })
  .map((text) => `a${text}z`);
const ROWS = [
  ['Date', 'Procedure'],
  ...fc.sample(fc.tuple(cellArbitrary, cellArbitrary), { seed: 20260630, numRuns: 3000 }),
];

beforeEach(() => {
  // Every row or chunk then ends a slice.
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (now += SLICE_DURATION_MS));
  vi.mocked(waitForDelay).mockClear();
});
afterEach(() => vi.restoreAllMocks());

describe('CSV', () => {
  const createFile = () => Buffer.from(Papa.unparse(ROWS, { delimiter: ';' }));

  it('keeps every cell, wherever a slice ends', async () => {
    const { tables } = await readImportFile(createFile());
    expect(tables[0].sheets[0].rows).toEqual(
      ROWS.map((cells, index) => ({ rowNumber: index + 1, cells })),
    );
  });

  it.each([2, 50])('stops when it is cancelled after %d slices', async (sliceCount) => {
    function assertActive() {
      if (vi.mocked(waitForDelay).mock.calls.length >= sliceCount) throw new Error('Cancelled.');
    }
    await expect(readImportFile(createFile(), assertActive)).rejects.toMatchObject({
      cause: { message: 'Cancelled.' },
    });
    expect(waitForDelay).toHaveBeenCalledTimes(sliceCount);
  });
});
