/** The `planId` for which `BillingService.purchase` starts the free trial. */
export const TRIAL_PLAN_ID = 'trial';

/** `BillingService.purchase` rejects with this when the plan was not sold and nothing was charged. */
export class PurchaseRefusedError extends Error {
  constructor(planId: string) {
    super(`The purchase of plan "${planId}" was refused.`);
    this.name = 'PurchaseRefusedError';
  }
}
