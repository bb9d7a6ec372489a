import { and, eq, gt, sql } from 'drizzle-orm';
import { lockAccount } from '@server/account/accounts';
import { calculateExpiry, toEntitlement } from '@server/billing/entitlement';
import { runTransaction, type Database, type Queryable } from '@server/db/database';
import { monthlyUsage, requestDigests, type AccountRow } from '@server/db/schema';
import { ApiError } from '@server/http/errors';
import { FREE_LIMITS, USAGE_KEY_BY_KIND, getUsageMonth } from '@shared/billing';
import type { CaptureKind } from '@shared/draft';

export interface QuotaRequest {
  kind: CaptureKind;
  /** The keyed digest of the content. While it is stored, the same content is not counted again. */
  digest: Buffer;
  now: Date;
}

type QuotaStatus = 'available' | 'already_counted' | 'exceeded';

const DIGEST_LIFETIME_DAY_COUNT = 1;

async function getQuotaStatus(
  database: Queryable,
  account: AccountRow,
  { kind, digest, now }: QuotaRequest,
): Promise<QuotaStatus> {
  // The counter is read before the digest. In the other order, a concurrent request with the same
  // content could commit between the two reads and make this one appear over the limit.
  const [usage] = await database
    .select()
    .from(monthlyUsage)
    .where(and(eq(monthlyUsage.accountId, account.id), eq(monthlyUsage.month, getUsageMonth(now))));
  const digestCount = await database.$count(
    requestDigests,
    and(
      eq(requestDigests.accountId, account.id),
      eq(requestDigests.digest, digest),
      gt(requestDigests.expiresAt, now),
    ),
  );
  if (digestCount > 0) return 'already_counted';
  const counter = USAGE_KEY_BY_KIND[kind];
  const isBelowLimit = (usage?.[counter] ?? 0) < FREE_LIMITS[counter];
  return isBelowLimit || toEntitlement(account, now).premium ? 'available' : 'exceeded';
}

function createQuotaError(kind: CaptureKind): ApiError {
  const limit = FREE_LIMITS[USAGE_KEY_BY_KIND[kind]];
  return new ApiError('quota_exceeded', `The monthly limit of ${limit} ${kind} drafts is reached.`);
}

async function incrementUsage(
  transaction: Queryable,
  accountId: string,
  { kind, digest, now }: QuotaRequest,
): Promise<void> {
  const counter = USAGE_KEY_BY_KIND[kind];
  const expiresAt = calculateExpiry(now, DIGEST_LIFETIME_DAY_COUNT);
  await transaction
    .insert(monthlyUsage)
    .values({ accountId, month: getUsageMonth(now), [counter]: 1 })
    .onConflictDoUpdate({
      target: [monthlyUsage.accountId, monthlyUsage.month],
      set: { [counter]: sql`${monthlyUsage[counter]} + 1` },
    });
  await transaction
    .insert(requestDigests)
    .values({ accountId, digest, expiresAt })
    .onConflictDoUpdate({
      target: [requestDigests.accountId, requestDigests.digest],
      set: { expiresAt },
    });
}

/** Throws `quota_exceeded` before any model work. It reserves nothing: `consumeQuota` decides. */
export async function checkQuota(
  database: Queryable,
  account: AccountRow,
  request: QuotaRequest,
): Promise<void> {
  const status = await getQuotaStatus(database, account, request);
  if (status === 'exceeded') throw createQuotaError(request.kind);
}

/** Counts one successful draft under the account's row lock, or throws `quota_exceeded`. */
export async function consumeQuota(
  database: Database,
  accountId: string,
  request: QuotaRequest,
): Promise<void> {
  const isExceeded = await runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const status = await getQuotaStatus(transaction, account, request);
    if (status === 'available') await incrementUsage(transaction, accountId, request);
    return status === 'exceeded';
  });
  if (isExceeded) throw createQuotaError(request.kind);
}
