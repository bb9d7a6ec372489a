import {
  OEM,
  PSM,
  createWorker,
  type ImageLike,
  type Page,
  type WorkerOptions,
} from 'tesseract.js';
import type { WordBox } from '@/services/types';

/** These two models also read English, whose alphabet they contain. */
export const OCR_LANGUAGES = ['ces', 'slk'];

/** Sauvola's local threshold. The default, a global one, turns a shadow into a black area. */
const SAUVOLA_THRESHOLDING = '2';

/** `langPath` is required because tesseract.js would otherwise download the models from a CDN. */
export type OcrAssetPaths = Pick<WorkerOptions, 'langPath'> &
  Partial<Pick<WorkerOptions, 'workerPath' | 'corePath'>>;

export interface OcrEngine {
  /** Works best when the longer side of `image` is 2,000 pixels. */
  recognizeWords(image: ImageLike): Promise<WordBox[]>;
  close(): Promise<void>;
}

function toWordBoxes(page: Page): WordBox[] {
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, bbox }) => ({
      text,
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    }));
}

/** Starts a tesseract.js worker tuned for photos of paper, in a browser or under Node. */
export async function createOcrEngine(assetPaths: OcrAssetPaths): Promise<OcrEngine> {
  const worker = await createWorker(OCR_LANGUAGES, OEM.LSTM_ONLY, {
    ...assetPaths,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    thresholding_method: SAUVOLA_THRESHOLDING,
    // A path in the worker's virtual file system. Diagnostics would otherwise go to the console.
    debug_file: '/dev/null',
  });

  async function recognizeLayout(image: ImageLike, mode: PSM): Promise<WordBox[]> {
    const options = { rotateAuto: true, tessedit_pageseg_mode: mode };
    return toWordBoxes((await worker.recognize(image, options, { blocks: true })).data);
  }

  return {
    async recognizeWords(image) {
      const words = await recognizeLayout(image, PSM.SINGLE_COLUMN);
      // Column detection can find nothing on a page with a single paragraph.
      return words.length > 0 ? words : recognizeLayout(image, PSM.SINGLE_BLOCK);
    },
    async close() {
      await worker.terminate();
    },
  };
}
