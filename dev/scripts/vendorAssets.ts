import { cp } from 'node:fs/promises';
import path from 'node:path';
import { copyLanguageData } from '@dev/ocr/languageData';
import { REPOSITORY_ROOT } from '../../scripts/expoCli';

export const BROWSER_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/browser');

const TESSERACT_MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  // The worker picks the core that the browser supports.
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
];

/** Copies the OCR engine and the Inter font to where the preview serves them, in place of a CDN. */
export async function copyVendorAssets(): Promise<void> {
  const vendorDirectory = path.join(BROWSER_PROJECT_DIRECTORY, 'public/vendor');
  const tesseractDirectory = path.join(vendorDirectory, 'tesseract');
  await copyLanguageData(tesseractDirectory);
  for (const modulePath of TESSERACT_MODULE_PATHS) {
    await cp(require.resolve(modulePath), path.join(tesseractDirectory, path.basename(modulePath)));
  }
  await cp(
    path.dirname(require.resolve('@fontsource-variable/inter/index.css')),
    path.join(vendorDirectory, 'inter'),
    {
      recursive: true,
      filter: (sourcePath) => /(inter|files|index\.css|wght-normal\.woff2)$/.test(sourcePath),
    },
  );
}
