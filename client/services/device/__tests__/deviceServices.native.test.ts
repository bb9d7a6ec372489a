import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { FREE_ENTITLEMENT } from '@shared/billing';
import { createDeviceServices, readAppConfig } from '..';
import { PurchaseRefusedError, TRIAL_PLAN_ID } from '../../billing';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

const API_URL = 'https://api.example.test';
const services = createDeviceServices({ apiUrl: API_URL, version: '1', company: null, plans: [] });

describe('readAppConfig', () => {
  test('returns the embedded settings, with no plan on sale', () => {
    const company = { name: 'Example', address: 'Bratislava', email: 'info@example.test' };
    Constants.expoConfig = { version: '1.2.3', extra: { apiUrl: API_URL, company } };
    expect(readAppConfig('http://localhost')).toEqual({
      apiUrl: API_URL,
      version: '1.2.3',
      company,
      plans: [],
    });
  });

  test('needs an embedded or a default API URL', () => {
    Constants.expoConfig = { version: '1.2.3', extra: {} };
    expect(readAppConfig(API_URL)).toMatchObject({ apiUrl: API_URL, company: null });
    expect(() => readAppConfig()).toThrow('API_URL');
  });
});

describe('billing', () => {
  const requestApi = jest.fn(async () => FREE_ENTITLEMENT);
  const billing = services.createBillingService(requestApi);

  test.each(['getEntitlement', 'restore'])("%s reads the server's entitlement", async (method) => {
    expect(await billing[method]()).toEqual(FREE_ENTITLEMENT);
    expect(requestApi.mock.calls).toEqual([['GET', '/entitlement']]);
  });

  test('the trial starts on the server', async () => {
    await billing.purchase(TRIAL_PLAN_ID);
    expect(requestApi.mock.calls).toEqual([['POST', '/entitlement/trial']]);
  });

  test('a paid plan is refused without a request', async () => {
    await expect(billing.purchase('premium_monthly')).rejects.toBeInstanceOf(PurchaseRefusedError);
    expect(requestApi).not.toHaveBeenCalled();
  });

  test("the cancel page is in the platform's store", () => {
    const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
    expect(new URL(billing.manageUrl()).host).toBe(expectedHost);
  });
});

test('system links open Settings and URLs', async () => {
  await services.systemLinks.openSettings();
  await services.systemLinks.openUrl('mailto:info@example.test');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(openURL).toHaveBeenCalledWith('mailto:info@example.test');
});
