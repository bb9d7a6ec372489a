import Constants from 'expo-constants';
import type { AppConfig } from '../types';

/** The `extra` field of `app.config.ts`. Expo's serialization does not preserve null. */
export interface EmbeddedSettings {
  apiUrl?: string;
  company?: NonNullable<AppConfig['company']>;
}

/** Reads the settings embedded at build time. `defaultApiUrl` applies when API_URL was unset. */
export function readAppConfig(defaultApiUrl?: string): AppConfig {
  const { version = '', extra } = Constants.expoConfig ?? {};
  const { apiUrl = defaultApiUrl, company }: EmbeddedSettings = extra ?? {};
  if (!apiUrl) throw new Error('The app was built without API_URL.');
  return { apiUrl, version, company: company ?? null, plans: [] };
}
