import { afterEach, describe, expect, vi } from 'vitest';
import {
  countEntries,
  createEntry,
  createTombstone,
  deleteEntry,
  getEntryDetail,
  getProgress,
  getStoredRecords,
  storeRemoteRecords,
  updateEntry,
} from '..';
import {
  NOW,
  TODAY,
  addEntry,
  addMilestone,
  createNewEntry,
  listBadgeCodes,
  test,
} from './fixtures';

afterEach(() => vi.unstubAllEnvs());

function pullEntry(connection, version) {
  return storeRemoteRecords(connection, {
    entries: [{ deletedAt: null, ...version, revision: 5 }],
  });
}

describe('createEntry', () => {
  test('returns the XP, level, moved milestones and badges', async ({ connection }) => {
    const { milestone } = await addMilestone(connection);
    await addMilestone(connection, { keywords: ['hernia'] });
    const first = await addEntry(connection);
    expect(first.reward.xpGained).toBe(10);
    expect(listBadgeCodes(first.reward.newBadges)).toEqual(['first_entry']);

    const { reward } = await addEntry(connection, { role: 'operator', source: 'scan' });
    expect(reward).toMatchObject({ xpGained: 115, levelBefore: 1, levelAfter: 2 });
    expect(reward.milestoneChanges).toEqual([
      { id: milestone.id, name: milestone.name, countBefore: 1, countAfter: 2, targetCount: 2 },
    ]);
    expect(listBadgeCodes(reward.newBadges)).toEqual(['first_operator', 'first_scan', 'milestone']);
  });

  test.for([
    [{ date: '2026-03-19' }, 'date_in_future'],
    [{ date: '1949-12-31' }, 'date_too_early'],
    [{ procedure: ' ' }, 'required'],
    [{ durationMin: 1441 }, 'invalid_duration'],
  ])('rejects %j', async ([fields, code], { connection }) => {
    await expect(addEntry(connection, fields)).rejects.toThrow(code);
    expect((await countEntries(connection)).entryCount).toBe(0);
  });

  test.for([
    ['Europe/Bratislava', '+01:00', 'America/Los_Angeles'],
    ['Pacific/Auckland', '+13:00', 'America/Los_Angeles'],
    ['America/Los_Angeles', '-07:00', 'Pacific/Auckland'],
  ])(
    'regression (Entry): today at 00:30 and 23:30 in %s keeps its date in another zone',
    async ([timeZone, offset, otherTimeZone], { connection }) => {
      for (const time of ['00:30', '23:30']) {
        const now = new Date(`${TODAY}T${time}${offset}`);
        vi.stubEnv('TZ', timeZone);
        const { entry } = await addEntry(connection, { date: TODAY }, now);
        vi.stubEnv('TZ', otherTimeZone);
        await updateEntry(connection, entry, { ...entry, notes: 'Edited' }, now);
        expect((await getEntryDetail(connection, entry.id)).entry).toMatchObject({
          date: TODAY,
          createdLocalDate: TODAY,
          notes: 'Edited',
        });
      }
    },
  );

  test('regression (Entry): a form saved after midnight keeps its date', async ({ connection }) => {
    const { entry } = await addEntry(connection, { date: TODAY }, new Date('2026-03-19T07:00'));
    expect(entry).toMatchObject({ date: TODAY, createdLocalDate: '2026-03-19' });
  });

  test('regression (Entry): a repeated save stores one entry; concurrent saves are both kept', async ({
    database,
  }) => {
    const repeatedEntry = createNewEntry();
    const rewards = await Promise.all(
      [repeatedEntry, repeatedEntry, createNewEntry()].map((newEntry) =>
        database.write('local', (connection) => createEntry(connection, newEntry, NOW)),
      ),
    );
    expect(rewards.map(({ xpGained }) => xpGained)).toEqual([10, 0, 10]);
    expect((await database.read(countEntries)).entryCount).toBe(2);
  });

  test('keeps special characters', async ({ connection }) => {
    const text = `O'Neil "x" \\ ?; -- {"a":1} \u0000 😀 \ud83d\r\nľ`;
    const { entry } = await addEntry(connection, { procedure: text, notes: text });
    expect(entry).toMatchObject({ procedure: text, notes: text });
  });

  test('runs streaks on the day of saving, with deleted entries and without imports', async ({
    connection,
  }) => {
    const addOnDay = (day, source) =>
      addEntry(connection, { date: '2020-01-01', source }, new Date(`2026-03-0${day}T12:00`));
    const { entry } = await addOnDay(1, 'manual');
    await addOnDay(2, 'voice');
    await addOnDay(3, 'import');
    await addOnDay(4, 'manual');
    await deleteEntry(connection, entry.id, NOW);
    expect(await getProgress(connection, '2026-03-04')).toEqual({
      xp: 30,
      level: 1,
      currentStreak: 1,
      bestStreak: 2,
      lastEntryDay: '2026-03-04',
    });
  });
});

