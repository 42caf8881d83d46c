import { COUNTRY_CODES } from '@embellie/domain/countries';
import { rollups } from 'd3-array';

function formatCountry([country, placeCount]) {
  return `${country} (${placeCount} ${placeCount === 1 ? 'place' : 'places'})`;
}

/**
 * Returns the summary lines for the countries that received places and have no towns.
 *
 * @param placeCountries the country of each imported place, undefined on the open sea.
 * @param townCountries the Set of the countries in the town index.
 */
export function describeMissingTowns(placeCountries, townCountries) {
  const placeCounts = rollups(
    placeCountries.filter((country) => country && !townCountries.has(country)),
    (group) => group.length,
    (country) => country,
  ).sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  if (placeCounts.length === 0) return [];

  const uncoveredCountries = placeCounts
    .map(([country]) => country)
    .filter((country) => !COUNTRY_CODES.includes(country));
  return [
    `No towns in ${placeCounts.map(formatCountry).join(', ')}: ` +
      'users cannot choose a trip destination there.',
    ...(uncoveredCountries.length > 0
      ? [
          '  Add the countries to cover to COUNTRY_CODES in functions/domain/countries.js ' +
            `(not listed: ${uncoveredCountries.join(', ')}).`,
        ]
      : []),
    '  Run this import again with --towns.',
  ];
}
