import { expect, test } from 'vitest';
import easConfig from '../../eas.json';
import { readBuildSettings } from '../buildSettings';
import { PRODUCTION_ENVIRONMENT } from './productionEnvironment';

test.each(Object.entries(easConfig.build))(
  'EAS profile %s builds that variant',
  (name, { env }) => {
    expect(readBuildSettings({ ...PRODUCTION_ENVIRONMENT, ...env }).variant).toBe(name);
  },
);

test('a development build needs no variable, and may use HTTP', () => {
  expect(readBuildSettings({})).toEqual({
    variant: 'development',
    identifier: 'app.sutura.logbook',
  });
  expect(readBuildSettings({ API_URL: ' http://localhost:3000/ ' }).apiUrl).toBe(
    'http://localhost:3000',
  );
});

test.each([
  ['API_URL', undefined, 'API_URL must be an https:// URL'],
  ['API_URL', 'http://api.example.test', 'API_URL must be an https:// URL'],
  ['API_URL', 'api.example.test', 'API_URL must be an https:// URL'],
  ['COMPANY_NAME', undefined, 'COMPANY_NAME is required'],
  ['COMPANY_ADDRESS', '  ', 'COMPANY_ADDRESS is required'],
  ['COMPANY_EMAIL', 'privacy', 'COMPANY_EMAIL must be an email address'],
  ['APP_VARIANT', 'prod', 'APP_VARIANT must be development, preview or production'],
  ['APP_IDENTIFIER', 'my-app', 'APP_IDENTIFIER must be a reverse domain name'],
])('a production build refuses %s = %j', (name, value, expectedMessage) => {
  expect(() => readBuildSettings({ ...PRODUCTION_ENVIRONMENT, [name]: value })).toThrow(
    expectedMessage,
  );
});

test('an EAS build without APP_VARIANT is checked as its profile', () => {
  expect(() => readBuildSettings({ EAS_BUILD_PROFILE: 'production' })).toThrow('COMPANY_NAME');
});

test('a preview build needs an HTTPS API but no company', () => {
  const { API_URL } = PRODUCTION_ENVIRONMENT;
  expect(() => readBuildSettings({ APP_VARIANT: 'preview' })).toThrow('API_URL');
  expect(readBuildSettings({ APP_VARIANT: 'preview', API_URL }).company).toBeUndefined();
});
