import { createRequestError } from '../../src/services/requestErrors.js';

/**
 * An in-memory Firestore for one account's trips. It reproduces the outcomes that
 * `test/integration/tripSync.test.js` checks against the emulator and the real rules.
 */
export function createMemoryTripServer() {
  const documents = new Map();
  let commitTime = 0;

  function listDocuments(collectionName) {
    return [...documents]
      .filter(([path]) => path.startsWith(`${collectionName}/`))
      .map(([path, data]) => ({ ...data, id: path.split('/')[1] }));
  }

  function applyWrite({ type, path, data }) {
    if (type === 'delete') {
      documents.delete(path);
      // As the `cleanUpDeletedTrip` function does.
      const orphans = listDocuments('tripStops').filter((stop) => path === `trips/${stop.tripId}`);
      orphans.forEach((stop) => documents.delete(`tripStops/${stop.id}`));
      return;
    }
    const fields = Object.entries(data).map(([name, value]) => [
      name,
      value?.timestampMs === 'server' ? commitTime : (value?.timestampMs ?? value),
    ]);
    documents.set(path, {
      ...(['update', 'merge'].includes(type) && documents.get(path)),
      ...Object.fromEntries(fields),
    });
  }

  function commit(uid, writes) {
    const creation = writes.find(({ type }) => type === 'create');
    if (creation && documents.has(creation.path)) return;
    if (creation && documents.has(creation.path.replace('trips', `users/${uid}/deletedTrips`))) {
      throw createRequestError('permission-denied', `${creation.path} has a tombstone`);
    }
    const missing = writes.find(({ type, path }) => type === 'update' && !documents.has(path));
    if (missing) throw createRequestError('not-found', `No document at path ${missing.path}`);
    commitTime += 1;
    writes.forEach(applyWrite);
  }

  return {
    commit,
    listDocuments,
    readItems: async () => listDocuments('checklistItems'),
    readTrips: async () => listDocuments('trips'),
    readStops: async (uid, tripId) =>
      listDocuments('tripStops').filter((stop) => stop.tripId === tripId),
  };
}
