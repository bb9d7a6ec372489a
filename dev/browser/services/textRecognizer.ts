import type { TextRecognizer } from '@/services/types';
import { type OcrEngine, createOcrEngine } from '@dev/ocr/tesseract';
import type { PreviewConfig } from '../previewConfig';

export function createTextRecognizer({ preloadsRecognizer }: PreviewConfig): TextRecognizer {
  const assetUrl = `${window.location.origin}/vendor/tesseract`;
  let engine: Promise<OcrEngine> | null = null;

  function loadEngine(): Promise<OcrEngine> {
    engine ??= createOcrEngine({
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: assetUrl,
      langPath: assetUrl,
    }).catch((error: unknown) => {
      engine = null;
      throw error;
    });
    return engine;
  }

  if (preloadsRecognizer) loadEngine().catch(console.warn);
  return { recognizeWords: async (imageUri) => (await loadEngine()).recognizeWords(imageUri) };
}
