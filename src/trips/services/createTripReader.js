import { collection, query, where } from 'firebase/firestore';
import { readDocuments } from '../../services/readFirestore.js';

/** Returns the Firestore reads that `pullTrips` needs. */
export function createTripReader({ auth, db }) {
  async function readOwnDocuments(collectionName, uid, ...filters) {
    await auth.authStateReady();
    return readDocuments(
      query(collection(db, collectionName), where('userId', '==', uid), ...filters),
    );
  }

  return {
    readTrips: (uid) => readOwnDocuments('trips', uid),
    readStops: (uid, tripId) => readOwnDocuments('tripStops', uid, where('tripId', '==', tripId)),
  };
}
