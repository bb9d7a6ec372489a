import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '@server/db/database';
import { accounts, deletedAccounts, signInCodes } from '@server/db/schema';
import { clearRateLimits } from '@server/http/rateLimit';

/** Erases every row of `accountIds` and keeps only the ids. Call it in a transaction. */
export async function deleteAccounts(transaction: Queryable, accountIds: string[]): Promise<void> {
  const idArray = sql`${sql.param(accountIds)}::uuid[]`;
  await transaction
    .insert(deletedAccounts)
    .select(sql`SELECT unnest(${idArray})`)
    .onConflictDoNothing();
  // The tables that are keyed by account id cascade.
  const erasedAccounts = await transaction
    .delete(accounts)
    .where(sql`${accounts.id} = ANY(${idArray})`)
    .returning({ id: accounts.id, emailDigest: accounts.emailDigest });
  for (const { id, emailDigest } of erasedAccounts) {
    await transaction.delete(signInCodes).where(eq(signInCodes.emailDigest, emailDigest));
    await clearRateLimits(transaction, [id, emailDigest.toString('hex')]);
  }
}
