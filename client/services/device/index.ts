import { openSettings, openURL } from 'expo-linking';
import { Appearance, Platform } from 'react-native';
import type { AppConfig, AppServices } from '../types';
import { cacheStorage } from './cacheStorage';
import { databaseOpener } from './databaseOpener';
import { datePicker } from './datePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { fileExporter } from './fileExporter';
import { secretStore } from './secretStore';
import { SUBSCRIPTION_PAGE_URLS, createServerBilling } from './serverBilling';
import { textRecognizer } from './textRecognizer';

export { readAppConfig } from './appConfig';

export function createDeviceServices(config: AppConfig): AppServices {
  const { appStore, playStore } = SUBSCRIPTION_PAGE_URLS;
  return {
    config,
    databaseOpener,
    secretStore,
    textRecognizer,
    cacheStorage,
    fileExporter,
    datePicker,
    systemLinks: { openSettings, openUrl: async (url) => void (await openURL(url)) },
    deviceAuthenticator,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    createBillingService: (requestApi) =>
      createServerBilling(requestApi, Platform.OS === 'android' ? playStore : appStore),
  };
}
