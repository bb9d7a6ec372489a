import { SUBSCRIPTION_PAGE_URLS, createServerBilling } from '@/services/device/serverBilling';
import type { ApiRequester, AppServices } from '@/services/types';
import { FAKE_PLANS, FakeBilling } from '@dev/FakeBilling';
import { version } from '../../../package.json';
import { getFakeSetting } from '../fakeSettings';
import type { PreviewConfig } from '../previewConfig';
import { cacheStorage } from './cacheStorage';
import { databaseOpener } from './databaseOpener';
import { DateInput } from './DateInput';
import { fileExporter } from './fileExporter';
import { secretStore } from './secretStore';
import { createTextRecognizer } from './textRecognizer';

declare global {
  interface Window {
    /** The app's authenticated requester, with which the dev panel calls the dev routes. */
    requestApi?: ApiRequester;
  }
}

export function createBrowserServices(config: PreviewConfig): AppServices {
  return {
    config: { apiUrl: config.apiUrl, version, company: null, plans: FAKE_PLANS },
    databaseOpener,
    secretStore,
    textRecognizer: createTextRecognizer(config),
    cacheStorage,
    fileExporter,
    datePicker: { presentation: 'inline', Picker: DateInput },
    systemLinks: {
      openSettings: async () =>
        window.alert('A phone opens Settings here. In a browser, use the site’s permissions.'),
      openUrl: async (url) => window.alert(`A phone opens ${url} here.`),
    },
    deviceAuthenticator: {
      isAvailable: async () => getFakeSetting('deviceAuthentication') !== 'unavailable',
      authenticateUser: async () => getFakeSetting('deviceAuthentication') === 'accepted',
      setSnapshotProtection: async () => undefined,
    },
    setSystemAppearance: () => undefined,
    createBillingService(requestApi) {
      window.requestApi = requestApi;
      return new FakeBilling({
        serverBilling: createServerBilling(requestApi, SUBSCRIPTION_PAGE_URLS.appStore),
        requestApi,
        getScenario: () => getFakeSetting('billingScenario'),
      });
    },
  };
}
