import { z } from 'zod';
import type { YearMonth } from '@shared/date';
import { countSchema, timestampSchema } from '@shared/validation';

/** Scans and voice records per UTC month; milestones in total. */
export const FREE_LIMITS = { scans: 10, voice: 10, milestones: 3 };
export const TRIAL_DAY_COUNT = 14;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  /** Stays set after the trial ends, which marks the trial as used. */
  trialEndsAt: timestampSchema.nullable(),
  /** The end of Premium, trial included. Null when there is no end. */
  expiresAt: timestampSchema.nullable(),
  /** `none`, `trial`, `grant` or the name of a store. */
  source: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  trialEndsAt: null,
  expiresAt: null,
  source: 'none',
};

export const usageSchema = z.object({
  month: z.string().regex(/^\d{4}-\d{2}$/),
  scans: countSchema,
  voice: countSchema,
});
export type Usage = z.infer<typeof usageSchema>;
export const USAGE_KEY_BY_KIND = { scan: 'scans', voice: 'voice' } as const;

/** Checks `expiresAt` as well as `premium`, because a cached entitlement expires offline too. */
export function isPremiumActive(entitlement: Entitlement, now: Date): boolean {
  const { premium, expiresAt } = entitlement;
  return premium && (expiresAt === null || Date.parse(expiresAt) > now.getTime());
}

/** Returns the UTC month in which usage at `now` is counted. */
export function getUsageMonth(now: Date): YearMonth {
  return now.toISOString().slice(0, 7);
}