describe('updateEntry', () => {
  test('restores an entry that was deleted remotely during the edit', async ({ connection }) => {
    const { entry } = await addEntry(connection, { diagnosis: 'K35.8', source: 'scan' });
    await pullEntry(connection, createTombstone(entry, NOW));
    await updateEntry(connection, entry, { ...entry, notes: 'Edited' }, NOW);
    expect(await getEntryDetail(connection, entry.id)).toMatchObject({
      entry: { diagnosis: 'K35.8', notes: 'Edited', source: 'scan' },
      syncState: 'pending',
    });
    const storedRecords = await getStoredRecords(connection, 'entries', [entry.id]);
    expect(storedRecords.get(entry.id).revision).toBe(5);
  });

  test('keeps a field that was changed remotely during the edit', async ({ connection }) => {
    const { entry } = await addEntry(connection, { aiFields: ['date', 'procedure'] });
    await pullEntry(connection, { ...entry, notes: 'Remote' });
    await updateEntry(connection, entry, { ...entry, procedure: 'Local' }, NOW);
    expect((await getEntryDetail(connection, entry.id)).entry).toMatchObject({
      notes: 'Remote',
      procedure: 'Local',
      aiFields: ['date'],
    });
  });

  test('leaves an unchanged entry synced', async ({ connection }) => {
    const { entry } = await addEntry(connection);
    await pullEntry(connection, entry);
    await updateEntry(connection, entry, entry, NOW);
    expect((await getEntryDetail(connection, entry.id)).syncState).toBe('synced');
  });

  test('raises updatedAt above every earlier version, whatever the clock', async ({
    connection,
  }) => {
    const { entry } = await addEntry(connection);
    async function editEntry(notes, now) {
      await updateEntry(connection, entry, { ...entry, notes }, now);
      return Date.parse((await getEntryDetail(connection, entry.id)).entry.updatedAt);
    }
    expect(await editEntry('Stalled clock', NOW)).toBe(NOW.getTime() + 1);
    expect(await editEntry('Earlier clock', new Date('2020-01-01'))).toBe(NOW.getTime() + 2);
    const futureTimestamp = '2030-01-01T01:00:00+02:00';
    await pullEntry(connection, { ...entry, updatedAt: futureTimestamp });
    await pullEntry(connection, entry);
    expect(await editEntry('After a pull', NOW)).toBe(Date.parse(futureTimestamp) + 1);
  });

  test('clears a rejection, but not a conflict', async ({ connection }) => {
    const { entry } = await addEntry(connection);
    const rejection = { field: 'date', reason: 'date_in_future' };
    await connection.runStatement('UPDATE entries SET rejection = ?', [JSON.stringify(rejection)]);
    await connection.runStatement(
      "INSERT INTO conflicts (id, record_type, record_id) VALUES ('conflict', 'entry', ?)",
      [entry.id],
    );
    expect(await getEntryDetail(connection, entry.id)).toMatchObject({
      syncState: 'rejected',
      rejection,
    });
    await updateEntry(connection, entry, { ...entry, date: '2026-03-01' }, NOW);
    expect(await getEntryDetail(connection, entry.id)).toMatchObject({
      syncState: 'conflict',
      rejection: null,
    });
  });

  test('queues a rejected entry again when it is saved unchanged', async ({ connection }) => {
    const { entry } = await addEntry(connection);
    await connection.runStatement("UPDATE entries SET rejection = '{}'");
    await updateEntry(connection, entry, entry, NOW);
    expect((await getEntryDetail(connection, entry.id)).syncState).toBe('pending');
  });
});

describe('deleteEntry', () => {
  test('removes the XP and erases the text from every table', async ({ connection }) => {
    const fields = ['procedure', 'diagnosis', 'operatorName', 'supervisorName', 'setting', 'notes'];
    const { entry } = await addEntry(
      connection,
      Object.fromEntries(fields.map((field) => [field, 'secret'])),
    );
    expect((await deleteEntry(connection, entry.id, NOW)).xpGained).toBe(-10);
    expect((await deleteEntry(connection, entry.id, NOW)).xpGained).toBe(0);
    expect(await getEntryDetail(connection, entry.id)).toBeNull();
    const tables = await connection.queryRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) {
      expect(JSON.stringify(await connection.queryRows(`SELECT * FROM ${name}`))).not.toContain(
        'secret',
      );
    }
  });
});
