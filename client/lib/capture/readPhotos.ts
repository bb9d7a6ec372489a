import { readPageText } from '@/lib/ocr';
import type { AppServices, WordBox } from '@/services/types';
import { MAX_SCAN_PAGE_COUNT } from '@shared/api';
import { redactPatientIdentifiers } from '@shared/redaction';
import { deleteTemporaryFiles } from './deleteTemporaryFiles';
import type { CaptureContent } from './types';

/** A phone held flat above a desk often records the wrong orientation. */
const ROTATIONS_DEGREES = [0, 90, 270, 180];

/** An image in the cache. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** `unsupported`: the file cannot be decoded. `unreadable`: too little was recognized. */
export type PhotoProblem = 'unsupported' | 'unreadable' | 'too_many_pages';

interface PhotoReaderOptions extends Pick<AppServices, 'textRecognizer' | 'cacheStorage'> {
  /** Writes a rotated copy that is sized for recognition, and returns its URI. */
  resizePhoto: (photo: Photo, rotationDegrees: number) => Promise<string>;
  /** The number of pages that the scan already has. */
  pageCount: number;
  onPhotoStart: (photoIndex: number) => void;
  signal: AbortSignal;
}

interface PhotoReadResult {
  /** The unredacted text of each readable photo, in order. */
  pageTexts: string[];
  /** Why at least one photo is missing from `pageTexts`. */
  problem: PhotoProblem | null;
  /** The 1-based positions of the photos that could not be opened or read. */
  skippedPhotoNumbers: number[];
}

/** An engine that reads sideways text reports tall boxes, from which no rows can be rebuilt. */
function hasHorizontalText(words: WordBox[]): boolean {
  const longWords = words.filter(({ text }) => text.length >= 4);
  return longWords.filter(({ width, height }) => width > height).length > longWords.length / 2;
}

async function recognizeCopy(uri: string, options: PhotoReaderOptions): Promise<WordBox[]> {
  try {
    return await options.textRecognizer.recognizeWords(uri);
  } catch (error) {
    console.error('Text recognition failed.', error);
    return [];
  } finally {
    await deleteTemporaryFiles(options.cacheStorage, [uri]);
  }
}

async function readPhoto(
  photo: Photo,
  pageIndex: number,
  options: PhotoReaderOptions,
): Promise<{ text: string } | { problem: PhotoProblem }> {
  for (const rotationDegrees of ROTATIONS_DEGREES) {
    const copyUri = await options.resizePhoto(photo, rotationDegrees).catch(() => null);
    if (copyUri === null) return { problem: 'unsupported' };
    const words = await recognizeCopy(copyUri, options);
    const text = readPageText(words, pageIndex);
    if (text !== null && hasHorizontalText(words)) return { text };
    if (text !== null || options.signal.aborted) break;
  }
  return { problem: 'unreadable' };
}

/** Recognizes `photos` until `signal` aborts. Every path deletes them and their copies. */
export async function readPhotos(
  photos: Photo[],
  options: PhotoReaderOptions,
): Promise<PhotoReadResult> {
  try {
    const result: PhotoReadResult = { pageTexts: [], problem: null, skippedPhotoNumbers: [] };
    if (options.pageCount + photos.length > MAX_SCAN_PAGE_COUNT) {
      return { ...result, problem: 'too_many_pages' };
    }
    for (const [photoIndex, photo] of photos.entries()) {
      if (options.signal.aborted) break;
      options.onPhotoStart(photoIndex);
      const page = await readPhoto(photo, options.pageCount + photoIndex, options);
      if ('text' in page) {
        result.pageTexts.push(page.text);
      } else {
        result.problem ??= page.problem;
        result.skippedPhotoNumbers.push(photoIndex + 1);
      }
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
