import { getDatabase } from '../../functions/shared/firestore.js';

/** Resolves to the server's fields at `path`, or to undefined if there is no such document. */
export async function readStored(path, database = getDatabase()) {
  return (await database.doc(path).get()).data();
}
