import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { copyLanguageData } from './languageData';
import { createOcrEngine, type OcrEngine } from './tesseract';

/** Starts the OCR engine under Node with the models from node_modules. */
export async function createNodeOcrEngine(): Promise<OcrEngine> {
  const langPath = await mkdtemp(path.join(tmpdir(), 'sutura-ocr-'));
  try {
    await copyLanguageData(langPath);
    return await createOcrEngine({ langPath });
  } finally {
    await rm(langPath, { recursive: true });
  }
}
