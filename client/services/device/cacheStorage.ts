import { Directory, File, Paths } from 'expo-file-system';
import type { CacheStorage } from '../types';
import { EXPORT_DIRECTORY_NAME, deleteIfExists } from './fileSystem';

/** Where the Expo modules write. The rest of the cache belongs to the system and the web view. */
const TEMPORARY_DIRECTORY_NAMES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  EXPORT_DIRECTORY_NAME,
];

export const cacheStorage: CacheStorage = {
  readBytes: async (uri) => new File(uri).bytes(),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  async clearFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
