import { describe, expect, it } from 'vitest';
import { deleteEntry, listEntries, updateEntry, updateProfile } from '@/lib/db';
import { addMilestone } from '@/lib/db/__tests__/fixtures';
import { createFixedHandler, dropConnection } from '@/lib/session/__tests__/faultProxy';
import { REFRESH_TOKEN_EXPIRY_MS, TestApp } from '@/lib/session/__tests__/TestApp';
import { listConflicts, resolveConflict } from '@/lib/sync';
import { createBackup, setUpServer } from '@/lib/sync/__tests__/serverFixtures';
import { addMinutes } from '@/lib/sync/__tests__/SyncDevice';
import { fullExportFileSchema } from '@shared/api';
import { exportFile } from './fixtures';

const server = setUpServer();

async function exportAllData(source) {
  const { content, lacksServerData } = await exportFile(source, 'allData');
  const file = JSON.parse(content);
  expect(fullExportFileSchema.parse(file)).toEqual(file);
  expect(lacksServerData).toBe(file.origin === 'device');
  return file;
}

function listProcedures({ entries }) {
  return entries.map(({ procedure }) => procedure).sort();
}

/** Runs a write that stays pending. */
function writeUnsynced(app, operation) {
  app.proxy.handlers['/sync'] = dropConnection;
  return app.state.database.write('local', operation);
}

/** Renames the entry with `procedure`, or deletes it when `newProcedure` is null. */
function changeEntry(app, procedure, newProcedure, now = addMinutes(1)) {
  return writeUnsynced(app, async (connection) => {
    const [{ entry }] = (await listEntries(connection, { searchText: procedure })).items;
    if (newProcedure === null) await deleteEntry(connection, entry.id, now);
    else await updateEntry(connection, entry, { ...entry, procedure: newProcedure }, now);
  });
}

async function openTwoDevices(procedures) {
  const phone = await TestApp.createSignedIn(server);
  for (const procedure of procedures) await phone.addSyncedEntries(1, { procedure });
  return [phone, await TestApp.createSignedIn(server, phone.email)];
}

describe('with the server', () => {
  it('merges pending changes with those that the device has not pulled', async () => {
    const [phone, tablet] = await openTwoDevices(['Biopsy', 'Drain', 'Suture']);
    await changeEntry(phone, 'Biopsy', 'Edited on phone');
    await changeEntry(phone, 'Drain', null);
    await phone.addPendingEntries(1, { procedure: 'Added on phone' });
    await writeUnsynced(phone, async (connection) => {
      await updateProfile(connection, { displayName: 'Dr Pending' });
      await addMilestone(connection, { keywords: ['phone'] });
    });
    await changeEntry(tablet, 'Suture', 'Edited on tablet');
    await writeUnsynced(tablet, (connection) => updateProfile(connection, { workplace: 'Brno' }));
    await tablet.addSyncedEntries(1, { procedure: 'Added on tablet' });

    const file = await exportAllData(phone.state);

    expect(listProcedures(file)).toEqual([
      'Added on phone',
      'Added on tablet',
      'Edited on phone',
      'Edited on tablet',
    ]);
    expect(file).toMatchObject({
      origin: 'server_and_device',
      warning: null,
      user: { email: phone.email, displayName: 'Dr Pending', workplace: 'Brno' },
      milestones: [{ completedAt: expect.any(String) }],
      conflicts: [],
    });
    phone.setOnline(true);
    await phone.runSync();
    const serverExport = await phone.state.api.exportData();
    expect(new Set(file.badges)).toEqual(new Set(serverExport.badges));
    expect(new Set(file.entries)).toEqual(new Set(serverExport.entries));
  });

  it('keeps a pending edit that loses to a later one as a conflict, until it is resolved', async () => {
    const [phone, tablet] = await openTwoDevices(['Biopsy']);
    await changeEntry(phone, 'Biopsy', 'Earlier edit');
    await changeEntry(tablet, 'Biopsy', 'Later edit', addMinutes(2));
    tablet.setOnline(true);
    await tablet.runSync();
    const expectedFile = {
      entries: [{ procedure: 'Later edit' }],
      conflicts: [{ record: { procedure: 'Earlier edit' } }],
    };
    expect(await exportAllData(phone.state)).toMatchObject(expectedFile);

    phone.setOnline(true);
    await phone.runSync();
    expect(await exportAllData(phone.state)).toMatchObject(expectedFile);
    phone.setOnline(false);
    expect(await exportAllData(phone.state)).toMatchObject(expectedFile);

    phone.setOnline(true);
    const [{ id }] = await phone.state.database.read(listConflicts);
    await writeUnsynced(phone, (connection) => resolveConflict(connection, id, 'keep_current'));
    expect((await exportAllData(phone.state)).conflicts).toEqual([]);
  });

  it('keeps a synced entry that a restored server lacks', async () => {
    const app = await TestApp.createSignedIn(server);
    const restoreBackup = await createBackup(server);
    await app.addSyncedEntries(1);
    app.proxy.handlers['/sync'] = dropConnection;
    await restoreBackup({ changesEpoch: false });
    expect(await exportAllData(app.state)).toMatchObject({
      origin: 'server_and_device',
      entries: [{}],
    });
  });

  it('exports nothing of an account that was deleted on another device', async () => {
    const [phone, tablet] = await openTwoDevices(['Biopsy']);
    phone.proxy.handlers['/sync'] = dropConnection;
    await tablet.manager.deleteAccount();
    await expect(exportAllData(phone.state)).rejects.toMatchObject({ code: 'account_deleted' });
  });
});

describe('without the server', () => {
  it.each([
    ['offline', (app) => app.setOnline(false)],
    ['on a server error', (app) => (app.proxy.handlers['/export'] = createFixedHandler(503))],
    ['with an expired session', () => server.advanceClock(REFRESH_TOKEN_EXPIRY_MS)],
  ])('regression (Export): pending entries are in the file %s', async (_name, injectFault) => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1, { procedure: 'Synced' });
    await app.addPendingEntries(2, { procedure: 'Pending' });
    injectFault(app);

    const file = await exportAllData(app.state);

    expect(listProcedures(file)).toEqual(['Pending', 'Pending', 'Synced']);
    expect(file).toMatchObject({ origin: 'device', user: { email: app.email } });
    expect(file.warning).toContain('without the server');
  });

  it('finishes when the database closes during the request', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.addPendingEntries(1);
    const exportData = () => app.manager.close().then(() => Promise.reject(new Error('Closed')));
    const file = await exportAllData({ database: app.state.database, api: { exportData } });
    expect(file.entries).toHaveLength(1);
  });
});
