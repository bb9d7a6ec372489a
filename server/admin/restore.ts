import { sql } from 'drizzle-orm';
import { deleteAccounts } from '@server/account/deleteAccounts';
import { runTransaction, type Database, type Queryable } from '@server/db/database';
import { accounts, deletedAccounts, sessions, signInCodes } from '@server/db/schema';

export async function listDeletedAccountIds(database: Queryable): Promise<string[]> {
  const rows = await database.select().from(deletedAccounts).orderBy(deletedAccounts.id);
  return rows.map(({ id }) => id);
}

/**
 * Prepares a restored backup for service. The new epochs make devices upload everything again.
 * Sessions and codes are deleted, because the backup may hold ones that were revoked since.
 */
export function completeRestore(database: Database, deletedAccountIds: string[]): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteAccounts(transaction, deletedAccountIds);
    await transaction.delete(sessions);
    await transaction.delete(signInCodes);
    await transaction
      .update(accounts)
      .set({ syncEpoch: sql`gen_random_uuid()`, lockVersion: sql`${accounts.lockVersion} + 1` });
  });
}
