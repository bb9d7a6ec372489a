import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  finishImport,
  getLiveRecords,
  listBadges,
  listEntries,
  setValues,
  storeLocalRecords,
  undoImport,
} from '@/lib/db';
import { createExportFile } from '@/lib/export';
import { CSV_FIELDS } from '@/lib/export/csvFormat';
import { generateEntries, generateMilestones } from '@dev/sampleData';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { milestoneFieldsSchema } from '@shared/milestone';
import { runImport } from '..';
import { previewFile, TODAY } from './previewFile';

const HEADER = 'Date;Procedure;Role;Notes';
const ROW = '3.1.2026;Appendectomy;Operator;';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

async function importContent(content, answers = {}, onProgress = undefined) {
  const { conversion } = await previewFile(content);
  return database.write('local', (connection) =>
    runImport(connection, conversion, answers, onProgress),
  );
}

async function readEntries() {
  const { items } = await database.read((connection) =>
    listEntries(connection, {}, { pageSize: 2000 }),
  );
  return items.map(({ entry }) => entry);
}

it('regression (Import): dates such as 3.1.2026 sort correctly, and an unreadable one is listed', async () => {
  const dates = ['3.1.2026', '20.12.2025', '31.2.2026', '10.1.2026', '2.2.2026'];
  const { plan } = await importContent([HEADER, ...dates.map((date) => `${date};A;Assist;`)]);
  expect(await readEntries()).toMatchObject(
    ['2026-02-02', '2026-01-10', '2026-01-03', '2025-12-20'].map((date) => ({
      date,
      source: 'import',
    })),
  );
  expect(plan.rejectedRows).toMatchObject([
    { rowNumber: 4, code: 'invalid_date', value: '31.2.2026' },
  ]);
});

it('keeps identical rows apart, and adds only the 20 new rows of a file imported again', async () => {
  await importContent([HEADER, ...Array(30).fill(ROW)]);
  const newRows = [...Array(10).fill(ROW), ...Array(10).fill('4.1.2026;Hernia;Assist;')];
  const { plan } = await importContent([HEADER, ...newRows, ...Array(30).fill(ROW.toUpperCase())]);
  expect(plan).toMatchObject({ existingEntryCount: 30, rejectedRows: [] });
  expect(await readEntries()).toHaveLength(50);
});

it('asks about a row that was edited after its import, but not about a second case', async () => {
  await importContent([HEADER, ROW]);
  const { plan } = await importContent([HEADER, `${ROW}edited`]);
  expect(plan.rejectedRows).toMatchObject([{ code: 'similar_entry', needsAnswer: true }]);
  await importContent([HEADER, `${ROW}second`, ROW]);
  await importContent([HEADER, `${ROW}third`], { similarEntries: 'add' });
  expect((await readEntries()).map(({ notes }) => notes).sort()).toEqual([null, 'second', 'third']);
});

it('undoes an import, and awards badges only when one is finished', async () => {
  const lines = [HEADER, ...Array(12).fill(ROW)];
  const { reward } = await importContent(lines);
  expect(reward).toMatchObject({ xpGained: 180, newBadges: [] });
  expect((await database.write('local', undoImport)).xpGained).toBe(-180);
  expect(await readEntries()).toEqual([]);
  expect(await database.read(listBadges)).toEqual([]);

  await importContent(lines);
  expect((await database.write('local', finishImport)).newBadges).not.toEqual([]);
  expect(await readEntries()).toHaveLength(12);
});

it('stores nothing when the import fails after its first batch', async () => {
  const importPromise = importContent([HEADER, ...Array(600).fill(ROW)], {}, () => {
    throw new Error('Disk full');
  });
  await expect(importPromise).rejects.toThrow('Disk full');
  expect(await readEntries()).toEqual([]);
});

