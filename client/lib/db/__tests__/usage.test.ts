import { expect } from 'vitest';
import { getCurrentUsage, setValues } from '..';
import { test } from './fixtures';

test('resets the cached usage at the start of a UTC month', async ({ connection }) => {
  const usage = { month: '2026-03', scans: 10, voice: 2 };
  await setValues(connection, { usage });
  expect(await getCurrentUsage(connection, new Date('2026-03-31T23:59Z'))).toEqual(usage);
  expect(await getCurrentUsage(connection, new Date('2026-04-01T00:00Z'))).toEqual({
    month: '2026-04',
    scans: 0,
    voice: 0,
  });
});
