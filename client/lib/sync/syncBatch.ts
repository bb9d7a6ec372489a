import { getProgress, getValues, type KeyValues } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { ProfilePatch, SyncRequest } from '@shared/api';
import { getToday } from '@shared/date';
import type { Badge } from '@shared/progress';
import { readPendingBadges } from './badgeSync';
import { readPendingResolutionIds } from './conflictSync';
import { createProfilePatch } from './profileSync';
import { readRecordWrites, type BatchOptions, type RecordWrites } from './recordSync';

export const ACCOUNT_VALUE_KEYS = ['profile', 'hasProfile', 'usage', 'entitlement'] as const;
export type AccountValues = Pick<KeyValues, (typeof ACCOUNT_VALUE_KEYS)[number]>;

interface Uploads extends RecordWrites {
  badges: Badge[];
  resolvedConflictIds: string[];
  profile: ProfilePatch;
}

export interface SyncBatch {
  request: SyncRequest & Uploads;
  /** The values when `request` was built, to detect changes made while it is in flight. */
  accountValues: AccountValues;
  hasUploads: boolean;
}

export async function readBatch(
  connection: SqlConnection,
  options: BatchOptions,
): Promise<SyncBatch> {
  const { deviceId, cursor, syncEpoch, isPullIncomplete, ...accountValues } = await getValues(
    connection,
    ['deviceId', 'cursor', 'syncEpoch', 'isPullIncomplete', ...ACCOUNT_VALUE_KEYS],
  );
  const uploads: Uploads = {
    ...(await readRecordWrites(connection, options)),
    badges: await readPendingBadges(connection),
    resolvedConflictIds: await readPendingResolutionIds(connection),
    profile: createProfilePatch(accountValues.profile),
  };
  const progress = isPullIncomplete ? {} : await getProgress(connection, getToday());
  return {
    request: {
      deviceId,
      cursor,
      syncEpoch,
      maxPageBytes: options.maxByteCount,
      progress,
      ...uploads,
    },
    accountValues,
    hasUploads: Object.values(uploads).some((upload) => Object.keys(upload).length > 0),
  };
}