describe('round trip', () => {
  const TEXTS = [
    "'quoted",
    "'=1",
    "''",
    '=1+1',
    '- note\n- more',
    '+421',
    '@a',
    '1/2',
    "'007",
    'a\rb\r\nc\nd',
    '"',
    'dtto',
    'x',
    'a;b,"c"\td',
    'žlčník\u00a0😀',
    'Spolu',
  ];
  const options = { seed: 8, endDate: TODAY, monthCount: 12, locale: 'sk' };
  const milestones = generateMilestones({ ...options, count: 6 });
  milestones[0].excludedKeywords = ['výmena', 'removal'];
  const entries = generateEntries({ ...options, count: 100 }).map((entry, index) => {
    const text = TEXTS[index];
    if (text === undefined) return entry;
    const tags = { milestoneIds: [milestones[0].id], excludedMilestoneIds: [milestones[1].id] };
    return { ...entry, ...tags, procedure: text, operatorName: text, notes: text };
  });

  function listFields(records, fieldNames) {
    return records.map((record) => JSON.stringify(record, fieldNames)).sort();
  }

  async function exportLogbook(format, locale = 'en') {
    const source = {
      database: await openTestDatabase(),
      api: { exportData: () => Promise.reject(new Error('Offline')) },
    };
    await source.database.write('local', async (connection) => {
      await setValues(connection, { account: { email: 'doctor@example.com' } });
      await storeLocalRecords(connection, { entries, milestones });
    });
    const { content } = await createExportFile(source, {
      format,
      locale,
      filter: {},
      includesNotes: true,
    });
    await source.database.close();
    return content;
  }

  it.each(['en', 'sk', 'cs'])(
    'restores every form field from the %s CSV export',
    async (locale) => {
      const csv = await exportLogbook('csv', locale);
      expect((await importContent(csv)).plan).toMatchObject({ rejectedRows: [], questions: [] });
      expect(listFields(await readEntries(), CSV_FIELDS)).toEqual(listFields(entries, CSV_FIELDS));
    },
  );

  it.each(['json', 'allData'])(
    'restores sources, tags and milestones from the %s export',
    async (format) => {
      const json = await exportLogbook(format);
      await importContent(json);
      const fieldNames = Object.keys(entries[0]).filter((name) => name !== 'updatedAt');
      expect(listFields(await readEntries(), fieldNames)).toEqual(listFields(entries, fieldNames));
      const milestoneFieldNames = ['id', ...Object.keys(milestoneFieldsSchema.shape)];
      const ids = milestones.map(({ id }) => id);
      const restored = await database.read((connection) =>
        getLiveRecords(connection, 'milestones', ids),
      );
      expect(listFields(restored, milestoneFieldNames)).toEqual(
        listFields(milestones, milestoneFieldNames),
      );

      const editedEntry = { ...entries[0], procedure: 'Edited' };
      await database.write('local', (connection) =>
        storeLocalRecords(connection, { entries: [editedEntry] }),
      );
      expect((await importContent(json)).plan).toMatchObject({
        acceptedRows: [],
        milestones: [],
        existingEntryCount: 100,
      });
    },
  );

  it('accepts an exported milestone without excludedKeywords', async () => {
    const { excludedKeywords, ...milestone } = milestones[0];
    const json = JSON.stringify({
      formatVersion: 1,
      entries: [entries[0]],
      milestones: [milestone],
    });
    const { plan } = await importContent(json);
    expect(plan.milestones).toEqual([{ ...milestone, excludedKeywords: [] }]);
  });

  it('rejects the invalid records of an export one by one', async () => {
    const records = [entries[0], null, { ...entries[1], date: '2026-07-01' }, entries[0]];
    const { rejections } = await previewFile(
      JSON.stringify({ formatVersion: 1, entries: records, milestones: [{}] }),
    );
    expect(rejections).toEqual([
      '2 invalid_date',
      '3 date_in_future',
      '4 duplicate_row',
      '1 invalid_milestone',
    ]);
  });
});
