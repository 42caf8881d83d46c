import { activateDataset } from '../../functions/datasets/activeDataset.js';

export const SHARED_DATASET_VERSION = 'shared';

/** Activates an empty dataset, so that tests add cells without switching the shared pointer. */
export async function activateSharedDataset(database) {
  const dataset = { version: SHARED_DATASET_VERSION, extracts: [], layers: {} };
  await activateDataset(database, dataset, { activatedAt: 0 });
}
