/** Runs the `*.native.test.*` files, which need React Native's runtime, as `platform`. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/client'],
    testMatch: ['**/__tests__/**/*.native.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/dev/testing/jestSetup.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/client/$1',
      '^@(dev|shared)/(.*)$': '<rootDir>/$1/$2',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    // These packages ship ES modules or untranspiled source.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@formatjs|standard-navigation|uuid))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
