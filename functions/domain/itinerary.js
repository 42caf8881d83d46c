import { isOutdoorCategory } from './categories.js';
import { computeDistanceKm } from './geo.js';
import { groupStops } from './planner/groupStops.js';
import { getPopularity, isPlannable, isTrail } from './planner/score.js';
import { selectStops } from './planner/selectStops.js';
import { isHeavyRainExpected } from './weather.js';

export {
  computeStopScore,
  computeSuitability,
  isPlannable,
  MAX_TRAIL_DURATION_MIN,
  STOPS_PER_DAY,
  sumStopScores,
} from './planner/score.js';

// Grouping compares every pair of stops and reserve places, so this bounds its time.
const MAX_RESERVE_COUNT = 32;

/** Sorts by falling popularity, then by distance and id, so that the input order has no effect. */
function rankCandidates(candidates, destination) {
  const placesById = new Map(candidates.filter(isPlannable).map((place) => [place.id, place]));
  return [...placesById.values()]
    .map((place) => ({
      place,
      popularity: getPopularity(place),
      distanceKm: computeDistanceKm(destination, place),
    }))
    .sort(
      (a, b) =>
        b.popularity - a.popularity ||
        a.distanceKm - b.distanceKm ||
        (a.place.id < b.place.id ? -1 : 1),
    )
    .map(({ place }) => place);
}

/** Adds each place to the earliest of the days that have the fewest stops. */
function distributeEvenly(places, days) {
  for (const place of places) {
    const emptiestDay = days.reduce((best, day) =>
      day.places.length < best.places.length ? day : best,
    );
    emptiestDay.places.push(place);
  }
}

/** Lists unplanned places as popular as a planned one, which can replace it at the same score. */
function listReserve(ranked, planned) {
  const plannedPlaces = new Set(planned);
  const popularities = new Set(planned.map(getPopularity));
  return ranked
    .filter((place) => !plannedPlaces.has(place) && popularities.has(getPopularity(place)))
    .slice(0, MAX_RESERVE_COUNT);
}

export function findWeatherDay(forecastDays, date) {
  return forecastDays?.find((weatherDay) => weatherDay.date === date);
}

/**
 * Plans up to four stops for each of `dates` and returns `[{ date, placeIds }]`.
 *
 * The plan has the highest total of popularity × weather suitability, with at most one trail a day.
 * At that score, stops are spread evenly over the days and nearby places share a day.
 */
export function planItinerary({ destination, dates, candidates, forecastDays }) {
  const days = dates.map((date) => ({
    weather: findWeatherDay(forecastDays, date),
    places: [],
  }));
  const dryDays = days.filter((day) => !isHeavyRainExpected(day.weather));
  const wetDays = days.filter((day) => isHeavyRainExpected(day.weather));

  const ranked = rankCandidates(candidates, destination);
  const rankings = {
    trails: ranked.filter(isTrail),
    outdoor: ranked.filter((place) => isOutdoorCategory(place.category) && !isTrail(place)),
    indoor: ranked.filter((place) => !isOutdoorCategory(place.category)),
  };
  const { dry, wet, indoor } = selectStops(rankings, dryDays.length, wetDays.length);

  // Trails come first in `dry` and `wet`, so each one lands on a day of its own.
  distributeEvenly(dry, dryDays);
  distributeEvenly(wet, wetDays);
  distributeEvenly(indoor, days);

  const reserve = listReserve(ranked, [...dry, ...wet, ...indoor]);
  return groupStops(destination, days, reserve).map((places, dayIndex) => ({
    date: dates[dayIndex],
    placeIds: places.map((place) => place.id),
  }));
}
