import { existsSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { LOCALES } from '@shared/profile';
import { runExpoCommand } from '../../scripts/expoCli';
import { PRODUCTION_ENVIRONMENT } from './productionEnvironment';

let config, ios, android;

function getAttributes(xmlElements) {
  return xmlElements.map((element) => element.$);
}

beforeAll(async () => {
  const commandArguments = ['config', '--type', 'introspect', '--json'];
  config = JSON.parse(
    await runExpoCommand(commandArguments, { environment: PRODUCTION_ENVIRONMENT }),
  );
  ({ ios, android } = config._internal.modResults);
});

test('production has the plain name and identifiers, the API URL and the company', () => {
  expect(config).toMatchObject({
    name: 'Sutura',
    ios: { bundleIdentifier: 'app.sutura.logbook' },
    android: { package: 'app.sutura.logbook' },
    extra: { apiUrl: 'https://api.example.test', company: { name: 'Príklad s.r.o.' } },
  });
});

test('SQLCipher is compiled in on both platforms', () => {
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
});

test('Android requests only the permissions that are used', () => {
  const permissionNames = getAttributes(android.manifest.manifest['uses-permission'])
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map((attributes) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android has no backup, cleartext traffic, background service or metrics backend', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  expect(getAttributes(application.service)).toEqual([
    { 'android:name': expect.stringMatching(/TransportBackendDiscovery$/), 'tools:node': 'remove' },
  ]);
});

test('iOS requires HTTPS and has no background mode or update service', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('every iOS permission has its own text in each language', () => {
  // expo-dev-launcher adds the local network text, and a build phase strips it from releases.
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  expect(usageKeys.sort()).toEqual(
    ['Camera', 'FaceID', 'Microphone', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`),
  );
  for (const key of usageKeys) {
    const texts = LOCALES.map((locale) => config.locales[locale].ios[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(LOCALES.length);
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
  }
});

test('the icon and splash images exist', () => {
  const imagePaths = [...new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g))];
  expect(imagePaths).toHaveLength(4);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
