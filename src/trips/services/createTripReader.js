import { where } from 'firebase/firestore';
import { readOwnDocuments } from '../../services/readOwnDocuments.js';

/** Returns the Firestore reads that `pullTrips` needs. */
export function createTripReader(firebase) {
  return {
    readTrips: (uid) => readOwnDocuments(firebase, 'trips', uid),
    readStops: (uid, tripId) =>
      readOwnDocuments(firebase, 'tripStops', uid, where('tripId', '==', tripId)),
  };
}
