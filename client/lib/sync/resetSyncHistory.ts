import { getValue, setValues } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import { markProfilePending } from './profileSync';

/**
 * Discards every revision and marks all data as pending, for a server whose history no longer
 * matches this device's. `syncEpoch` is null when the new epoch is not known yet.
 */
export async function resetSyncHistory(
  connection: SqlConnection,
  syncEpoch: string | null,
): Promise<void> {
  await connection.executeScript(`
    UPDATE entries SET revision = 0, is_pending = 1;
    UPDATE milestones SET revision = 0, is_pending = 1;
    UPDATE badges SET is_pending = 1;
    UPDATE conflicts SET is_pending = 1 WHERE resolved_at IS NOT NULL;
  `);
  const profile = markProfilePending(await getValue(connection, 'profile'));
  await setValues(connection, { cursor: 0, syncEpoch, isPullIncomplete: true, profile });
}
