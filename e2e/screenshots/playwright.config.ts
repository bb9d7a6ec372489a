import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const DEVICE_BY_LANGUAGE = {
  en: { locale: 'en-GB', viewport: LARGE_PHONE },
  sk: { locale: 'sk-SK', viewport: SMALL_PHONE },
  cs: { locale: 'cs-CZ', viewport: SMALL_PHONE },
};

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: (['dark', 'light'] as const).flatMap((colorScheme) =>
    Object.entries(DEVICE_BY_LANGUAGE).map(([language, device]) => ({
      name: `${colorScheme}-${language}`,
      use: { colorScheme, ...device },
    })),
  ),
});
