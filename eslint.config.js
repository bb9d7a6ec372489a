const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const DEV = { regex: '^(@|(\\.\\./)+)dev/', message: 'Release code must not import from dev/.' };
const SERVER = { regex: '^(@|(\\.\\./)+)server/', message: 'This layer must not import server/.' };
const CLIENT = { regex: '^(@/|(\\.\\./)+client/)', message: 'This layer must not import client/.' };
const NODE = { regex: '^node:', message: 'Node modules do not exist on Hermes.' };
const SCREENS = { regex: '^(@/|(\\.\\./)+)screens/', message: 'Only navigation imports screens.' };
const ICON_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the package root adds 1.9 MB.',
};
const DEVICE_SERVICES = {
  regex: '/services/device/',
  message: 'Use the AppServices interfaces; entry points pass the implementations in.',
};
const USER_INTERFACE = {
  regex:
    '^(react($|-)|expo($|-)|@react-n|zustand|(@/|(\\.\\./)+)(components|hooks|stores|navigation)/)',
  message: 'client/lib runs under Node and must not import React, Expo or the UI layers.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const CLIENT_RESTRICTIONS = [DEV, SERVER, NODE, ICON_ROOT];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'dev/browser/public/vendor', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript reports unresolved and mistyped imports.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['shared/**/*.ts'], [DEV, SERVER, CLIENT, NODE]),
  restrictImports(['server/**/*.ts', 'scripts/**/*.ts'], [DEV, CLIENT]),
  restrictImports(['client/**/*.{ts,tsx}'], CLIENT_RESTRICTIONS),
  restrictImports(['client/screens/**/*.{ts,tsx}'], [...CLIENT_RESTRICTIONS, DEVICE_SERVICES]),
  restrictImports(
    ['client/{components,hooks,stores}/**/*.{ts,tsx}'],
    [...CLIENT_RESTRICTIONS, DEVICE_SERVICES, SCREENS],
  ),
  restrictImports(
    ['client/lib/**/*.ts'],
    [...CLIENT_RESTRICTIONS, DEVICE_SERVICES, SCREENS, USER_INTERFACE],
  ),
  {
    files: ['{client,shared}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'Locale' },
          { object: 'Intl', property: 'DisplayNames' },
        ].map((member) => ({ ...member, message: 'Hermes does not implement it.' })),
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
        { object: 'Alert', property: 'alert', message: 'Use showDialog.' },
      ],
    },
  },
]);
