import { createActiveDatasetReader } from '../datasets/activeDataset.js';
import { createFirestoreCellStore } from '../datasets/firestoreCellStore.js';
import { getDatabase } from '../shared/firestore.js';
import { createGraphSourceFactory } from './graphSource.js';

const readActiveDataset = createActiveDatasetReader(getDatabase());
const createGraphSource = createGraphSourceFactory(createFirestoreCellStore(getDatabase()));

/** Returns the router's source for the active dataset; one request reads one version. */
export async function openActiveGraph() {
  return createGraphSource(await readActiveDataset());
}
