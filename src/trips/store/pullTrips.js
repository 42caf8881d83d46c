import pLimit from 'p-limit';
import { pullRecords } from '../../store/pullRecords.js';
import { selectTripsById, tripsPulled } from './tripsSlice.js';
import { getWriteTripId } from './tripWrites.js';

const STOP_QUERY_CONCURRENCY = 8;

function toStop({ placeId, dayIndex, order, place }) {
  return { dayIndex, order, place: { ...place, id: placeId } };
}

/**
 * A thunk that merges the server's trips into the store. It reads the stops of a trip only when its
 * `updatedAt` differs from the stored one.
 *
 * @param readTrips `(uid) => Promise` of the account's `trips` documents.
 * @param readStops `(uid, tripId) => Promise` of the trip's `tripStops` documents.
 */
export function pullTrips({ readTrips, readStops }) {
  async function fetchRecords(uid, storedTrips) {
    const documents = await readTrips(uid);
    const trips = await pLimit(STOP_QUERY_CONCURRENCY).map(
      documents,
      async ({ userId, reminderAt, ...fields }) => {
        const storedTrip = storedTrips[fields.id];
        if (storedTrip?.updatedAt === fields.updatedAt) return storedTrip;
        return { ...fields, stops: (await readStops(uid, fields.id)).map(toStop) };
      },
    );
    return Object.fromEntries(trips.map((trip) => [trip.id, trip]));
  }

  return pullRecords({
    selectRecords: selectTripsById,
    getRecordKey: getWriteTripId,
    fetchRecords,
    recordsPulled: tripsPulled,
  });
}
