import { calculateExpiry, updatePremium, type PremiumColumns } from '@server/billing/entitlement';
import type { AppDependencies } from '@server/dependencies';
import { TRIAL_DAY_COUNT } from '@shared/billing';

const STORE_NAME = 'fake_store';
const SUBSCRIPTION_DAY_COUNT = 30;

export const ENTITLEMENT_STATES = ['free', 'trial', 'active', 'expired'] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

function getPremiumColumns(state: EntitlementState, now: Date): Partial<PremiumColumns> {
  const trialEndsAt = calculateExpiry(now, TRIAL_DAY_COUNT);
  const renewsAt = calculateExpiry(now, SUBSCRIPTION_DAY_COUNT);
  return {
    free: { premiumSource: null, premiumExpiresAt: null, trialEndsAt: null },
    trial: { premiumSource: 'trial', premiumExpiresAt: trialEndsAt, trialEndsAt },
    active: { premiumSource: STORE_NAME, premiumExpiresAt: renewsAt },
    expired: {
      premiumSource: STORE_NAME,
      premiumExpiresAt: calculateExpiry(now, -1),
      trialEndsAt: calculateExpiry(now, -1 - SUBSCRIPTION_DAY_COUNT),
    },
  }[state];
}

export function setEntitlementState(
  { database, getNow }: AppDependencies,
  accountId: string,
  state: EntitlementState,
): Promise<void> {
  return updatePremium(database, accountId, getPremiumColumns(state, getNow()));
}
