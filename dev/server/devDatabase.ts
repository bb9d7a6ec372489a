import { userInfo } from 'node:os';
import pg from 'pg';
import { runWithConnection } from '@server/db/database';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/sutura_dev';
const UNKNOWN_DATABASE_CODE = '3D000';
/** The second one is the unique violation of two concurrent CREATE DATABASE statements. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** Returns `DATABASE_URL` or the local default. The user defaults to that of the OS. */
export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  return runWithConnection(databaseUrl, (client) => client.query(statement));
}

function hasSqlState(error: unknown, codes: string[]): boolean {
  if (error instanceof pg.DatabaseError) return codes.includes(error.code ?? '');
  return error instanceof Error && hasSqlState(error.cause, codes);
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const statement = `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`;
  try {
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    if (!hasSqlState(error, DUPLICATE_DATABASE_CODES)) throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!hasSqlState(error, [UNKNOWN_DATABASE_CODE])) throw error;
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`;
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
