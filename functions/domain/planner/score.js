import { isOutdoorCategory } from '../categories.js';
import { isHeavyRainExpected } from '../weather.js';

export const STOPS_PER_DAY = 4;
export const MAX_TRAIL_DURATION_MIN = 8 * 60;
export const WET_OUTDOOR_SUITABILITY = 0.3;

/** Two scores that differ by less than this are equal; it absorbs floating-point rounding. */
export const SCORE_TOLERANCE = 1e-9;

export function isTrail(place) {
  return place.category === 'trail';
}

export function isPlannable(place) {
  return !(isTrail(place) && place.durationMin > MAX_TRAIL_DURATION_MIN);
}

export function getPopularity(place) {
  return place.popularity >= 1 ? place.popularity : 1;
}

export function computeSuitability(category, weatherDay) {
  return isHeavyRainExpected(weatherDay) && isOutdoorCategory(category)
    ? WET_OUTDOOR_SUITABILITY
    : 1;
}

export function computeStopScore(place, weatherDay) {
  return getPopularity(place) * computeSuitability(place.category, weatherDay);
}

export function sumStopScores(places, weatherDay) {
  return places.reduce((sum, place) => sum + computeStopScore(place, weatherDay), 0);
}
