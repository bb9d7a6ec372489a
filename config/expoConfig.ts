import type { ExpoConfig } from 'expo/config';
import { THEME_COLORS } from '../client/constants/theme';
import { version } from '../package.json';
import { readBuildSettings, type Environment } from './buildSettings';
import { BLOCKED_ANDROID_PERMISSIONS, USAGE_DESCRIPTIONS } from './permissions';
import { withoutMlKitMetrics } from './withoutMlKitMetrics';

/** Distinct identifiers let the variants be installed side by side, each with its own data. */
const IDENTITY_BY_VARIANT = {
  development: { name: 'Sutura Dev', identifierSuffix: '.dev' },
  preview: { name: 'Sutura Preview', identifierSuffix: '.preview' },
  production: { name: 'Sutura', identifierSuffix: '' },
};

function createPlugins(assetDirectory: string, isDevelopment: boolean): ExpoConfig['plugins'] {
  const { light, dark } = THEME_COLORS;
  return [
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-camera', { barcodeScannerEnabled: false }],
    // `microphonePermission: false` here would block dictation on Android.
    'expo-image-picker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: light.accent, dark: dark.accent } } } },
    ],
    [
      'expo-splash-screen',
      {
        imageWidth: 120,
        image: `${assetDirectory}/splash-light.png`,
        backgroundColor: light.background,
        dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: dark.background },
      },
    ],
  ];
}

/** `assetDirectory` is relative to the Expo project that loads the config. */
export function createExpoConfig(environment: Environment, assetDirectory: string): ExpoConfig {
  const { variant, identifier, easProjectId, ...embeddedSettings } = readBuildSettings(environment);
  const { name, identifierSuffix } = IDENTITY_BY_VARIANT[variant];
  const isDevelopment = variant === 'development';
  return withoutMlKitMetrics({
    name,
    slug: 'sutura',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: THEME_COLORS.light.accent,
    icon: `${assetDirectory}/icon.png`,
    updates: { enabled: false },
    locales: Object.fromEntries(
      Object.entries(USAGE_DESCRIPTIONS).map(([locale, ios]) => [locale, { ios }]),
    ),
    ios: {
      bundleIdentifier: identifier + identifierSuffix,
      supportsTablet: true,
      infoPlist: {
        ...USAGE_DESCRIPTIONS.en,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    android: {
      package: identifier + identifierSuffix,
      // A restored database would lack its key, which never leaves the keystore.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: THEME_COLORS.dark.background,
      },
    },
    plugins: createPlugins(assetDirectory, isDevelopment),
    experiments: { reactCompiler: true },
    extra: { ...embeddedSettings, eas: { projectId: easProjectId } },
  });
}
