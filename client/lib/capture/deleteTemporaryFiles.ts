import type { CacheStorage } from '@/services/types';

/** Never rejects: a failed deletion must not lose a capture, and each launch clears the cache. */
export async function deleteTemporaryFiles(
  cacheStorage: CacheStorage,
  uris: string[],
): Promise<void> {
  await Promise.all(uris.map((uri) => cacheStorage.deleteFile(uri).catch(console.error)));
}
