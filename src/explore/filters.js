import { computeDistanceKm } from '@embellie/domain/geo';
import { SEARCH_RADII_KM } from '@embellie/domain/search/limits';

/** The filter parameters of `searchPlaces` that restrict nothing. */
export const CLEARED_FILTERS = {
  categories: [],
  favourableWeatherOnly: false,
  littleKnownOnly: false,
};

export const DEFAULT_FILTERS = { ...CLEARED_FILTERS, radiusKm: 25, sortBy: 'distance' };

export function hasActiveFilters({ categories, favourableWeatherOnly, littleKnownOnly }) {
  return categories.length > 0 || favourableWeatherOnly || littleKnownOnly;
}

/** Returns the next larger search radius, or undefined for the largest. */
export function findWiderRadiusKm(radiusKm) {
  return SEARCH_RADII_KM.find((candidate) => candidate > radiusKm);
}

/** Returns the smallest search radius that reaches every edge of the viewport, or the largest. */
export function findViewportRadiusKm({ center, bounds: [, , east, north] }) {
  const edgeDistanceKm = Math.max(
    computeDistanceKm(center, { lat: north, lon: center.lon }),
    computeDistanceKm(center, { lat: center.lat, lon: east }),
  );
  return SEARCH_RADII_KM.find((radiusKm) => radiusKm >= edgeDistanceKm) ?? SEARCH_RADII_KM.at(-1);
}
