import { isDeepStrictEqual } from 'node:util';
import { PLACE_INDEX, PLACE_NAME_INDEX, TOWN_INDEX } from './indexNames.js';
import { runIndexTransaction, writeIndexChanges } from './indexWriter.js';
import {
  createEmptyPlace,
  finalizePlace,
  getPlaceReference,
  toPlace,
  writePlace,
} from './placeDocument.js';
import { computeNameChanges, computeSpatialChanges } from './placeEntries.js';
import { findDuplicateInIndex } from './placeQueries.js';

/**
 * Holds the places that one transaction reads and changes. Changes stay in memory until
 * `writePlaces`, because Firestore allows no read after a write.
 */
export function createPlaceBuffer(database, transaction) {
  const revisionsById = new Map();

  async function loadPlaces(placeIds) {
    const missingIds = [...new Set(placeIds)].filter((id) => !revisionsById.has(id));
    if (missingIds.length === 0) return;
    const references = missingIds.map((id) => getPlaceReference(database, id));
    for (const snapshot of await transaction.getAll(...references)) {
      const place = toPlace(snapshot);
      revisionsById.set(snapshot.id, { before: place, after: place });
    }
  }

  return {
    loadPlaces,
    async getPlace(placeId) {
      await loadPlaces([placeId]);
      return revisionsById.get(placeId).after;
    },
    /** Stages `place`, which must have been loaded, and returns it as it will be stored. */
    setPlace(place) {
      const revision = revisionsById.get(place.id);
      revision.after = finalizePlace(place);
      return revision.after;
    },
    /** Writes the places that changed. Returns `{ before, after }` for every existing place. */
    writePlaces() {
      const revisions = [...revisionsById.values()].filter(({ after }) => after);
      for (const { before, after } of revisions) {
        if (!isDeepStrictEqual(before, after)) writePlace(transaction, database, after);
      }
      return revisions;
    },
  };
}

function createCatalogue({ buffer, placeIndex, townIndex, now }) {
  return {
    getPlace: buffer.getPlace,
    findDuplicate: (place) => findDuplicateInIndex(placeIndex, place),
    async createPlace(placeId, fields) {
      if (await buffer.getPlace(placeId)) throw new Error(`Place ${placeId} already exists`);
      const place = { ...createEmptyPlace(placeId, now()), ...fields };
      // It loads the country borders, which the functions that only update places never use.
      const { locatePlace } = await import('./locatePlace.js');
      return buffer.setPlace(await locatePlace(townIndex, place));
    },
    async updatePlace(placeId, changes) {
      const place = await buffer.getPlace(placeId);
      if (!place) throw new Error(`Place ${placeId} does not exist`);
      return buffer.setPlace({ ...place, ...changes });
    },
  };
}

/**
 * Runs `update(catalogue, transaction)` and commits its places together with their search entries.
 * Await every `catalogue` call before the first write to `transaction`. `update` can run again.
 *
 * `catalogue` has `getPlace(id)`, `findDuplicate(place)`, `createPlace(id, fields)` and
 * `updatePlace(id, changes)`. A null in `changes` removes the field. `popularity` is derived:
 * change `popularityBonus`. Only a place whose `status` is "published" appears in search.
 */
export function runCatalogueTransaction(database, update, { now = Date.now } = {}) {
  const indexNames = [PLACE_INDEX, PLACE_NAME_INDEX, TOWN_INDEX];
  return runIndexTransaction(database, indexNames, async (transaction, ...indexes) => {
    const [placeIndex, nameIndex, townIndex] = indexes;
    const buffer = createPlaceBuffer(database, transaction);
    const catalogue = createCatalogue({ buffer, placeIndex, townIndex, now });
    const result = await update(catalogue, transaction);
    const revisions = buffer.writePlaces();
    await writeIndexChanges(transaction, placeIndex, computeSpatialChanges(revisions));
    await writeIndexChanges(transaction, nameIndex, computeNameChanges(revisions));
    return result;
  });
}

/** Changes one place in a transaction of its own. */
export function updatePlace(database, placeId, changes) {
  return runCatalogueTransaction(database, (catalogue) => catalogue.updatePlace(placeId, changes));
}
