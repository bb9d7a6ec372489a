import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { listConflicts } from '@/lib/sync';
import { createSqlcipherOpener } from '@dev/testing/sqlcipher';
import {
  createTombstone,
  listMilestones,
  openLocalDatabase,
  previewRules,
  setMilestoneMembership,
  updateMilestone,
} from '..';
import { MIGRATIONS, migrateDatabase } from '../schema/migrations';
import {
  NOW,
  addEntry,
  addMilestone,
  buildTestEntry,
  createMilestoneFields,
  test,
} from './fixtures';

const PROCEDURES = [
  'Chest drain',
  'Chest drain removal',
  'Chest drain removal; chest drain insertion',
  'Suture removal',
];

test('applies excludedKeywords to stored and new entries, but not to a tagged one', async ({
  connection,
}) => {
  const getCount = async () => (await listMilestones(connection))[0].count;
  const { milestone } = await addMilestone(connection, { keywords: ['chest drain'] });
  for (const procedure of PROCEDURES) await addEntry(connection, { procedure });
  expect(await getCount()).toBe(3);

  const fields = { ...milestone, excludedKeywords: ['Removal'] };
  expect((await previewRules(connection, fields)).entryCount).toBe(2);
  await updateMilestone(connection, milestone, fields, NOW);
  expect(await getCount()).toBe(2);

  for (const procedure of PROCEDURES) await addEntry(connection, { procedure });
  const { entry } = await addEntry(connection, { procedure: 'Removal of chest drain' });
  expect(await getCount()).toBe(4);

  const change = { milestoneId: milestone.id, entryIds: [entry.id], shouldCount: true };
  await setMilestoneMembership(connection, change);
  expect(await getCount()).toBe(5);
  expect((await previewRules(connection, fields)).excluded).toEqual({
    entryCount: 2,
    examples: [{ text: 'Chest drain removal', entryCount: 2 }],
  });
});

test('migrates the milestones and conflict copies of schema version 1', async () => {
  const connection = await createSqlcipherOpener(':memory:').openDatabase('ab'.repeat(32));
  onTestFinished(() => connection.close());
  await migrateDatabase(connection, MIGRATIONS.slice(0, 1));
  const updatedAt = NOW.toISOString();
  const { excludedKeywords, ...fields } = createMilestoneFields({ name: 'Žlčník "1" \\' });
  const milestone = {
    ...fields,
    id: randomUUID(),
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
  };
  const tombstone = createTombstone({ ...milestone, id: randomUUID() }, NOW);
  const losingVersion = { ...milestone, targetCount: 9 };
  const entry = { ...buildTestEntry(), deletedAt: null };
  for (const [table, record] of [
    ['milestones', milestone],
    ['milestones', tombstone],
    ['entries', entry],
  ]) {
    await connection.runStatement(`INSERT INTO ${table} VALUES (?, 7, 0, NULL, ?, 0, ?, ?)`, [
      record.id,
      updatedAt,
      record.deletedAt ?? null,
      JSON.stringify(record),
    ]);
  }
  for (const record of [losingVersion, tombstone, null]) {
    await connection.runStatement("INSERT INTO conflicts VALUES (?, 'milestone', ?, ?, ?, 0)", [
      randomUUID(),
      milestone.id,
      record && JSON.stringify(record),
      record ? null : updatedAt,
    ]);
  }

  await openLocalDatabase(connection);

  async function listRecords(table) {
    const rows = await connection.queryRows(
      `SELECT record FROM ${table} WHERE is_pending = 0 ORDER BY rowid`,
    );
    return rows.map(({ record }) => JSON.parse(record));
  }
  expect(await listRecords('milestones')).toEqual([
    { ...milestone, excludedKeywords: [] },
    tombstone,
  ]);
  expect(await listRecords('conflicts')).toEqual([
    { ...losingVersion, excludedKeywords: [] },
    tombstone,
    null,
  ]);
  expect(await listMilestones(connection)).toMatchObject([{ count: 1 }]);
  expect((await listConflicts(connection))[0].differingFields).toEqual(['targetCount']);
  await addEntry(connection);
  expect(await listMilestones(connection)).toMatchObject([{ count: 2 }]);
});
