import { getProgress, getValues, listBadges, type RecordTable } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { Conflict, DataExport } from '@shared/api';
import type { LocalDate } from '@shared/date';
import type { Profile } from '@shared/profile';

/** A row that is pending, deleted or both. */
export interface RowChange {
  id: string;
  revision: number;
  updatedAt: string;
}

/** What the device knows that the server's export may not reflect. */
export interface DeviceChanges extends Record<RecordTable, RowChange[]> {
  profileFields: (keyof Profile)[];
  resolvedConflictIds: string[];
}

export interface AccountSnapshot {
  data: Pick<DataExport, 'user' | 'badges' | 'progress' | 'usage' | 'entitlement' | 'conflicts'>;
  changes: DeviceChanges;
}

function listRowChanges(connection: SqlConnection, table: RecordTable): Promise<RowChange[]> {
  return connection.queryRows<RowChange>(
    `SELECT id, revision, updated_at AS updatedAt FROM ${table}
     WHERE is_pending = 1 OR deleted_at IS NOT NULL`,
  );
}

async function listStoredConflicts(connection: SqlConnection): Promise<Conflict[]> {
  const rows = await connection.queryRows<{ json: string }>(
    `SELECT json_object('id', id, 'recordType', record_type, 'recordId', record_id,
       'record', json(record), 'resolvedAt', resolved_at) AS json
     FROM conflicts`,
  );
  return rows.map(({ json }) => JSON.parse(json) as Conflict);
}

/** Reads the personal data other than entries and milestones. */
export async function readAccount(
  connection: SqlConnection,
  today: LocalDate,
): Promise<AccountSnapshot> {
  const keys = ['account', 'profile', 'usage', 'entitlement'] as const;
  const { account, profile, usage, entitlement } = await getValues(connection, keys);
  if (account === null) throw new Error('The local database has no "account" value.');
  const conflicts = await listStoredConflicts(connection);
  return {
    data: {
      user: { ...account, ...profile.values },
      entitlement,
      usage: usage ? [usage] : [],
      progress: await getProgress(connection, today),
      badges: await listBadges(connection),
      conflicts: conflicts.filter(({ resolvedAt }) => !resolvedAt),
    },
    changes: {
      entries: await listRowChanges(connection, 'entries'),
      milestones: await listRowChanges(connection, 'milestones'),
      profileFields: profile.pendingFields,
      resolvedConflictIds: conflicts.filter(({ resolvedAt }) => resolvedAt).map(({ id }) => id),
    },
  };
}
