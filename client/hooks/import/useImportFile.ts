import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useCancellation } from '@/hooks/useCancellation';
import { useServices } from '@/hooks/useServices';
import { assertNotAborted } from '@/lib/assertNotAborted';
import { deleteTemporaryFiles } from '@/lib/capture';
import {
  assertFileSize,
  readImportFile,
  toImportFileError,
  type ImportFile,
  type ImportFileError,
} from '@/lib/import';
import type { CacheStorage } from '@/services/types';

type FileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; error: ImportFileError }
  | { status: 'ready'; fileName: string; file: ImportFile };

/** Deletes the picker's copy, which can hold patient data, whatever the outcome. */
async function readAsset(
  cacheStorage: CacheStorage,
  { uri, name, size = 0 }: DocumentPickerAsset,
  signal: AbortSignal,
): Promise<FileState> {
  try {
    assertFileSize(size);
    const bytes = await cacheStorage.readBytes(uri);
    const file = await readImportFile(bytes, () => assertNotAborted(signal));
    return { status: 'ready', fileName: name, file };
  } catch (error) {
    return { status: 'failed', error: toImportFileError(error) };
  } finally {
    await deleteTemporaryFiles(cacheStorage, [uri]);
  }
}

interface ImportFilePicker {
  state: FileState;
  pickFile: () => Promise<void>;
  /** Cancels the reading, if any, and returns to `idle`. */
  closeFile: () => void;
}

export function useImportFile(): ImportFilePicker {
  const { getSignal, cancelTasks } = useCancellation();
  const { cacheStorage } = useServices();
  const [state, setState] = useState<FileState>({ status: 'idle' });

  async function pickFile(): Promise<void> {
    // There is no type filter, because Android's providers label CSV and JSON inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    const asset = assets?.[0];
    if (!asset) return;
    setState({ status: 'reading', fileName: asset.name });
    const signal = getSignal();
    const nextState = await readAsset(cacheStorage, asset, signal);
    if (!signal.aborted) setState(nextState);
  }

  function closeFile(): void {
    cancelTasks();
    setState({ status: 'idle' });
  }

  return { state, pickFile, closeFile };
}
