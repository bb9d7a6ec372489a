import { type Entitlement, entitlementSchema } from '@shared/billing';
import { PurchaseRefusedError, TRIAL_PLAN_ID } from '../billing';
import type { ApiRequester, BillingService } from '../types';

export const SUBSCRIPTION_PAGE_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

/**
 * Creates the release BillingService. It reads the entitlement that the server holds and starts
 * the trial there. It has no connection to a store, so it refuses every other plan.
 */
export function createServerBilling(
  requestApi: ApiRequester,
  subscriptionPageUrl: string,
): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    return entitlementSchema.parse(await requestApi('GET', '/entitlement'));
  }

  return {
    getEntitlement,
    async purchase(planId) {
      if (planId !== TRIAL_PLAN_ID) throw new PurchaseRefusedError(planId);
      return entitlementSchema.parse(await requestApi('POST', '/entitlement/trial'));
    },
    restore: getEntitlement,
    manageUrl: () => subscriptionPageUrl,
  };
}
