import { MAX_POPULARITY } from '../popularity.js';

/** The weight of each feature in the relevance of a text match. Features range from 0 to 1. */
const PLACE_WEIGHTS_BY_SORT_ORDER = {
  distance: { match: 1, popularity: 0.2, proximity: 0.4 },
  popularity: { match: 1, popularity: 0.8, proximity: 0.05 },
};
const TOWN_WEIGHTS = { match: 1, popularity: 0.35, proximity: 0.1 };

/** The distance at which proximity falls to one half. */
const PLACE_HALF_PROXIMITY_KM = 15;
const TOWN_HALF_PROXIMITY_KM = 100;
const MIN_POPULATION = 500;
const MAX_POPULATION = 5_000_000;

function computeProximity(distanceKm, halfProximityKm) {
  return halfProximityKm / (halfProximityKm + distanceKm);
}

function normalizePopulation(population) {
  const clampedPopulation = Math.min(MAX_POPULATION, Math.max(MIN_POPULATION, population));
  return Math.log(clampedPopulation / MIN_POPULATION) / Math.log(MAX_POPULATION / MIN_POPULATION);
}

function sumFeatures(weights, { match, popularity, proximity }) {
  return weights.match * match + weights.popularity * popularity + weights.proximity * proximity;
}

export function computePlaceRelevance({ matchScore, popularity, distanceKm, sortBy }) {
  return sumFeatures(PLACE_WEIGHTS_BY_SORT_ORDER[sortBy], {
    match: matchScore,
    popularity: popularity / MAX_POPULARITY,
    proximity: computeProximity(distanceKm, PLACE_HALF_PROXIMITY_KM),
  });
}

/** `distanceKm` is Infinity when the user's position is unknown. */
export function computeTownRelevance({ matchScore, population, distanceKm }) {
  return sumFeatures(TOWN_WEIGHTS, {
    match: matchScore,
    popularity: normalizePopulation(population),
    proximity: computeProximity(distanceKm, TOWN_HALF_PROXIMITY_KM),
  });
}
