import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { databaseOpener } from '../databaseOpener';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const KEY_HEX = '0f'.repeat(32);

function mockDatabase({ hasSqlcipher = true } = {}) {
  const statements: string[] = [];
  const database = {
    execAsync: jest.fn(async (sql) => void statements.push(sql)),
    getFirstAsync: jest.fn(async (sql) => {
      statements.push(sql);
      return hasSqlcipher ? { cipher_version: '4.7.0 community' } : null;
    }),
    runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 9 })),
    getAllAsync: jest.fn(async () => [{ id: 'a' }]),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, statements };
}

test('the raw key is the first statement on a new connection', async () => {
  const { statements } = mockDatabase();
  await databaseOpener.openDatabase(KEY_HEX);
  expect(openDatabaseAsync).toHaveBeenCalledWith('sutura.db', { useNewConnection: true });
  expect(statements).toEqual([`PRAGMA key = "x'${KEY_HEX}'"`, 'PRAGMA cipher_version']);
});

test('a build without SQLCipher is refused and the connection is closed', async () => {
  const { database } = mockDatabase({ hasSqlcipher: false });
  await expect(databaseOpener.openDatabase(KEY_HEX)).rejects.toThrow('lacks SQLCipher');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test.each(['', KEY_HEX.slice(1), `${KEY_HEX.slice(1)}'`])('key %p is refused', async (keyHex) => {
  await expect(databaseOpener.openDatabase(keyHex)).rejects.toThrow('64 hexadecimal digits');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test('the connection binds parameters as one array and reports the change count', async () => {
  const { database } = mockDatabase();
  const connection = await databaseOpener.openDatabase(KEY_HEX);
  const bytes = Uint8Array.of(1, 2);

  expect(await connection.runStatement('UPDATE t SET a = ?', [bytes])).toEqual({ changeCount: 2 });
  expect(database.runAsync).toHaveBeenCalledWith('UPDATE t SET a = ?', [bytes]);
  expect(await connection.queryRows('SELECT id FROM t')).toEqual([{ id: 'a' }]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT id FROM t', []);
});

test('deleting removes the database with its journals, and can be repeated', async () => {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create();
  for (const name of ['sutura.db', 'sutura.db-wal', 'sutura.db-shm', 'other.db']) {
    new File(directory, name).create();
  }
  expect(await databaseOpener.hasDatabase()).toBe(true);

  await databaseOpener.deleteDatabase();
  await databaseOpener.deleteDatabase();

  expect(await databaseOpener.hasDatabase()).toBe(false);
  expect(directory.list().map((file) => file.name)).toEqual(['other.db']);
});
