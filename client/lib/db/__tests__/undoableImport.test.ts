import { expect, vi } from 'vitest';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import {
  awardBadges,
  countEntries,
  deleteEntry,
  finishImport,
  getEntryDetail,
  getProgress,
  importRecords,
  listBadges,
  listMilestones,
  undoImport,
} from '..';
import {
  NOW,
  TODAY,
  addEntry,
  addMilestone,
  buildTestEntry,
  createDatabasePath,
  createMilestoneFields,
  listBadgeCodes,
  test,
} from './fixtures';

function buildImportedEntries(length) {
  return Array.from({ length }, () => buildTestEntry({ source: 'import' }));
}

test('reports progress, and awards badges only when the import is finished', async ({
  connection,
}) => {
  await addMilestone(connection);
  const onProgress = vi.fn();
  const reward = await importRecords(
    connection,
    { entries: buildImportedEntries(501) },
    onProgress,
  );
  expect(onProgress.mock.calls).toEqual([
    [500, 501],
    [501, 501],
  ]);
  expect(reward).toMatchObject({
    xpGained: 5010,
    newBadges: [],
    milestoneChanges: [{ countAfter: 501 }],
  });
  expect(await awardBadges(connection)).toEqual([]);
  expect((await addEntry(connection)).reward.newBadges).toEqual([]);

  const { xpGained, newBadges } = await finishImport(connection);
  expect(xpGained).toBe(100);
  expect(listBadgeCodes(newBadges)).toEqual([
    'entries_100',
    'entries_250',
    'entries_500',
    'first_entry',
    'milestone',
  ]);
  expect((await undoImport(connection)).xpGained).toBe(0);
});

test('leaves no row, badge, XP or streak day after Undo', async ({ connection }) => {
  const entry = buildTestEntry({ source: 'scan' });
  const { createdAt, updatedAt } = entry;
  const milestone = createMilestoneFields({
    id: 'milestone',
    targetCount: 1,
    createdAt,
    updatedAt,
  });
  await importRecords(connection, { entries: [entry], milestones: [milestone] });
  await undoImport(connection);
  expect(await connection.queryRows('SELECT id FROM entries')).toEqual([]);
  expect(await listMilestones(connection)).toEqual([]);
  expect(await listBadges(connection)).toEqual([]);
  expect(await getProgress(connection, TODAY)).toMatchObject({ xp: 0, bestStreak: 0 });
});

test('neither overwrites nor undoes an entry that was already there', async ({ connection }) => {
  const { entry } = await addEntry(connection);
  await importRecords(connection, { entries: [{ ...entry, procedure: 'Older text' }] });
  await undoImport(connection);
  expect((await getEntryDetail(connection, entry.id)).entry).toEqual(entry);
});

test('restores a deleted entry, and its tombstone on Undo', async ({ connection }) => {
  const { entry } = await addEntry(connection);
  await deleteEntry(connection, entry.id, NOW);
  expect((await importRecords(connection, { entries: [entry] })).xpGained).toBe(10);
  await undoImport(connection);
  expect(await getProgress(connection, TODAY)).toMatchObject({ xp: 0, currentStreak: 1 });
});

test('finishes the import when the app ends while Undo is on offer', async () => {
  const filePath = createDatabasePath();
  const database = await openTestDatabase(filePath);
  await database.write('local', (connection) =>
    importRecords(connection, { entries: buildImportedEntries(2) }),
  );
  await database.close();

  const reopened = await openTestDatabase(filePath);
  expect(listBadgeCodes(await reopened.read(listBadges))).toEqual(['first_entry']);
  await reopened.write('local', undoImport);
  expect((await reopened.read(countEntries)).entryCount).toBe(2);
  await reopened.close();
});
