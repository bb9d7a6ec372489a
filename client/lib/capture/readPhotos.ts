import { isReadablePage, rebuildPageText } from '@/lib/ocr';
import type { AppServices } from '@/services/types';
import { redactPatientIdentifiers } from '@shared/redaction';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import type { CaptureContent } from './types';

/** An image in the cache. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** `unsupported`: the file cannot be decoded. `unreadable`: no text was recognized. */
export type PhotoProblem = 'unsupported' | 'unreadable' | 'too_many_pages';

interface PhotoReaderOptions extends Pick<AppServices, 'textRecognizer' | 'cacheStorage'> {
  /** Writes an upright copy that is sized for recognition, and returns its URI. */
  resizePhoto: (photo: Photo) => Promise<string>;
  maxPhotoCount: number;
  onPhotoStart: (photoIndex: number) => void;
  signal: AbortSignal;
}

interface PhotoReadResult {
  /** The unredacted text of each readable photo, in order. */
  pageTexts: string[];
  /** Why at least one photo is missing from `pageTexts`. */
  problem: PhotoProblem | null;
}

async function readPhoto(photo: Photo, options: PhotoReaderOptions): Promise<PhotoReadResult> {
  const resizedUri = await options.resizePhoto(photo).catch(() => null);
  if (resizedUri === null) return { pageTexts: [], problem: 'unsupported' };
  try {
    const words = await options.textRecognizer.recognizeWords(resizedUri);
    if (!isReadablePage(words)) return { pageTexts: [], problem: 'unreadable' };
    return { pageTexts: [rebuildPageText(words)], problem: null };
  } catch (error) {
    console.error('Text recognition failed.', error);
    return { pageTexts: [], problem: 'unreadable' };
  } finally {
    await deleteTemporaryFiles(options.cacheStorage, [resizedUri]);
  }
}

/** Recognizes `photos` until `signal` aborts. Every path deletes them and their copies. */
export async function readPhotos(
  photos: Photo[],
  options: PhotoReaderOptions,
): Promise<PhotoReadResult> {
  try {
    if (photos.length > options.maxPhotoCount) return { pageTexts: [], problem: 'too_many_pages' };
    const result: PhotoReadResult = { pageTexts: [], problem: null };
    for (const [photoIndex, photo] of photos.entries()) {
      if (options.signal.aborted) break;
      options.onPhotoStart(photoIndex);
      const { pageTexts, problem } = await readPhoto(photo, options);
      result.pageTexts.push(...pageTexts);
      result.problem ??= problem;
    }
    return result;
  } finally {
    const uris = photos.map(({ uri }) => uri);
    await deleteTemporaryFiles(options.cacheStorage, uris);
  }
}

/** Redacts the pages together, so that a name labelled on one page is removed from all. */
export function createScanContent(pageTexts: string[]): CaptureContent {
  return { kind: 'scan', redactedText: redactPatientIdentifiers(pageTexts.join('\n\n')).text };
}
