import { eq } from 'drizzle-orm';
import { getAccount, lockAccount } from '@server/account/accounts';
import { runTransaction, type Database, type Queryable } from '@server/db/database';
import { accounts, type AccountRow } from '@server/db/schema';
import { ApiError } from '@server/http/errors';
import {
  FREE_ENTITLEMENT,
  TRIAL_DAY_COUNT,
  isPremiumActive,
  type Entitlement,
} from '@shared/billing';
import { DAY_MS } from '@shared/date';

export type PremiumColumns = Pick<AccountRow, 'premiumSource' | 'premiumExpiresAt' | 'trialEndsAt'>;

export function calculateExpiry(now: Date, dayCount: number): Date {
  return new Date(now.getTime() + dayCount * DAY_MS);
}

export function toEntitlement(account: PremiumColumns, now: Date): Entitlement {
  const entitlement = {
    premium: account.premiumSource !== null,
    trialEndsAt: account.trialEndsAt?.toISOString() ?? null,
    expiresAt: account.premiumExpiresAt?.toISOString() ?? null,
    source: account.premiumSource ?? FREE_ENTITLEMENT.source,
  };
  return { ...entitlement, premium: isPremiumActive(entitlement, now) };
}

export async function getEntitlement(
  database: Queryable,
  accountId: string,
  now: Date,
): Promise<Entitlement> {
  return toEntitlement(await getAccount(database, accountId), now);
}

export async function updatePremium(
  database: Queryable,
  accountId: string,
  columns: Partial<PremiumColumns>,
): Promise<void> {
  await database.update(accounts).set(columns).where(eq(accounts.id, accountId));
}

/** Starts the account's only trial. Premium that lasts longer than the trial is not shortened. */
export function startTrial(database: Database, accountId: string, now: Date): Promise<Entitlement> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (account.trialEndsAt) {
      throw new ApiError('trial_already_used', 'The account has already used its trial.');
    }
    const trialEndsAt = calculateExpiry(now, TRIAL_DAY_COUNT);
    const columns = toEntitlement(account, trialEndsAt).premium
      ? { trialEndsAt }
      : { trialEndsAt, premiumSource: 'trial', premiumExpiresAt: trialEndsAt };
    await updatePremium(transaction, accountId, columns);
    return toEntitlement({ ...account, ...columns }, now);
  });
}
