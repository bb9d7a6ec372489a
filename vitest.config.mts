import path from 'node:path';
import { defineConfig } from 'vitest/config';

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
    include: ['**/__tests__/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.*'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
