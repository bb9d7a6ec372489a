import { File, Paths } from 'expo-file-system';
import { cacheStorage } from '../cacheStorage';

function createCacheFile(relativePath: string) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

test('a file is read as bytes, and deleting it twice is harmless', async () => {
  const file = createCacheFile('Audio/recording.m4a');
  expect([...(await cacheStorage.readBytes(file.uri))]).toEqual([1, 2, 3]);

  await cacheStorage.deleteFile(file.uri);
  await cacheStorage.deleteFile(file.uri);

  expect(file.exists).toBe(false);
  await expect(cacheStorage.readBytes(file.uri)).rejects.toThrow();
});

test.each([
  'Audio/recording.m4a',
  'Camera/photo.jpg',
  'DocumentPicker/logbook.xlsx',
  'ExpoAudio/recording.m4a',
  'Export/1/logbook.csv',
  'ImageManipulator/photo.jpg',
  'ImagePicker/photo.jpg',
  'Print/logbook.pdf',
])('clearing deletes %s and keeps unrelated files', async (relativePath) => {
  const temporaryFile = createCacheFile(relativePath);
  const unrelatedFile = createCacheFile('WebView/index');
  await cacheStorage.clearFiles();
  expect(temporaryFile.exists).toBe(false);
  expect(unrelatedFile.exists).toBe(true);
});
