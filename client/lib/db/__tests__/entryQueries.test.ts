import { describe, expect } from 'vitest';
import {
  countDuplicateEntries,
  countEntries,
  getLogbookMetrics,
  listEntries,
  listFrequentTerms,
  listRecentProcedures,
  storeLocalRecords,
  visitEntryPages,
} from '..';
import { TODAY, addEntry, addMilestone, buildTestEntry, test } from './fixtures';

async function addEntries(connection, overridesList) {
  await storeLocalRecords(connection, { entries: overridesList.map(buildTestEntry) });
}

async function findProcedures(connection, filter) {
  const { items } = await listEntries(connection, filter);
  expect((await countEntries(connection, filter)).entryCount).toBe(items.length);
  return items.map(({ entry }) => entry.procedure).sort();
}

describe('search', () => {
  test.for([
    'zaludka',
    'ŽALÚDKA',
    'z\u030calu\u0301dka',
    '  zalud   resek ',
    'novak zaludka',
    'krvacanie',
  ])('regression (Search): %s finds "žalúdka"', async (searchText, { connection }) => {
    await addEntries(connection, [
      { procedure: 'Resekcia žalúdka', supervisorName: 'Novák', notes: 'Krvácanie' },
      { procedure: 'Resekcia čreva', supervisorName: 'Novák' },
    ]);
    expect(await findProcedures(connection, { searchText })).toEqual(['Resekcia žalúdka']);
  });

  test.for([
    ['%', ['Burn 20%']],
    ['_', ['Flap_2']],
    ["'", []],
    ['null', []],
  ])('treats %s as text', async ([searchText, expected], { connection }) => {
    await addEntries(connection, [{ procedure: 'Burn 20%' }, { procedure: 'Flap_2' }]);
    expect(await findProcedures(connection, { searchText })).toEqual(expected);
  });

  test('requires every word of a long pasted text', async ({ connection }) => {
    await addEntry(connection);
    const searchText = 'append '.repeat(2000);
    expect(await findProcedures(connection, { searchText })).toEqual(['Appendectomy']);
    expect(await findProcedures(connection, { searchText: `${searchText} hernia` })).toEqual([]);
  });
});

describe('listEntries', () => {
  test('combines role, milestone and date filters', async ({ connection }) => {
    const { milestone } = await addMilestone(connection, { keywords: ['a', 'b'] });
    const milestoneId = milestone.id;
    await addEntries(connection, [
      { procedure: 'A', date: '2026-01-31', role: 'operator' },
      { procedure: 'B', date: '2026-02-01' },
      { procedure: 'C', date: '2026-02-28', milestoneIds: [milestoneId] },
      { procedure: 'D', date: '2026-03-01', role: 'observer' },
    ]);
    expect(await findProcedures(connection, { roles: ['operator', 'observer'] })).toEqual([
      'A',
      'D',
    ]);
    expect(
      await findProcedures(connection, { startDate: '2026-02-01', endDate: '2026-02-28' }),
    ).toEqual(['B', 'C']);
    expect(
      await findProcedures(connection, { milestoneId, roles: ['assist'], endDate: '2026-02-27' }),
    ).toEqual(['B']);
    expect(await findProcedures(connection, { unmatchedMilestoneId: milestoneId })).toEqual(['D']);
    expect(
      await findProcedures(connection, { searchText: ' ', roles: [], milestoneId: null }),
    ).toHaveLength(4);
    const { items } = await listEntries(connection, { milestoneId });
    expect(items.map(({ isManualTag }) => isManualTag)).toEqual([true, false, false]);
    expect((await countEntries(connection, { milestoneId })).countsByMonth).toEqual({
      '2026-01': 1,
      '2026-02': 2,
    });
  });

  test('pages newest first, unaffected by an entry added between pages', async ({ connection }) => {
    await addEntry(connection, { procedure: 'Second' }, new Date(`${TODAY}T08:00`));
    await addEntry(connection, { procedure: 'First' }, new Date(`${TODAY}T09:00`));
    await addEntry(connection, { procedure: 'Third', date: '2026-03-01' });
    const firstPage = await listEntries(connection, {}, { pageSize: 1 });
    await addEntry(connection);
    const lastPage = await listEntries(
      connection,
      {},
      { pageSize: 2, cursor: firstPage.nextCursor },
    );
    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map(({ entry }) => entry.procedure)).toEqual(['First', 'Second', 'Third']);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('visits each of many entries with equal dates and times once', async ({ connection }) => {
    await addEntries(connection, [...Array(1000).fill({}), { date: '2020-01-01' }]);
    const entries = [];
    await visitEntryPages(connection, {}, (items) =>
      entries.push(...items.map(({ entry }) => entry)),
    );
    expect(entries).toHaveLength(1001);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(1001);
    expect(entries[0].date).toBe('2020-01-01');
  });
});

test('counts the week from Monday, the month and the operator share', async ({ connection }) => {
  expect(Object.values(await getLogbookMetrics(connection, TODAY))).toEqual([0, 0, 0, 0, 0]);
  await addEntries(connection, [
    { date: '2026-02-28' },
    { date: '2026-03-15' },
    { date: '2026-03-16', role: 'operator' },
  ]);
  expect(await getLogbookMetrics(connection, TODAY)).toEqual({
    entryCount: 3,
    weekEntryCount: 1,
    monthEntryCount: 2,
    operatorPercentage: 33,
    currentStreak: 1,
  });
});

test('finds other entries with the same date and procedure', async ({ connection }) => {
  const { entry } = await addEntry(connection, { procedure: 'Sutúra rany' });
  const candidate = { id: 'new', date: TODAY, procedure: ' sutura  RANY' };
  expect(await countDuplicateEntries(connection, candidate)).toBe(1);
  expect(await countDuplicateEntries(connection, { ...candidate, date: '2026-03-17' })).toBe(0);
  expect(await countDuplicateEntries(connection, entry)).toBe(0);
});

test('suggests values by frequency, in their latest spelling', async ({ connection }) => {
  const names = ['MUDr. Novak', 'Nováčková', 'MUDr. Novák', 'Dvořák'];
  await addEntries(
    connection,
    names.map((supervisorName) => ({ supervisorName })),
  );
  expect(await listFrequentTerms(connection, 'supervisorName', 'NOVA', 5)).toEqual([
    { text: 'MUDr. Novák', entryCount: 2 },
    { text: 'Nováčková', entryCount: 1 },
  ]);
  expect(await listFrequentTerms(connection, 'operatorName', '', 5)).toEqual([]);
});

test('offers the most used procedure and role pairs of recent entries', async ({ connection }) => {
  await addEntries(connection, [
    ...Array(80).fill({ procedure: 'Earlier rotation', date: '2020-01-01' }),
    ...Array(40).fill({ role: 'assist' }),
    ...Array(60).fill({ role: 'operator' }),
  ]);
  expect(await listRecentProcedures(connection, 5)).toEqual([
    { procedure: 'Appendectomy', role: 'operator' },
    { procedure: 'Appendectomy', role: 'assist' },
  ]);
});
