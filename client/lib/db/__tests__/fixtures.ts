import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, test as baseTest } from 'vitest';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { ENTRY_DEFAULTS, ROLES } from '@shared/entry';
import { MILESTONE_DEFAULTS } from '@shared/milestone';
import { buildEntry, createEntry, createMilestones, getEntryDetail, getMilestoneDetail } from '..';

export const TODAY = '2026-03-18';

/** Noon of TODAY in the time zone of the process. */
export const NOW = new Date(`${TODAY}T12:00`);

/** Provides a migrated `database`, and its `connection` for calling repositories directly. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from the pattern.
  database: async ({}, provide) => {
    const database = await openTestDatabase();
    await provide(database);
    await database.close();
  },
  connection: async ({ database }, provide) => {
    await provide(await database.read(async (connection) => connection));
  },
});

/** Returns a path in a directory that is deleted after the current test. */
export function createDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sutura-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, 'logbook.db');
}

export function createNewEntry({ source = 'manual', aiFields = [], ...fields } = {}) {
  const defaults = { ...ENTRY_DEFAULTS, date: TODAY, procedure: 'Appendectomy', role: 'assist' };
  return { id: randomUUID(), source, aiFields, fields: { ...defaults, ...fields } };
}

export function buildTestEntry(overrides = {}) {
  return buildEntry(createNewEntry(overrides), NOW);
}

export async function addEntry(connection, overrides = {}, now = NOW) {
  const newEntry = createNewEntry(overrides);
  const reward = await createEntry(connection, newEntry, now);
  return { reward, entry: (await getEntryDetail(connection, newEntry.id)).entry };
}

export function createMilestoneFields(overrides = {}) {
  return {
    ...MILESTONE_DEFAULTS,
    name: 'Appendectomies',
    type: 'curriculum',
    targetCount: 2,
    keywords: ['appendectomy'],
    roles: [...ROLES],
    ...overrides,
  };
}

export async function addMilestone(connection, overrides = {}) {
  const id = randomUUID();
  const reward = await createMilestones(
    connection,
    [{ id, fields: createMilestoneFields(overrides) }],
    NOW,
  );
  return { reward, milestone: await getMilestoneDetail(connection, id, TODAY) };
}

export function listBadgeCodes(badges) {
  return badges.map(({ code }) => code).sort();
}
