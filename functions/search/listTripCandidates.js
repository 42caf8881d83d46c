import { selectTripCandidates } from '@embellie/domain/search/tripCandidates';
import { MAX_TRIP_DAYS } from '@embellie/domain/trip';
import { boolean, number } from 'yup';
import { PLACE_INDEX } from '../catalogue/indexNames.js';
import { queryIndexes } from '../catalogue/indexReader.js';
import { listItemsNear } from '../catalogue/spatialIndex.js';
import { getDatabase } from '../shared/firestore.js';
import { areaRequestSchema } from './schemas.js';

export const requestSchema = areaRequestSchema.shape({
  dayCount: number().required().integer().min(1).max(MAX_TRIP_DAYS),
  preferLittleKnown: boolean(),
});

export function findTripCandidates(database, request) {
  return queryIndexes(database, [PLACE_INDEX], async (placeIndex) => {
    const summaries = await listItemsNear(placeIndex, request.center, request.radiusKm);
    return { places: selectTripCandidates(summaries, request) };
  });
}

export function handleRequest(parameters) {
  return findTripCandidates(getDatabase(), parameters);
}
