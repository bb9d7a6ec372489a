import { afterEach, expect, test, vi } from 'vitest';
import { createApiClient } from '@/lib/api';
import { PurchaseRefusedError, TRIAL_PLAN_ID } from '@/services/billing';
import { SUBSCRIPTION_PAGE_URLS, createServerBilling } from '@/services/device/serverBilling';
import { registerTestServer } from '@dev/testing/suiteServer';
import { FREE_ENTITLEMENT } from '@shared/billing';
import {
  FAKE_PLANS,
  FakeBilling,
  SLOW_RESTORE_DELAY_MS,
  type BillingScenario,
} from '../FakeBilling';

const server = registerTestServer({ overrides: { getNow: () => new Date('2026-03-01T10:00Z') } });

afterEach(() => vi.useRealTimers());

async function createBilling(scenario: BillingScenario = 'normal') {
  const { requestApi } = createApiClient({
    apiUrl: server.url,
    tokens: await server.signIn(),
    saveTokens: vi.fn(),
    onSessionEnd: vi.fn(),
  });
  const serverBilling = createServerBilling(requestApi, SUBSCRIPTION_PAGE_URLS.playStore);
  const billing = new FakeBilling({ serverBilling, requestApi, getScenario: () => scenario });
  return { billing, serverBilling, requestApi };
}

test('a new account is free', async () => {
  const { billing } = await createBilling();
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  expect(billing.manageUrl()).toBe(SUBSCRIPTION_PAGE_URLS.playStore);
});

test('the trial lasts 14 days and starts once', async () => {
  const { billing } = await createBilling();
  expect(await billing.purchase(TRIAL_PLAN_ID)).toEqual({
    premium: true,
    trialEndsAt: '2026-03-15T10:00:00.000Z',
    expiresAt: '2026-03-15T10:00:00.000Z',
    source: 'trial',
  });
  await expect(billing.purchase(TRIAL_PLAN_ID)).rejects.toMatchObject({
    code: 'trial_already_used',
  });
});

test.each(FAKE_PLANS)('buying $id activates Premium on the server', async ({ id }) => {
  const { billing, requestApi } = await createBilling();
  const entitlement = await billing.purchase(id);
  expect(entitlement).toMatchObject({ premium: true, trialEndsAt: null });
  expect(await requestApi('GET', '/entitlement')).toEqual(entitlement);
});

test('an expired subscription is not restored, and can be bought again', async () => {
  const { billing, requestApi } = await createBilling();
  await requestApi('PUT', '/dev/entitlement', { state: 'expired' });
  expect(await billing.restore()).toMatchObject({
    premium: false,
    expiresAt: '2026-02-28T10:00:00.000Z',
  });
  expect(await billing.purchase('premium_yearly')).toMatchObject({ premium: true });
});

test.each([
  ['refusedPurchase', 'premium_monthly'],
  ['refusedPurchase', TRIAL_PLAN_ID],
  ['normal', 'unknown_plan'],
] as const)('scenario %s refuses %s and changes nothing', async (scenario, planId) => {
  const { billing } = await createBilling(scenario);
  await expect(billing.purchase(planId)).rejects.toBeInstanceOf(PurchaseRefusedError);
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('a slow restore answers only after its delay', async () => {
  const { billing, serverBilling } = await createBilling('slowRestore');
  const entitlement = await billing.purchase('premium_monthly');
  const restoreSpy = vi.spyOn(serverBilling, 'restore');
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  const restoredEntitlement = billing.restore();
  await vi.advanceTimersByTimeAsync(SLOW_RESTORE_DELAY_MS - 1);
  expect(restoreSpy).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  vi.useRealTimers();

  expect(await restoredEntitlement).toEqual(entitlement);
});
