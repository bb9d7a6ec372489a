import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { createRevocationError, type SessionKey } from '@server/auth/sessions';
import type { Queryable } from '@server/db/database';
import { accounts, monthlyUsage, records, sessions, type AccountRow } from '@server/db/schema';
import { MAX_SYNC_RECORD_COUNT } from '@shared/api';
import type { Usage } from '@shared/billing';
import type { RecordKey, RecordRow } from './storedRecords';

/** The statements of a sync. Each is prepared and takes one round trip. */
export interface SyncStore {
  /** `targetRows` are the stored records among `targetKeys`. Throws 401 for a revoked session. */
  getSnapshot: (
    sessionKey: SessionKey,
    usageMonth: string,
    targetKeys: RecordKey[],
  ) => Promise<{ account: AccountRow; usage: Usage; targetRows: RecordRow[] }>;
  /** Returns at most one page of the records after `cursor`, up to `account.revision`. */
  listRecordsAfter: (account: AccountRow, cursor: number) => Promise<RecordRow[]>;
  /**
   * Stores `account` and `rows` atomically, under the lock of the account's row. Stores nothing
   * and returns false when the row no longer has `account.lockVersion`.
   */
  saveChanges: (account: AccountRow, rows: RecordRow[]) => Promise<boolean>;
}

const { placeholder } = sql;
const RECORD_COLUMNS = {
  type: records.type,
  id: records.id,
  revision: records.revision,
  ciphertext: records.ciphertext,
};
const KEY_ARRAYS = sql`${placeholder('ids')}::uuid[], ${placeholder('types')}::text[]`;

function toKeyArrays(keys: RecordKey[]): { ids: string[]; types: string[] } {
  return { ids: keys.map(({ id }) => id), types: keys.map(({ type }) => type) };
}

function prepareGetSnapshot(database: Queryable): SyncStore['getSnapshot'] {
  // The lateral join forces one primary key lookup per key. For `id = ANY(…)` the planner assumes
  // an account of average size and may scan all of its records.
  const target = database
    .select(RECORD_COLUMNS)
    .from(records)
    .where(
      and(
        eq(records.accountId, accounts.id),
        eq(records.id, sql`key_id`),
        eq(records.type, sql`key_type`),
      ),
    )
    .limit(1)
    .as('target');
  const statement = database
    .select({
      account: accounts,
      counts: { scans: monthlyUsage.scans, voice: monthlyUsage.voice },
      record: {
        type: target.type,
        id: target.id,
        revision: target.revision,
        ciphertext: target.ciphertext,
      },
    })
    .from(accounts)
    .innerJoin(
      sessions,
      and(eq(sessions.accountId, accounts.id), eq(sessions.id, placeholder('sessionId'))),
    )
    .leftJoin(
      monthlyUsage,
      and(eq(monthlyUsage.accountId, accounts.id), eq(monthlyUsage.month, placeholder('month'))),
    )
    .leftJoin(sql`unnest(${KEY_ARRAYS}) AS keys (key_id, key_type)`, sql`true`)
    .leftJoinLateral(target, sql`true`)
    .where(eq(accounts.id, placeholder('accountId')))
    .prepare('sync_get_snapshot');
  return async (sessionKey, month, targetKeys) => {
    const rows = await statement.execute({ ...sessionKey, month, ...toKeyArrays(targetKeys) });
    if (!rows[0]) throw await createRevocationError(database, sessionKey.accountId);
    return {
      account: rows[0].account,
      usage: { month, scans: 0, voice: 0, ...rows[0].counts },
      targetRows: rows.flatMap(({ record }) => record ?? []),
    };
  };
}

function prepareListRecordsAfter(database: Queryable): SyncStore['listRecordsAfter'] {
  const statement = database
    .select(RECORD_COLUMNS)
    .from(records)
    .where(
      and(
        eq(records.accountId, placeholder('accountId')),
        gt(records.revision, placeholder('cursor')),
        lte(records.revision, placeholder('revision')),
      ),
    )
    .orderBy(records.revision)
    .limit(MAX_SYNC_RECORD_COUNT)
    .prepare('sync_list_records_after');
  return async ({ id: accountId, revision }, cursor) =>
    cursor < revision ? statement.execute({ accountId, cursor, revision }) : [];
}

function prepareSaveChanges(database: Queryable): SyncStore['saveChanges'] {
  const updatedAccount = database.$with('updated_account').as(
    database
      .update(accounts)
      .set({
        ciphertext: sql`${placeholder('ciphertext')}`,
        revision: sql`${placeholder('revision')}`,
        syncEpoch: sql`${placeholder('syncEpoch')}`,
        lockVersion: sql`${accounts.lockVersion} + 1`,
      })
      .where(
        and(
          eq(accounts.id, placeholder('id')),
          eq(accounts.lockVersion, placeholder('lockVersion')),
        ),
      )
      .returning({ id: accounts.id }),
  );
  const upsertedRecords = database.$with('upserted_records').as(
    database
      .insert(records)
      .select(
        sql`SELECT * FROM ${updatedAccount}, unnest(
          ${KEY_ARRAYS},
          ${placeholder('revisions')}::bigint[], ${placeholder('ciphertexts')}::bytea[])`,
      )
      .onConflictDoUpdate({
        target: [records.accountId, records.id, records.type],
        set: { revision: sql`excluded.revision`, ciphertext: sql`excluded.ciphertext` },
      }),
  );
  const statement = database
    .with(updatedAccount, upsertedRecords)
    .select()
    .from(updatedAccount)
    .prepare('sync_save_changes');
  return async (account, rows) => {
    const updatedAccounts = await statement.execute({
      ...account,
      ...toKeyArrays(rows),
      revisions: rows.map(({ revision }) => revision),
      ciphertexts: rows.map(({ ciphertext }) => ciphertext),
    });
    return updatedAccounts.length > 0;
  };
}

export function createSyncStore(database: Queryable): SyncStore {
  return {
    getSnapshot: prepareGetSnapshot(database),
    listRecordsAfter: prepareListRecordsAfter(database),
    saveChanges: prepareSaveChanges(database),
  };
}
