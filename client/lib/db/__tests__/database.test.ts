import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createSqlcipherOpener, openTestDatabase } from '@dev/testing/sqlcipher';
import {
  NewerSchemaError,
  countEntries,
  getValue,
  getValues,
  openLocalDatabase,
  setValues,
} from '..';
import { MIGRATIONS, migrateDatabase } from '../schema/migrations';
import { addEntry, createDatabasePath, test } from './fixtures';

describe('LocalDatabase', () => {
  test('rolls a failed write back, unseen by reads and listeners', async ({ database }) => {
    const listener = vi.fn();
    database.subscribe(listener);
    let concurrentRead;
    const write = database.write('local', async (connection) => {
      await addEntry(connection);
      concurrentRead = database.read(countEntries);
      await addEntry(connection);
      throw new Error('Write failed.');
    });
    await expect(write).rejects.toThrow('Write failed.');
    expect((await concurrentRead).entryCount).toBe(0);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a full disk and stays usable', async ({ database, connection }) => {
    await connection.executeScript('PRAGMA max_page_count = 1');
    const addLongEntry = () =>
      database.write('local', () => addEntry(connection, { notes: 'x'.repeat(5000) }));
    await expect(addLongEntry()).rejects.toThrow(/full/);
    await connection.executeScript('PRAGMA max_page_count = 10000');
    await addLongEntry();
    expect((await database.read(countEntries)).entryCount).toBe(1);
  });

  test('regression (Entry): a failure after the commit does not fail the save', async ({
    database,
  }) => {
    const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logError.mockRestore());
    const [laterListener, removedListener] = [vi.fn(), vi.fn()];
    database.subscribe(() => {
      throw new Error('Listener failed.');
    });
    database.subscribe(laterListener);
    database.subscribe(removedListener)();
    const { reward } = await database.write('local', addEntry);
    expect(reward.xpGained).toBe(10);
    expect(laterListener.mock.calls).toEqual([['local']]);
    expect(removedListener).not.toHaveBeenCalled();
  });

  test('finishes queued writes before closing, then rejects reads', async ({ database }) => {
    const write = database.write('local', addEntry);
    await database.close();
    expect((await write).reward.xpGained).toBe(10);
    await expect(database.read(countEntries)).rejects.toThrow('closed');
  });

  test('keeps its data and deviceId in an encrypted file', async () => {
    const filePath = createDatabasePath();
    const getDeviceId = (connection) => getValue(connection, 'deviceId');
    const database = await openTestDatabase(filePath);
    await database.write('local', addEntry);
    const deviceId = await database.read(getDeviceId);
    await database.close();

    expect(deviceId).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/);
    expect(readFileSync(filePath, 'latin1')).not.toMatch(/appendectomy/i);
    const wrongKeyConnection = await createSqlcipherOpener(filePath).openDatabase('00'.repeat(32));
    await expect(openLocalDatabase(wrongKeyConnection)).rejects.toThrow('file is not a database');
    await wrongKeyConnection.close();

    const reopened = await openTestDatabase(filePath);
    expect(await reopened.read(getDeviceId)).toBe(deviceId);
    expect((await reopened.read(countEntries)).entryCount).toBe(1);
    await reopened.close();
  });

  test('returns stored key values, and defaults for the others', async ({ connection }) => {
    const formAutosave = { notes: 'Žlčník "1"\n\u0000' };
    await setValues(connection, { cursor: 7, syncEpoch: 'old', formAutosave });
    await setValues(connection, { syncEpoch: null });
    expect(await getValues(connection, ['cursor', 'syncEpoch', 'formAutosave', 'usage'])).toEqual({
      cursor: 7,
      syncEpoch: null,
      formAutosave,
      usage: null,
    });
  });
});

describe('migrations', () => {
  test('apply a new script once and rebuild the derived tables', async ({ connection }) => {
    await addEntry(connection);
    const migrations = [...MIGRATIONS, 'CREATE TABLE added (id); DELETE FROM month_totals;'];
    await migrateDatabase(connection, migrations);
    await migrateDatabase(connection, migrations);
    expect(await connection.queryRows('SELECT * FROM added')).toEqual([]);
    expect((await countEntries(connection)).entryCount).toBe(1);
  });

  test('change nothing when a script fails', async ({ connection }) => {
    await addEntry(connection);
    const migrations = [...MIGRATIONS, 'DELETE FROM entries', 'INVALID SQL'];
    await expect(migrateDatabase(connection, migrations)).rejects.toThrow('syntax error');
    expect(await connection.queryRows('SELECT id FROM entries')).toHaveLength(1);
    expect(await connection.queryRows('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  test('refuse a newer schema', async ({ connection }) => {
    await migrateDatabase(connection, [...MIGRATIONS, '-- A later version.']);
    await expect(openLocalDatabase(connection)).rejects.toThrow(NewerSchemaError);
  });
});
