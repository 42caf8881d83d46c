import { computeDistanceKm } from '@embellie/domain/geo';
import { getLocalizedName } from '@embellie/domain/languages';
import { coordinateSchema, languageSchema } from '@embellie/domain/schemas';
import { selectFirstHits } from '@embellie/domain/search/paging';
import { parseQuery, removeAddressParts } from '@embellie/domain/search/query';
import { computeTownRelevance } from '@embellie/domain/search/ranking';
import { object } from 'yup';
import { TOWN_NAME_INDEX } from '../catalogue/indexNames.js';
import { queryIndexes } from '../catalogue/indexReader.js';
import { addProminentTypoMatches, findNameMatches } from '../catalogue/nameIndex.js';
import { isProminentTown } from '../catalogue/townEntries.js';
import { getDatabase } from '../shared/firestore.js';
import { querySchema } from './schemas.js';

const MAX_TOWN_COUNT = 10;

export const requestSchema = object({
  query: querySchema.required(),
  biasPosition: coordinateSchema,
  language: languageSchema,
});

function toTownHit({ item, matchScore }, biasPosition) {
  const distanceKm = biasPosition ? computeDistanceKm(biasPosition, item) : Infinity;
  const relevance = computeTownRelevance({ matchScore, population: item.population, distanceKm });
  return { item, sortValue: -relevance };
}

function toTownResult(town, language) {
  const { id, country, lat, lon } = town;
  const region = town.regionNames?.[language] ?? town.region;
  return { id, name: getLocalizedName(town, language), region, country, lat, lon };
}

/** The whole text comes first, because "Frankfurt (Oder)" is a name and not an address. */
async function findTownMatches(index, text) {
  for (const queryText of new Set([text, removeAddressParts(text)])) {
    const query = parseQuery(queryText);
    const matches = query ? await findNameMatches(index, query) : [];
    if (matches.some(({ item }) => isProminentTown(item))) return matches;
    // A misspelled city can be the start of a village: "narbone" matches Narboneta as typed.
    if (matches.length > 0) return addProminentTypoMatches(index, query, matches);
  }
  return [];
}

export async function findTowns(database, { query, biasPosition, language }) {
  const matches = await queryIndexes(database, [TOWN_NAME_INDEX], (index) =>
    findTownMatches(index, query),
  );
  const hits = matches.map((match) => toTownHit(match, biasPosition));
  return {
    towns: selectFirstHits(hits, MAX_TOWN_COUNT).map(({ item }) => toTownResult(item, language)),
  };
}

export function handleRequest(parameters) {
  return findTowns(getDatabase(), parameters);
}
