import type { TextRecognizer } from '@/services/types';
import { type OcrEngine, createOcrEngine } from '@dev/ocr/tesseract';
import type { PreviewConfig } from '../previewConfig';
import { straightenPhoto } from './straightenPhoto';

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
  return {
    async recognizeWords(imageUri) {
      const photo = await (await fetch(imageUri)).blob();
      const [loadedEngine, straightPhoto] = await Promise.all([
        loadEngine(),
        straightenPhoto(photo),
      ]);
      return straightPhoto ? loadedEngine.recognizeWords(straightPhoto) : [];
    },
  };
}
