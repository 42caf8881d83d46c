import { LRUCache } from 'lru-cache';

const ACTIVE_DATASET_PATH = 'settings/activeDataset';
const POINTER_TTL_MS = 5000;

/** Resolves to `{ version, extracts, layers, activatedAt }`, or null before the first import. */
export async function readActiveDataset(database) {
  const pointer = (await database.doc(ACTIVE_DATASET_PATH).get()).data();
  return pointer ? { ...pointer, layers: JSON.parse(pointer.layers) } : null;
}

/** Returns a function like `readActiveDataset` that reuses its result for a few seconds. */
export function createActiveDatasetReader(database) {
  const cache = new LRUCache({
    max: 1,
    ttl: POINTER_TTL_MS,
    fetchMethod: async () => ({ dataset: await readActiveDataset(database) }),
  });
  return async () => (await cache.fetch(ACTIVE_DATASET_PATH)).dataset;
}

/**
 * Makes `dataset` the one that the functions serve, in one write.
 *
 * @param replacedVersion the version that was active when the import began, if any.
 * @returns false, having changed nothing, if another import has activated a version since.
 */
export function activateDataset(database, dataset, { replacedVersion, activatedAt }) {
  const { version, extracts, layers } = dataset;
  const reference = database.doc(ACTIVE_DATASET_PATH);
  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('version') !== replacedVersion) return false;
    // Layer metadata is stored as JSON text because Firestore rejects nested arrays.
    transaction.set(reference, { version, extracts, layers: JSON.stringify(layers), activatedAt });
    return true;
  });
}
