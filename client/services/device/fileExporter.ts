import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { v4 as createUuid } from 'uuid';
import type { FileExporter } from '../types';
import { EXPORT_DIRECTORY_NAME, deleteIfExists } from './fileSystem';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/**
 * `shareAsync` can resolve while the file is still needed: on Android before the receiving app has
 * read it, and on iOS when one destination is cancelled and the share sheet stays open.
 */
export const DELETION_DELAY_MS = 5 * 60_000;

async function shareFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  // A directory per export, so that a delayed deletion never hits a later file of the same name.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, createUuid());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    setTimeout(() => deleteIfExists(directory), DELETION_DELAY_MS);
  }
}

export const fileExporter: FileExporter = {
  // Written as bytes, since a native string conversion can drop the CSV's byte order mark.
  shareTextFile: ({ fileName, mimeType, text }) =>
    shareFile(fileName, mimeType, (file) => file.write(new TextEncoder().encode(text))),

  sharePdf: ({ fileName, html }) =>
    shareFile(fileName, 'application/pdf', async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
      await new File(uri).move(file);
    }),
};
