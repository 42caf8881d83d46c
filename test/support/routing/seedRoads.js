import { createFirestoreCellStore } from '../../../functions/datasets/firestoreCellStore.js';
import { getDatabase } from '../../../functions/shared/firestore.js';
import { SHARED_DATASET_VERSION } from '../sharedDataset.js';
import { buildAsciiMap } from './asciiMap.js';

/**
 * Adds a drawing (see `parseAsciiMap`) to the roads that the functions serve, and returns its
 * positions. The functions cache cells, even missing ones, so seed before any request nearby, at
 * a `northWest` that is at least 2 degrees from those of other tests.
 */
export async function seedRoads(description) {
  const { cellStore, positions } = await buildAsciiMap(description);
  const writer = createFirestoreCellStore(getDatabase()).createWriter(SHARED_DATASET_VERSION);
  for (const { layer, key, bytes } of cellStore.listCells()) {
    await writer.writeCell(layer, key, bytes);
  }
  await writer.close();
  return positions;
}
