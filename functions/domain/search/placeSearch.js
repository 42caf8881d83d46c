import { computeCircleBounds, computeDistanceKm, isInBounds } from '../geo.js';
import { getLocalizedName } from '../languages.js';
import { isLittleKnown } from '../littleKnown.js';
import { DEFAULT_PAGE_SIZE } from './limits.js';
import { matchNamesWithTypoFallback } from './nameMatch.js';
import { selectPage } from './paging.js';
import { parseQuery } from './query.js';
import { computePlaceRelevance } from './ranking.js';

/** Longer than any distance on Earth, so that distance only breaks ties of popularity. */
const TIE_BREAK_DISTANCE_KM = 100_000;

/** Tells whether `place` passes the category and little-known filters of `request`. */
export function passesFilters(place, { categories, littleKnownOnly }) {
  if (categories?.length > 0 && !categories.includes(place.category)) return false;
  return !littleKnownOnly || isLittleKnown(place);
}

/** Returns the sort value that puts the highest `popularity` first, then the nearest place. */
export function computePopularitySortValue(popularity, distanceKm) {
  return distanceKm / TIE_BREAK_DISTANCE_KM - popularity;
}

/** Returns `{ item, distanceKm }` for each summary within the radius that passes the filters. */
export function filterPlaces(summaries, request) {
  const bounds = computeCircleBounds(request.center, request.radiusKm);
  const results = [];
  for (const item of summaries) {
    if (!isInBounds(item, bounds) || !passesFilters(item, request)) continue;
    const distanceKm = computeDistanceKm(request.center, item);
    if (distanceKm <= request.radiusKm) results.push({ item, distanceKm });
  }
  return results;
}

/** Turns the `{ item, matchScore }` results of a name match into hits ordered by relevance. */
export function rankPlaceMatches(matches, { center, sortBy }) {
  return matches.map(({ item, matchScore }) => {
    const distanceKm = computeDistanceKm(center, item);
    const { popularity } = item;
    const relevance = computePlaceRelevance({ matchScore, popularity, distanceKm, sortBy });
    return { item, distanceKm, sortValue: -relevance };
  });
}

/** Returns every hit of a `searchPlaces` request among `summaries`, unsorted (see paging.js). */
export function findPlaceHits(summaries, request) {
  const results = filterPlaces(summaries, request);
  const query = parseQuery(request.query);
  if (query) {
    const places = results.map(({ item }) => item);
    return rankPlaceMatches(matchNamesWithTypoFallback(places, query), request);
  }
  return results.map(({ item, distanceKm }) => ({
    item,
    distanceKm,
    sortValue:
      request.sortBy === 'popularity'
        ? computePopularitySortValue(item.popularity, distanceKm)
        : distanceKm,
  }));
}

/** Returns the summary of a hit as a response lists it, with `name` in `language`. */
export function toPlaceResult({ item, distanceKm }, language) {
  return { ...item, name: getLocalizedName(item, language), distanceKm };
}

/** Answers a `searchPlaces` request from `summaries`, without the weather filter. */
export function searchPlaceSummaries(summaries, request) {
  const { cursor, limit = DEFAULT_PAGE_SIZE, language } = request;
  const allHits = findPlaceHits(summaries, request);
  const { hits, nextCursor } = selectPage(allHits, { cursor, limit });
  const places = hits.map((hit) => toPlaceResult(hit, language));
  return { places, nextCursor, totalCount: allHits.length };
}
