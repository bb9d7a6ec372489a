import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@dev/server/devDatabase';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty database with a random name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `sutura_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
