import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { getProfile, isSetupRequired, updateProfile } from '@/lib/db';
import { addMilestone } from '@/lib/db/__tests__/fixtures';
import { setUpServer } from '@/lib/sync/__tests__/serverFixtures';
import { decodeDump, dumpDatabase } from '@dev/testing/databaseDump';
import { TestApp } from './TestApp';

const server = setUpServer();
const STORAGE_ERROR = new Error('disk I/O error');

describe('opening the storage', () => {
  it('regression (Storage): a database restored without its key is synced again', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.state.database.write('local', (connection) =>
      updateProfile(connection, { stage: 'trainee' }),
    );
    await app.addSyncedEntries(2);
    app.secrets.delete('databaseKey');
    app.setOnline(false);
    await app.launchProcess();
    const { getStatus } = app.state.syncEngine;
    expect(getStatus().hasCompletedFirstSync).toBe(false);
    expect(await app.state.database.read(isSetupRequired)).toBe(false);

    app.setOnline(true);
    await app.runSync();
    expect(getStatus().hasCompletedFirstSync).toBe(true);
    expect(await app.state.database.read(isSetupRequired)).toBe(true);
    expect(await app.countEntries()).toBe(2);
    expect(await app.state.database.read(getProfile)).toMatchObject({ stage: 'trainee' });
  });

  it('regression (Storage): a database restored without any secret is synced after sign-in', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(2);
    app.secrets.clear();
    await app.launchProcess();
    await app.signIn();
    await app.runSync();

    expect(await app.countEntries()).toBe(2);
  });

  function stubKeyRead({ secretStore, secrets }, readKey) {
    return vi
      .spyOn(secretStore, 'getSecret')
      .mockImplementation(async (name) => (name === 'databaseKey' ? readKey() : secrets.get(name)));
  }

  function failQueries({ databaseOpener }) {
    const { openDatabase } = databaseOpener;
    return vi.spyOn(databaseOpener, 'openDatabase').mockImplementation(async (keyHex) => ({
      ...(await openDatabase(keyHex)),
      queryRows: () => Promise.reject(STORAGE_ERROR),
    }));
  }

  it.each([
    ['the key read throws', (app) => stubKeyRead(app, () => Promise.reject(STORAGE_ERROR))],
    ['the key is wrong', (app) => stubKeyRead(app, () => '00'.repeat(32))],
    ['a database read fails', failQueries],
  ])(
    'regression (Storage): an error with Retry, nothing erased, when %s',
    async (_, injectFault) => {
      const app = await TestApp.createSignedIn(server);
      await app.addPendingEntries(2);
      const fault = injectFault(app);
      await app.launchProcess();
      expect(app.state).toEqual({ status: 'storage_error', error: expect.any(Error) });

      fault.mockRestore();
      await app.manager.restoreSession();
      expect(await app.manager.countUnsyncedData()).toMatchObject({ recordCount: 2 });
    },
  );

  it('can sign out of a permanent storage error', async () => {
    const app = await TestApp.createSignedIn(server);
    app.secrets.set('session', '{"truncated');
    await app.launchProcess();
    expect(app.state.status).toBe('storage_error');

    await app.manager.signOut();
    app.expectErased('none');
  });

  it('clears secrets that outlived a reinstall', async () => {
    const app = await TestApp.createSignedIn(server);
    await app.manager.close();
    await app.databaseOpener.deleteDatabase();
    await app.launchProcess();

    expect(app.state).toEqual({ status: 'signed_out', reason: 'none', email: null });
    expect(app.secrets).toEqual(new Map());
  });
});

describe('an interrupted erasure', () => {
  it.each([
    ['the key', (app) => vi.spyOn(app.secretStore, 'deleteSecret')],
    ['the database', (app) => vi.spyOn(app.databaseOpener, 'deleteDatabase')],
    ['the settings', (app) => app.onEraseDevice],
  ])('completes offline at the next launch when it stopped before %s', async (_name, getStep) => {
    const app = await TestApp.createSignedIn(server);
    await app.addSyncedEntries(1);
    getStep(app).mockRejectedValueOnce(STORAGE_ERROR);
    await app.manager.deleteAccount();
    expect(app.state.status).toBe('storage_error');

    app.setOnline(false);
    await app.launchProcess();
    app.expectErased('account_deleted');
  });
});

it('leaves no plaintext in the SQLCipher files, PostgreSQL or the server log', async () => {
  const entryFields = { procedure: 'Apendektomie', diagnosis: 'Appendicitis', notes: 'Drainage' };
  const profile = { displayName: 'Hrabovska', workplace: 'Motol Hospital' };
  const app = await TestApp.createSignedIn(server);
  await app.state.api.structureScan({ text: `Výkon: ${entryFields.procedure}` });
  await app.state.database.write('local', async (connection) => {
    await updateProfile(connection, profile);
    await addMilestone(connection, { name: entryFields.procedure });
  });
  await app.addSyncedEntries(3, entryFields);
  const secretTexts = [
    ...Object.values({ ...entryFields, ...profile }),
    ...Object.values(JSON.parse(app.secrets.get('session')).tokens),
    app.email,
    app.secrets.get('databaseKey'),
    'SQLite format 3',
  ];

  const readFiles = () => app.listFilePaths().map((filePath) => readFileSync(filePath, 'latin1'));
  const openFileContents = readFiles();
  await app.manager.close();
  const dump = decodeDump(await dumpDatabase(server.dependencies.database));
  const storedText = [...openFileContents, ...readFiles(), dump, ...server.logLines].join('\n');

  expect(openFileContents.length).toBeGreaterThan(1);
  const lowercaseText = storedText.toLowerCase();
  expect(secretTexts.filter((text) => lowercaseText.includes(text.toLowerCase()))).toEqual([]);
});
