import fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SLICE_DURATION_MS } from '@/lib/mapInSlices';
import { waitForDelay } from '@/lib/waitForDelay';
import { createWorkbook } from '@dev/testing/workbook';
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

const FILE_WRITERS = {
  CSV: () => Buffer.from(Papa.unparse(ROWS, { delimiter: ';' })),
  XLSX: () => createWorkbook({ Logbook: ROWS }),
};

it('keeps every cell of a CSV file, wherever a slice ends', async () => {
  const { tables } = await readImportFile(FILE_WRITERS.CSV());
  expect(tables[0].sheets[0].rows).toEqual(
    ROWS.map((cells, index) => ({ rowNumber: index + 1, cells })),
  );
});

it.each([
  ['CSV', 2],
  ['CSV', 50],
  ['XLSX', 1],
  ['XLSX', 4],
])('stops reading %s when it is cancelled after %d slices', async (format, sliceCount) => {
  function assertActive() {
    if (vi.mocked(waitForDelay).mock.calls.length >= sliceCount) throw new Error('Cancelled.');
  }
  await expect(readImportFile(await FILE_WRITERS[format](), assertActive)).rejects.toMatchObject({
    cause: { message: 'Cancelled.' },
  });
  expect(waitForDelay).toHaveBeenCalledTimes(sliceCount);
});
