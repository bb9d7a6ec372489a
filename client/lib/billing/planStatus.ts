import { TRIAL_DAY_COUNT, isPremiumActive, type Entitlement } from '@shared/billing';
import { DAY_MS } from '@shared/date';

export interface PlanStatus {
  state: 'free' | 'trial' | 'active' | 'expired';
  /** When Premium ends or ended. */
  expiresAt: string | null;
  /** A started day counts as a whole one. */
  remainingTrialDayCount: number;
  canStartTrial: boolean;
}

function getPlanState(entitlement: Entitlement, now: Date): PlanStatus['state'] {
  if (isPremiumActive(entitlement, now)) return entitlement.source === 'trial' ? 'trial' : 'active';
  return entitlement.expiresAt === null ? 'free' : 'expired';
}

export function getPlanStatus(entitlement: Entitlement, now: Date): PlanStatus {
  const { trialEndsAt, expiresAt } = entitlement;
  const remainingMs =
    trialEndsAt === null ? 0 : Math.max(0, Date.parse(trialEndsAt) - now.getTime());
  return {
    state: getPlanState(entitlement, now),
    expiresAt,
    // Capped, because the device's clock can be slightly behind the server's.
    remainingTrialDayCount: Math.min(TRIAL_DAY_COUNT, Math.ceil(remainingMs / DAY_MS)),
    canStartTrial: trialEndsAt === null,
  };
}
