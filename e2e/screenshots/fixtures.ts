import path from 'node:path';
import { localeSchema, type Locale } from '@shared/profile';
import { test as base, expectAccessible } from '../support';

export { expect } from '../support';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 5;

interface ScreenshotFixtures {
  /** The language of the variant being captured. */
  language: Locale;
  /** Writes `screenshots/<variant>/<name>.png` and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  language: ({ locale }, provide) => provide(localeSchema.parse(locale?.slice(0, 2))),

  captureScreen: async ({ page }, provide, { project }) => {
    await page.addInitScript(() => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.insertRule('.transcript-notice { display: none !important }');
      document.adoptedStyleSheets.push(styleSheet);
    });
    await provide(async (name) => {
      const outputPath = path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`);
      // Repeats until two images are equal. A screen with a running timer never settles.
      let previousImage: Buffer | undefined;
      for (let captureIndex = 0; captureIndex < MAX_CAPTURE_COUNT; captureIndex++) {
        const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
        if (previousImage?.equals(image)) break;
        previousImage = image;
      }
      await test.step(`axe: ${name}`, () => expectAccessible(page));
    });
  },
});
