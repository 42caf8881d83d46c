import { matchNames } from '@embellie/domain/search/nameMatch';
import { selectFirstHits } from '@embellie/domain/search/paging';
import {
  passesFilters,
  rankPlaceMatches,
  toPlaceResult,
} from '@embellie/domain/search/placeSearch';
import { parseQuery } from '@embellie/domain/search/query';
import { listValues } from '../catalogue/indexReader.js';
import { findNameMatches } from '../catalogue/nameIndex.js';
import { createSpatialKey } from '../catalogue/spatialIndex.js';

const MAX_PLACE_COUNT = 5;

/** Beyond the radius, a well-known place matters more than a near one, whatever the sort order. */
function selectBestHits(matches, request) {
  const hits = rankPlaceMatches(matches, { center: request.center, sortBy: 'popularity' }).filter(
    ({ item, distanceKm }) => distanceKm > request.radiusKm && passesFilters(item, request),
  );
  return selectFirstHits(hits, MAX_PLACE_COUNT);
}

/**
 * Returns the best name matches beyond the radius of a `searchPlaces` request. The name index
 * proposes them, and the place index supplies their summaries, which are matched again because an
 * import updates names after places.
 */
export async function findOutOfRadiusPlaces(placeIndex, nameIndex, request) {
  const query = parseQuery(request.query);
  if (!query) return [];
  const proposedHits = selectBestHits(await findNameMatches(nameIndex, query), request);
  const keys = proposedHits.map(({ item }) => createSpatialKey(item));
  const matches = matchNames(await listValues(placeIndex, keys), query, { allowsTypo: true });
  return selectBestHits(matches, request).map((hit) => toPlaceResult(hit, request.language));
}
