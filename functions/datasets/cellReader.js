import { LRUCache } from 'lru-cache';

// Gives empty and missing cells a weight, so that the cache bounds their number too.
const ENTRY_OVERHEAD_BYTES = 200;

/**
 * Reads one layer's cells through an LRU cache. A version's cells never change, so entries do
 * not expire. Concurrent reads of a cell share one load, and a failed load is not cached.
 *
 * @param maxBytes bound on the encoded size of the cached cells.
 * @param decode turns `(bytes, key)` into the value to cache and return.
 */
export function createCellReader({ cellStore, layer, maxBytes, decode = (bytes) => bytes }) {
  const cache = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ byteCount }) => byteCount + ENTRY_OVERHEAD_BYTES,
    // An eviction during a load must not fail the request that awaits it.
    ignoreFetchAbort: true,
    async fetchMethod(_cacheKey, _staleValue, { context: address }) {
      const bytes = await cellStore.readCell(address);
      return { value: bytes && decode(bytes, address.key), byteCount: bytes?.length ?? 0 };
    },
  });

  return {
    /** Resolves to the decoded cell, or null if the version has no such cell. */
    async readCell(version, key) {
      const entry = await cache.fetch(`${version}/${key}`, { context: { version, layer, key } });
      return entry.value;
    },
  };
}
