// A cell is an immutable document holding sorted `keys` and their `values`. Its id is a
// hash of its content, so a cached cell is never stale.
import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { GrpcStatus } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

const CELL_COLLECTION = 'searchCells';
/** In characters of JSON. The decoded entries take about three bytes of heap per character. */
const MAX_CACHE_SIZE = 128_000_000;

const cachesByDatabase = new WeakMap();

/** A cell was replaced after its manifest was read. The `code` makes a transaction retry. */
export class StaleManifestError extends Error {
  code = GrpcStatus.ABORTED;
}

export function getCellReference(database, cellId) {
  return database.collection(CELL_COLLECTION).doc(cellId);
}

async function loadCell(database, cellId) {
  const snapshot = await getCellReference(database, cellId).get();
  if (!snapshot.exists) throw new StaleManifestError(`Search cell ${cellId} does not exist`);
  const json = gunzipSync(snapshot.get('entries')).toString();
  const entries = JSON.parse(json);
  return {
    keys: entries.map(([key]) => key),
    values: entries.map(([, value]) => value),
    size: json.length,
  };
}

function getCache(database) {
  if (!cachesByDatabase.has(database)) {
    const cache = new LRUCache({
      maxSize: MAX_CACHE_SIZE,
      sizeCalculation: (cell) => cell.size,
      fetchMethod: (cellId) => loadCell(database, cellId),
      ignoreFetchAbort: true,
    });
    cachesByDatabase.set(database, cache);
  }
  return cachesByDatabase.get(database);
}

/** Returns `{ keys, values }`. They are shared between requests and must not be changed. */
export function readCell(database, cellId) {
  return getCache(database).fetch(cellId);
}

export function evictCell(database, cellId) {
  getCache(database).delete(cellId);
}

/** Returns `{ id, startKey, data }` for a cell whose entries are already serialised to JSON. */
export function encodeCell(indexName, startKey, entryJsons) {
  const json = `[${entryJsons.join(',')}]`;
  const hash = createHash('sha256').update(`${indexName}\n${startKey}\n${json}`).digest('hex');
  return { id: hash.slice(0, 20), startKey, data: { indexName, entries: gzipSync(json) } };
}
