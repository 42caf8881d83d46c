import { getTripPhase } from '@embellie/domain/trip';
import { skipToken } from '@reduxjs/toolkit/query';
import { useToday } from '../../services/useToday.js';
import { buildCandidateRequest, useListTripCandidatesQuery } from '../services/tripsApi.js';

/** The places that the trip can use. `places` is undefined until they load, and for a past trip. */
export function useTripCandidates(trip) {
  const isPast = getTripPhase(trip, useToday()) === 'past';
  const { currentData, isFetching, error, refetch } = useListTripCandidatesQuery(
    isPast ? skipToken : buildCandidateRequest(trip),
  );

  return { places: currentData?.places, isFetching, error, refetch, isPast };
}
