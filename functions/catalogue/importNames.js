// The names of one import batch would touch every name cell, so an import writes them once, after
// its places.
import { deleteDocuments } from '../shared/documents.js';
import { PLACE_NAME_INDEX } from './indexNames.js';
import { applyIndexChanges } from './indexWriter.js';
import { computeNameChanges } from './placeEntries.js';

const STALE_KEY_COLLECTION = 'staleNameKeys';

/**
 * Stages the name keys that `revisions` make stale. The import that follows an interruption sees
 * only the updated places, and could not derive these keys.
 */
export function recordStaleNameKeys(transaction, database, revisions) {
  for (const revision of revisions.filter(({ before }) => before)) {
    const keys = [...computeNameChanges([revision])]
      .filter(([, value]) => value === undefined)
      .map(([key]) => key);
    if (keys.length > 0) {
      transaction.create(database.collection(STALE_KEY_COLLECTION).doc(), { keys });
    }
  }
}

/** Applies `nameChanges` to the name index, and deletes the stale keys of any earlier import. */
export async function writeImportedNames(database, nameChanges) {
  const collection = database.collection(STALE_KEY_COLLECTION);
  const { docs } = await collection.get();
  const deletions = docs.flatMap((snapshot) => snapshot.get('keys')).map((key) => [key, undefined]);
  await applyIndexChanges(database, PLACE_NAME_INDEX, new Map([...deletions, ...nameChanges]));
  if (docs.length > 0) await deleteDocuments(collection);
}
