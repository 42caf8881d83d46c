import { collection, query, where } from 'firebase/firestore';
import { readDocuments } from './readFirestore.js';

/** Reads the documents of `collectionName` whose `userId` is `uid` and that match `filters`. */
export async function readOwnDocuments({ auth, db }, collectionName, uid, ...filters) {
  await auth.authStateReady();
  return readDocuments(
    query(collection(db, collectionName), where('userId', '==', uid), ...filters),
  );
}
