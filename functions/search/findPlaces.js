import { DEFAULT_PAGE_SIZE } from '@embellie/domain/search/limits';
import { encodeCursor, selectPage } from '@embellie/domain/search/paging';
import {
  findPlaceHits,
  searchPlaceSummaries,
  toPlaceResult,
} from '@embellie/domain/search/placeSearch';
import { PLACE_INDEX, PLACE_NAME_INDEX } from '../catalogue/indexNames.js';
import { queryIndexes } from '../catalogue/indexReader.js';
import { listItemsNear } from '../catalogue/spatialIndex.js';
import { findOutOfRadiusPlaces } from './findOutOfRadiusPlaces.js';

const MAX_WEATHER_CANDIDATE_COUNT = 400;

/** The cursor follows the last place checked, so a page can be empty and still have a next one. */
async function searchWithWeather(summaries, request, filterByWeather) {
  const { cursor, limit = DEFAULT_PAGE_SIZE, language } = request;
  const page = selectPage(findPlaceHits(summaries, request), {
    cursor,
    limit: MAX_WEATHER_CANDIDATE_COUNT,
  });
  const candidates = page.hits.map((hit) => toPlaceResult(hit, language));
  const { places, checkedCount } = await filterByWeather(candidates, limit);
  const isPageChecked = checkedCount === candidates.length;
  const nextCursor = isPageChecked ? page.nextCursor : encodeCursor(page.hits[checkedCount - 1]);
  return { places, nextCursor, totalCount: null };
}

/**
 * Answers a `searchPlaces` request. `filterByWeather(places, limit)` checks a leading part of
 * `places` and returns `{ places, checkedCount }`.
 */
export async function findPlaces({ database, filterByWeather }, request) {
  const hasQuery = request.query !== undefined;
  // The weather of distant places is not checked, so none is listed under the weather filter.
  const needsNameIndex = hasQuery && !request.cursor && !request.favourableWeatherOnly;
  const indexNames = needsNameIndex ? [PLACE_INDEX, PLACE_NAME_INDEX] : [PLACE_INDEX];
  const [summaries, outOfRadiusPlaces] = await queryIndexes(
    database,
    indexNames,
    (placeIndex, nameIndex) =>
      Promise.all([
        listItemsNear(placeIndex, request.center, request.radiusKm),
        needsNameIndex ? findOutOfRadiusPlaces(placeIndex, nameIndex, request) : [],
      ]),
  );
  const page = request.favourableWeatherOnly
    ? await searchWithWeather(summaries, request, filterByWeather)
    : searchPlaceSummaries(summaries, request);
  return hasQuery ? { ...page, outOfRadiusPlaces } : page;
}
