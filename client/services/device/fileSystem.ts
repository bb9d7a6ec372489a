import type { Directory, File } from 'expo-file-system';

/** The cache directory that holds a file while it is being shared. */
export const EXPORT_DIRECTORY_NAME = 'Export';

export function deleteIfExists(fileOrDirectory: File | Directory): void {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}
