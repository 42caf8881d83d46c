import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  Timestamp,
  waitForPendingWrites,
} from 'firebase/firestore';
import { createRequestError } from './requestErrors.js';

/** Returns a snapshot as `{ id, ...fields }`, with top-level timestamps in epoch milliseconds. */
export function toPlainDocument(snapshot) {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' })).map(
    ([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

// The readers bypass the SDK's cache, which answers an offline query with an empty result.

export async function readDocument(services, path) {
  const snapshot = await getDocFromServer(doc(services.firebase.db, path));
  if (!snapshot.exists()) throw createRequestError('not-found', `No document at path ${path}`);
  return toPlainDocument(snapshot);
}

export async function readDocuments(query) {
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map(toPlainDocument);
}

/**
 * The SDK applies its unacknowledged writes to a result, although the server can still refuse them.
 * When it has done so, this waits for their outcome and reads `query` again.
 */
export async function readCommittedDocuments(query) {
  let snapshot = await getDocsFromServer(query);
  if (snapshot.metadata.hasPendingWrites) {
    await waitForPendingWrites(query.firestore);
    snapshot = await getDocsFromServer(query);
  }
  return snapshot.docs.map(toPlainDocument);
}
