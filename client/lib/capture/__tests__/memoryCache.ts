/** Returns a CacheStorage whose files are `uris`; each file holds its own URI. */
export function createMemoryCache(initialUris) {
  const uris = new Set(initialUris);
  return {
    uris,
    async readBytes(uri) {
      if (!uris.has(uri)) throw new Error(`No file at ${uri}.`);
      return Buffer.from(uri);
    },
    deleteFile: async (uri) => void uris.delete(uri),
  };
}
