import { expect } from 'vitest';
import { getProgressOverview, listMonthsOfYear } from '..';
import { TODAY, addEntry, test } from './fixtures';

test('reads a long career by year, and the months of one year on request', async ({
  connection,
}) => {
  for (const date of ['1997-12-31', '1998-01-01', '1998-12-31', '1998-12-31', TODAY]) {
    await addEntry(connection, { date });
  }
  const { months, years, totals } = await getProgressOverview(connection, TODAY);
  expect(months).toHaveLength(12);
  expect(years.slice(0, 3).map(({ entryCount }) => entryCount)).toEqual([1, 3, 0]);
  expect(totals.entryCount).toBe(5);

  const monthsOfYear = await listMonthsOfYear(connection, '1998');
  expect(monthsOfYear.map(({ entryCount }) => entryCount)).toEqual([1, ...Array(10).fill(0), 2]);
});
