import { computeDistanceKm } from '@embellie/domain/geo';
import { normalizeText } from '@embellie/domain/search/normalize';
import { iso1A2Code } from '@rapideditor/country-coder';
import { listItemsNear } from './spatialIndex.js';

const MAX_LOCALITY_DISTANCE_KM = 15;
const INHABITANTS_PER_SQUARE_KM = 8000;

/** Returns the ISO 3166-1 code of the country at a position, or undefined on the open sea. */
function findCountryCode({ lat, lon }) {
  return iso1A2Code([lon, lat]) ?? undefined;
}

function estimateTownRadiusKm({ population }) {
  return Math.sqrt(population / INHABITANTS_PER_SQUARE_KM / Math.PI);
}

function findMinimum(candidates, getValue) {
  return candidates.reduce(
    (best, candidate) => (getValue(candidate) < getValue(best) ? candidate : best),
    candidates[0],
  );
}

/**
 * Returns `{ town, isInside }`: the town that `place` is, or whose built-up area contains it, or else
 * the nearest one. Distance alone would put the Eiffel Tower in a suburb, whose centre is nearer
 * than that of Paris.
 */
function selectLocality(towns, place) {
  const candidates = towns
    .filter((town) => !place.country || town.country === place.country)
    .map((town) => ({ town, distanceKm: computeDistanceKm(place, town) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_LOCALITY_DISTANCE_KM);
  const getRadiusShare = ({ town, distanceKm }) => distanceKm / estimateTownRadiusKm(town);
  const containingTowns = candidates.filter((candidate) => getRadiusShare(candidate) <= 1);
  const placeName = normalizeText(place.name);
  const match =
    candidates.find(({ town }) => normalizeText(town.name) === placeName) ??
    findMinimum(containingTowns, getRadiusShare);
  if (match) return { town: match.town, isInside: true };
  return { town: findMinimum(candidates, ({ distanceKm }) => distanceKm)?.town, isInside: false };
}

/**
 * Returns `place` with its `country`, `locality` and `localityNames`, where they are known.
 * `isOutsideLocality` marks a locality that is only the nearest town, often of another commune.
 */
export async function locatePlace(townIndex, place) {
  const country = place.country ?? findCountryCode(place);
  const towns = await listItemsNear(townIndex, place, MAX_LOCALITY_DISTANCE_KM);
  const { town, isInside } = selectLocality(towns, { ...place, country });
  return {
    ...place,
    country,
    locality: town?.name,
    localityNames: town?.names,
    isOutsideLocality: town && !isInside ? true : undefined,
  };
}
