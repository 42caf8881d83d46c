import { computeDistanceM, isInBounds } from '@embellie/domain/geo';
import { DUPLICATE_RADIUS_M, isDuplicatePlace } from '@embellie/domain/search/similarNames';
import { PLACE_INDEX } from './indexNames.js';
import { queryIndexes } from './indexReader.js';
import { listItemsNear, listItemsNearBounds } from './spatialIndex.js';

/** Returns the summaries of the published places in `[west, south, east, north]`. */
export function listPlacesInBounds(database, bounds) {
  return queryIndexes(database, [PLACE_INDEX], async (placeIndex) => {
    const summaries = await listItemsNearBounds(placeIndex, bounds);
    return summaries.filter((summary) => isInBounds(summary, bounds));
  });
}

export function sortByDistance(places, position) {
  return [...places].sort(
    (first, second) => computeDistanceM(position, first) - computeDistanceM(position, second),
  );
}

export async function findDuplicateInIndex(placeIndex, place) {
  const summaries = await listItemsNear(placeIndex, place, DUPLICATE_RADIUS_M / 1000);
  const duplicates = summaries.filter(
    (summary) => summary.id !== place.id && isDuplicatePlace(place, summary),
  );
  return sortByDistance(duplicates, place)[0];
}

/** Returns the summary of the nearest published duplicate of `place`, or undefined. */
export function findDuplicatePlace(database, place) {
  return queryIndexes(database, [PLACE_INDEX], (index) => findDuplicateInIndex(index, place));
}
