import { awardBadges, getValues, querySingleRow, setValues } from '@/lib/db';
import { isSameJson } from '@/lib/isSameJson';
import type { SqlConnection } from '@/services/types';
import type { SyncReply } from '@shared/api';
import { confirmBadges, mergeBadges } from './badgeSync';
import { confirmResolutions, mergeConflicts } from './conflictSync';
import { mergeProfile } from './profileSync';
import { applyRecords } from './recordSync';
import { ACCOUNT_VALUE_KEYS, type AccountValues, type SyncBatch } from './syncBatch';

async function countChangedRows(connection: SqlConnection): Promise<number> {
  const sql = 'SELECT total_changes() AS rowCount';
  return (await querySingleRow<{ rowCount: number }>(connection, sql)).rowCount;
}

async function applyAccountValues(
  connection: SqlConnection,
  sent: AccountValues,
  reply: SyncReply,
): Promise<void> {
  const stored = await getValues(connection, ACCOUNT_VALUE_KEYS);
  const merged: AccountValues = {
    profile: mergeProfile(stored.profile, sent.profile, reply.profile),
    hasProfile: true,
    // A scan or a purchase that finished during the request is newer than the reply.
    usage: isSameJson(stored.usage, sent.usage) ? reply.usage : stored.usage,
    entitlement: isSameJson(stored.entitlement, sent.entitlement)
      ? reply.entitlement
      : stored.entitlement,
  };
  if (ACCOUNT_VALUE_KEYS.some((key) => !isSameJson(merged[key], stored[key]))) {
    await setValues(connection, merged);
  }
}

/** Stores `reply` and its cursor. Returns true when data that screens show has changed. */
export async function applyReply(
  connection: SqlConnection,
  { request, accountValues }: SyncBatch,
  reply: SyncReply,
): Promise<boolean> {
  const { cursor, syncEpoch, hasMore } = reply;
  await setValues(connection, { cursor, syncEpoch, isPullIncomplete: hasMore });
  await confirmBadges(connection, request.badges);
  await confirmResolutions(connection, request.resolvedConflictIds);

  const initialRowCount = await countChangedRows(connection);
  await applyRecords(connection, 'milestone', request, reply);
  await applyRecords(connection, 'entry', request, reply);
  await mergeBadges(connection, reply.badges);
  await mergeConflicts(connection, reply.conflicts);
  await applyAccountValues(connection, accountValues, reply);
  if (!hasMore) await awardBadges(connection);
  return (await countChangedRows(connection)) > initialRowCount;
}
