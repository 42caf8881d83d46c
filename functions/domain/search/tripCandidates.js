import { isOutdoorCategory } from '../categories.js';
import { computeLittleKnownWeight } from '../littleKnown.js';
import { isPlannable, isTrail, STOPS_PER_DAY } from '../planner/score.js';
import { selectFirstHits } from './paging.js';
import { computePopularitySortValue, findAreaHits, toPlaceResult } from './placeSearch.js';

/** Spare candidates give the planner a choice among equals, and Trip Detail its suggestions. */
const SPARE_CANDIDATES_PER_GROUP = 8;

const GROUPS = [
  { stopsPerDay: STOPS_PER_DAY, includes: (place) => !isOutdoorCategory(place.category) },
  {
    stopsPerDay: STOPS_PER_DAY,
    includes: (place) => isOutdoorCategory(place.category) && !isTrail(place),
  },
  { stopsPerDay: 1, includes: (place) => isTrail(place) && isPlannable(place) },
];

/**
 * Answers a `listTripCandidates` request from `summaries`: enough of the top indoor places, outdoor
 * places and trails to fill every day from one group, so the best plan in any weather is among them.
 */
export function selectTripCandidates(summaries, request) {
  const { dayCount, preferLittleKnown } = request;
  const hits = findAreaHits(summaries, request, (place, distanceKm) => {
    const weight = preferLittleKnown ? computeLittleKnownWeight(place) : place.popularity;
    return computePopularitySortValue(weight, distanceKm);
  });
  const selectedHits = GROUPS.flatMap(({ stopsPerDay, includes }) =>
    selectFirstHits(
      hits.filter(({ item }) => includes(item)),
      stopsPerDay * dayCount + SPARE_CANDIDATES_PER_GROUP,
    ),
  );
  return selectFirstHits(selectedHits, selectedHits.length).map((hit) => toPlaceResult(hit));
}
