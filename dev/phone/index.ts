import '@/cryptoPolyfill';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices, readAppConfig } from '@/services/device';
import type { AppServices } from '@/services/types';
import { BILLING_SCENARIOS, FAKE_PLANS, FakeBilling, type BillingScenario } from '@dev/FakeBilling';

/** The dev API runs on the computer that serves this bundle. */
function getDevApiUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra?.devApiPort}`;
}

let billingScenario: BillingScenario = 'normal';
void registerDevMenuItems(
  BILLING_SCENARIOS.map((scenario) => ({
    name: `Billing scenario: ${scenario}`,
    callback: () => void (billingScenario = scenario),
  })),
);

const deviceServices = createDeviceServices({
  ...readAppConfig(getDevApiUrl()),
  plans: FAKE_PLANS,
});
const services: AppServices = {
  ...deviceServices,
  createBillingService: (requestApi) =>
    new FakeBilling({
      serverBilling: deviceServices.createBillingService(requestApi),
      requestApi,
      getScenario: () => billingScenario,
    }),
};

registerRootComponent(() => createElement(App, { services }));
