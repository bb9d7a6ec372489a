import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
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
): Promise<FileState> {
  try {
    assertFileSize(size);
    const bytes = await cacheStorage.readBytes(uri);
    // Lets the progress view render before the parser blocks the JavaScript thread.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
    return { status: 'ready', fileName: name, file: await readImportFile(bytes) };
  } catch (error) {
    return { status: 'failed', error: toImportFileError(error) };
  } finally {
    await deleteTemporaryFiles(cacheStorage, [uri]);
  }
}

export function useImportFile(): { state: FileState; pickFile: () => Promise<void> } {
  const { cacheStorage } = useServices();
  const [state, setState] = useState<FileState>({ status: 'idle' });

  async function pickFile(): Promise<void> {
    // There is no type filter, because Android's providers label CSV and JSON inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    const asset = assets?.[0];
    if (!asset) return;
    setState({ status: 'reading', fileName: asset.name });
    setState(await readAsset(cacheStorage, asset));
  }

  return { state, pickFile };
}
