import { createActiveDatasetReader } from '../datasets/activeDataset.js';
import { createFirestoreCellStore } from '../datasets/firestoreCellStore.js';
import { getDatabase } from '../shared/firestore.js';
import { createTileRenderer } from './createTileRenderer.js';

const readDataset = createActiveDatasetReader(getDatabase());

export const tileRenderer = createTileRenderer(createFirestoreCellStore(getDatabase()));

/** Resolves to the version of the active dataset, or null before the first import. */
export async function readDatasetVersion() {
  return (await readDataset())?.version ?? null;
}
