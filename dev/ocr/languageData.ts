import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { OCR_LANGUAGES } from './tesseract';

/** Gathers the models, one npm package each, in the single directory that `langPath` requires. */
export async function copyLanguageData(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const language of OCR_LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    await copyFile(
      require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`),
      path.join(outputDirectory, fileName),
    );
  }
}
