import { useState } from 'react';
import { useCancellation } from '@/hooks/useCancellation';
import { useServices } from '@/hooks/useServices';
import {
  createScanContent,
  readPhotos,
  type CaptureContent,
  type Photo,
  type PhotoProblem,
} from '@/lib/capture';
import { MAX_SCAN_PAGE_COUNT } from '@shared/api';
import { pickPhotos, resizePhoto } from './photoSources';

type ScanState =
  | { step: 'camera' }
  | { step: 'reading'; pageNumber: number; pageCount: number }
  | { step: 'problem'; problem: PhotoProblem; skippedPhotoNumbers?: number[] };

export interface ScanPages {
  state: ScanState;
  /** The pages that have been read and not yet submitted. */
  pageCount: number;
  /** While false, the first photo is submitted at once. */
  isMultiPage: boolean;
  toggleMultiPage: () => void;
  addPhotos: (photos: Photo[]) => Promise<void>;
  addGalleryPhotos: () => Promise<void>;
  removeLastPage: () => void;
  submitPages: () => Promise<void>;
  /** Cancels the reading, if any, and keeps the earlier pages. */
  showCamera: () => void;
}

/** Collects the pages of one scan. Only their text is held, in memory; no photo is kept. */
export function useScanPages(onSubmit: (content: CaptureContent) => Promise<void>): ScanPages {
  const { textRecognizer, cacheStorage } = useServices();
  const [state, setState] = useState<ScanState>({ step: 'camera' });
  const [pageTexts, setPageTexts] = useState<string[]>([]);
  const [isMultiPage, setIsMultiPage] = useState(false);
  const { getSignal, cancelTasks } = useCancellation();
  const pageCount = pageTexts.length;

  function showCamera(): void {
    cancelTasks();
    setState({ step: 'camera' });
  }

  function submitTexts(texts: string[]): Promise<void> {
    const content = createScanContent(texts);
    setPageTexts([]);
    setState({ step: 'camera' });
    return onSubmit(content);
  }

  async function addPhotos(photos: Photo[]): Promise<void> {
    const signal = getSignal();
    const result = await readPhotos(photos, {
      textRecognizer,
      cacheStorage,
      resizePhoto,
      pageCount,
      signal,
      onPhotoStart: (photoIndex) =>
        setState({
          step: 'reading',
          pageNumber: pageCount + photoIndex + 1,
          pageCount: pageCount + photos.length,
        }),
    });
    if (signal.aborted) return;
    const texts = [...pageTexts, ...result.pageTexts];
    const isComplete = !isMultiPage || texts.length === MAX_SCAN_PAGE_COUNT;
    if (isComplete && !result.problem) return submitTexts(texts);
    setPageTexts(texts);
    if (texts.length > 0) setIsMultiPage(true);
    const { problem } = result;
    const skippedPhotoNumbers =
      result.pageTexts.length > 0 ? result.skippedPhotoNumbers : undefined;
    setState(problem ? { step: 'problem', problem, skippedPhotoNumbers } : { step: 'camera' });
  }

  async function addGalleryPhotos(): Promise<void> {
    const photos = await pickPhotos(MAX_SCAN_PAGE_COUNT - pageCount).catch(() => null);
    if (photos === null) setState({ step: 'problem', problem: 'unsupported' });
    else if (photos.length > 0) await addPhotos(photos);
  }

  return {
    state,
    pageCount,
    isMultiPage,
    toggleMultiPage: () => setIsMultiPage(!isMultiPage),
    addPhotos,
    addGalleryPhotos,
    removeLastPage: () => setPageTexts(pageTexts.slice(0, -1)),
    submitPages: () => submitTexts(pageTexts),
    showCamera,
  };
}
