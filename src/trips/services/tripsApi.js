import { countTripDays, getTripDestination } from '@embellie/domain/trip';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';
import { pullTrips } from '../store/pullTrips.js';
import { createTripReader } from './createTripReader.js';

// The first pull on a new device reads every stop of the account.
const PULL_TIMEOUT_MS = 60_000;

// Asking for more days than the trip has leaves candidates over to suggest.
const MIN_CANDIDATE_DAY_COUNT = 3;

export const tripsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Its argument is the uid. The trips go to the `trips` slice, not to the query's data. */
    pullTrips: build.query({
      query: () => ({
        send: (services, { dispatch }) => dispatch(pullTrips(createTripReader(services.firebase))),
        timeoutMs: PULL_TIMEOUT_MS,
      }),
    }),
    listTripCandidates: build.query({
      query: (request) => ({
        send: (services) => callFunction(services, 'listTripCandidates', request),
        copyKey: `tripCandidates/${JSON.stringify(request)}`,
      }),
    }),
  }),
});

export const { usePullTripsQuery, useListTripCandidatesQuery } = tripsApi;

export function buildCandidateRequest(trip) {
  return {
    center: getTripDestination(trip),
    radiusKm: trip.radiusKm,
    dayCount: Math.max(countTripDays(trip), MIN_CANDIDATE_DAY_COUNT),
    ...(trip.categories.length > 0 && { categories: trip.categories }),
    preferLittleKnown: trip.preferLittleKnown,
  };
}
