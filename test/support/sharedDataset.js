import { activateDataset } from '../../functions/datasets/activeDataset.js';
import { getDatabase } from '../../functions/shared/firestore.js';

export const SHARED_DATASET_VERSION = 'shared';

/** Activates an empty dataset, so that tests add cells without switching the shared pointer. */
export async function activateSharedDataset() {
  const dataset = { version: SHARED_DATASET_VERSION, extracts: [], layers: {} };
  await activateDataset(getDatabase(), dataset, { activatedAt: 0 });
}
