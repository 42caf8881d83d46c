import { computeCircleBounds, computeDistanceKm, isInBounds } from '../geo.js';
import { getLocalizedName } from '../languages.js';
import { isLittleKnown } from '../littleKnown.js';
import { DEFAULT_PAGE_SIZE } from './limits.js';
import { matchNames } from './nameMatch.js';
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

const SORT_VALUE_GETTERS = {
  distance: (place, distanceKm) => distanceKm,
  popularity: (place, distanceKm) => computePopularitySortValue(place.popularity, distanceKm),
};

function listCandidates(summaries, request) {
  const bounds = computeCircleBounds(request.center, request.radiusKm);
  return summaries.filter((place) => isInBounds(place, bounds) && passesFilters(place, request));
}

/**
 * Returns a hit for each summary within the radius that passes the filters, with the sort value
 * `getSortValue(place, distanceKm)`.
 */
export function findAreaHits(summaries, request, getSortValue) {
  const hits = [];
  for (const item of listCandidates(summaries, request)) {
    const distanceKm = computeDistanceKm(request.center, item);
    if (distanceKm > request.radiusKm) continue;
    hits.push({ item, distanceKm, sortValue: getSortValue(item, distanceKm) });
  }
  return hits;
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

/** A typo is assumed only when nothing within the radius matches the query as it was typed. */
function findTextHits(summaries, request, query) {
  const candidates = listCandidates(summaries, request);
  const findHits = (allowsTypo) =>
    rankPlaceMatches(matchNames(candidates, query, { allowsTypo }), request).filter(
      ({ distanceKm }) => distanceKm <= request.radiusKm,
    );
  const hits = findHits(false);
  return hits.length > 0 ? hits : findHits(true);
}

/** Returns every hit of a `searchPlaces` request among `summaries`, unsorted (see paging.js). */
export function findPlaceHits(summaries, request) {
  const query = parseQuery(request.query);
  if (query) return findTextHits(summaries, request, query);
  return findAreaHits(summaries, request, SORT_VALUE_GETTERS[request.sortBy]);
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
