import { createMemoryCellStore } from '../../../functions/datasets/memoryCellStore.js';
import { createGraphSourceFactory, GRAPH_LAYER } from '../../../functions/routing/graphSource.js';
import { createGraphConsumer } from '../../../importer/graph/createGraphConsumer.js';
import { buildDataset } from '../../../importer/osm/buildDataset.js';

/**
 * Runs the import pipeline for the graph alone, in memory.
 *
 * @param inputs the `extracts`, `extractPaths` and `elevationPaths` of `buildDataset`.
 * @param overrides replaces arguments of the graph consumer, such as `sampleElevation`.
 * @returns `{ source, dataset, cellStore }`, where `source` is the router's.
 */
export async function buildGraph(inputs, overrides = {}) {
  const cellStore = createMemoryCellStore();
  const dataset = await buildDataset({
    ...inputs,
    layers: { [GRAPH_LAYER]: (context) => createGraphConsumer({ ...context, ...overrides }) },
    cellStore,
    version: 'test',
  });
  return { source: createGraphSourceFactory(cellStore)(dataset), dataset, cellStore };
}
