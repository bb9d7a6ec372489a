import path from 'node:path';
import { defineConfig } from 'vitest/config';

const BUNDLE_TEST_PATH = 'scripts/__tests__/bundles.test.ts';

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: {
    alias: {
      '@': path.resolve('client'),
      '@dev': path.resolve('dev'),
      '@server': path.resolve('server'),
      '@shared': path.resolve('shared'),
    },
  },
  test: {
    // Files named *.native.test.* need the React Native runtime and run under Jest.
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['**/__tests__/**/*.test.ts'], exclude: [BUNDLE_TEST_PATH] },
      },
      // Bundling takes every core, so it runs after the other tests.
      {
        extends: true,
        test: { name: 'bundles', include: [BUNDLE_TEST_PATH], sequence: { groupOrder: 1 } },
      },
    ],
  },
});
