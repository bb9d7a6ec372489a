import type { CacheStorage } from '@/services/types';

/** In a browser, temporary files are blob and data URLs, none of which outlives the page. */
export const cacheStorage: CacheStorage = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
  clearFiles: async () => {},
};
