import { waitForDelay } from '@/lib/waitForDelay';
import { PurchaseRefusedError, TRIAL_PLAN_ID } from '@/services/billing';
import type { ApiRequester, BillingService, SubscriptionPlan } from '@/services/types';
import type { Entitlement } from '@shared/billing';

export const FAKE_PLANS: SubscriptionPlan[] = [
  { id: 'premium_monthly', period: 'month', priceCents: 599, currency: 'EUR' },
  { id: 'premium_yearly', period: 'year', priceCents: 4999, currency: 'EUR' },
];

export const SLOW_RESTORE_DELAY_MS = 5000;

export const BILLING_SCENARIOS = ['normal', 'refusedPurchase', 'slowRestore'] as const;
export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

interface FakeBillingOptions {
  /** The release service, which reads the entitlement and starts the trial. */
  serverBilling: BillingService;
  requestApi: ApiRequester;
  getScenario: () => BillingScenario;
}

/** A store that sells `FAKE_PLANS` without payment, by setting the dev server's entitlement. */
export class FakeBilling implements BillingService {
  constructor(private readonly options: FakeBillingOptions) {}

  getEntitlement(): Promise<Entitlement> {
    return this.options.serverBilling.getEntitlement();
  }

  async purchase(planId: string): Promise<Entitlement> {
    const { serverBilling, requestApi, getScenario } = this.options;
    if (getScenario() === 'refusedPurchase') throw new PurchaseRefusedError(planId);
    if (planId === TRIAL_PLAN_ID) return serverBilling.purchase(planId);
    if (!FAKE_PLANS.some((plan) => plan.id === planId)) throw new PurchaseRefusedError(planId);
    await requestApi('PUT', '/dev/entitlement', { state: 'active' });
    return serverBilling.getEntitlement();
  }

  async restore(): Promise<Entitlement> {
    if (this.options.getScenario() === 'slowRestore') {
      await waitForDelay(SLOW_RESTORE_DELAY_MS);
    }
    return this.options.serverBilling.restore();
  }

  manageUrl(): string {
    return this.options.serverBilling.manageUrl();
  }
}
