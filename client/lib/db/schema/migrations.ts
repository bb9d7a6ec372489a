import type { SqlConnection } from '@/services/types';
import { rebuildDerivedTables } from '../derived/rebuild';
import { querySingleRow, runTransaction } from '../sql';
import { INITIAL_DERIVED_TABLES } from './initialDerivedTables';
import { INITIAL_TABLES } from './initialTables';

const ADD_EXCLUDED_KEYWORDS = `
  UPDATE milestones SET record = json_insert(record, '$.excludedKeywords', json_array())
  WHERE deleted_at IS NULL;

  UPDATE conflicts SET record = json_insert(record, '$.excludedKeywords', json_array())
  WHERE record_type = 'milestone' AND record IS NOT NULL AND record ->> 'deletedAt' IS NULL;
`;

const INDEX_REJECTED_RECORDS = `
  CREATE INDEX entries_rejected ON entries (id) WHERE rejection IS NOT NULL;
  CREATE INDEX milestones_rejected ON milestones (id) WHERE rejection IS NOT NULL;
`;

const DROP_PROCEDURE_WORDS = 'ALTER TABLE entry_index DROP COLUMN procedure_words;';

/** The script at index N migrates version N to N + 1. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [
  INITIAL_TABLES + INITIAL_DERIVED_TABLES,
  ADD_EXCLUDED_KEYWORDS,
  INDEX_REJECTED_RECORDS,
  DROP_PROCEDURE_WORDS,
];

/** The database was written by a newer version of the app. */
export class NewerSchemaError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database schema version ${version} is above the supported version ${supportedVersion}.`);
    this.name = 'NewerSchemaError';
  }
}

/**
 * Applies the missing `migrations` and rebuilds the derived tables, in one transaction. A change
 * to how a derived value is calculated therefore needs only a new script, which may be a comment.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const { user_version: version } = await querySingleRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new NewerSchemaError(version, migrations.length);
  if (version === migrations.length) return;
  await runTransaction(connection, async () => {
    for (const script of migrations.slice(version)) await connection.executeScript(script);
    await rebuildDerivedTables(connection);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
