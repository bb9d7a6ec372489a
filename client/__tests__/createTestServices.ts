import { randomUUID } from 'node:crypto';
import { completeCapture, insertCapture } from '@/lib/capture/captureRepository';
import { openLocalDatabase, setValues, storeLocalRecords, updateProfile } from '@/lib/db';
import { createDeviceServices } from '@/services/device';
import type { AppServices, SqlConnection } from '@/services/types';
import { createDemoLogbook } from '@dev/sampleData';
import { createSqlcipherOpener } from '@dev/testing/sqlcipher';
import { getToday } from '@shared/date';

const KEY_HEX = '0f'.repeat(32);

const now = new Date().toISOString();
const { profile, entries, milestones } = createDemoLogbook(getToday());
const recentEntries = entries.slice(-10);
const user = { id: randomUUID(), authSubject: 'subject', email: 'a@example.test', createdAt: now };

export const RECORD_IDS = {
  entryId: recentEntries[0].id,
  milestoneId: milestones[0].id,
  captureId: randomUUID(),
  conflictId: randomUUID(),
};

async function seedLogbook(connection: SqlConnection) {
  const { entryId, captureId, conflictId } = RECORD_IDS;
  await updateProfile(connection, profile);
  await storeLocalRecords(connection, { entries: recentEntries, milestones }, new Date());
  await insertCapture(
    connection,
    { id: captureId, locale: 'en', referenceDate: getToday(), createdAt: now },
    { kind: 'scan', redactedText: 'Appendectomy' },
  );
  await completeCapture(connection, captureId, {
    procedure: 'Appendectomy',
    confidence: { procedure: 0.9 },
  });
  const losingVersion = { ...recentEntries[0], notes: 'Other', revision: 1, deletedAt: null };
  await connection.runStatement(
    "INSERT INTO conflicts (id, record_type, record_id, record) VALUES (?, 'entry', ?, ?)",
    [conflictId, entryId, JSON.stringify(losingVersion)],
  );
}

/** Returns the release services, with their storage replaced by an in-memory one in `state`. */
export async function createTestServices(
  state: 'signedOut' | 'inSetup' | 'signedIn',
): Promise<AppServices> {
  const connection = await createSqlcipherOpener(':memory:').openDatabase(KEY_HEX);
  const database = await openLocalDatabase(connection);
  await database.write('internal', async (transaction) => {
    await setValues(transaction, { account: user, hasProfile: true });
    if (state === 'signedIn') await seedLogbook(transaction);
  });
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  const secrets = {
    databaseKey: KEY_HEX,
    session: JSON.stringify({ status: 'active', user, tokens }),
  };
  return {
    ...createDeviceServices({
      apiUrl: 'https://api.example.test',
      version: '1',
      company: null,
      plans: [],
    }),
    databaseOpener: {
      hasDatabase: async () => state !== 'signedOut',
      openDatabase: async () => connection,
      deleteDatabase: jest.fn(),
    },
    secretStore: {
      getSecret: async (name) => secrets[name],
      setSecret: jest.fn(),
      deleteSecret: jest.fn(),
    },
  };
}
