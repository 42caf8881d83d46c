import { setImmediate } from 'node:timers/promises';
import { decodeGraphCell } from '@embellie/domain/routing/cellFormat';
import { createCellReader } from '../datasets/cellReader.js';

export const GRAPH_LAYER = 'graph';
const MAX_CACHE_BYTES = 512 * 1024 * 1024;

/** Returns a function from a dataset, or null, to the router's source. Its sources share a cache. */
export function createGraphSourceFactory(cellStore) {
  const reader = createCellReader({
    cellStore,
    layer: GRAPH_LAYER,
    maxBytes: MAX_CACHE_BYTES,
    decode: decodeGraphCell,
  });
  return (dataset) => ({
    loadCell: async (key) => dataset && reader.readCell(dataset.version, key),
    // A long search must not hold up the other requests of the instance.
    yieldControl: setImmediate,
  });
}
