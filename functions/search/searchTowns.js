import { coordinateSchema, languageSchema } from '@embellie/domain/schemas';
import { parseQuery, removeAddressParts } from '@embellie/domain/search/query';
import { rankTownMatches } from '@embellie/domain/search/townSearch';
import { object } from 'yup';
import { TOWN_NAME_INDEX } from '../catalogue/indexNames.js';
import { queryIndexes } from '../catalogue/indexReader.js';
import { addProminentTypoMatches, findNameMatches } from '../catalogue/nameIndex.js';
import { isProminentTown } from '../catalogue/townEntries.js';
import { getDatabase } from '../shared/firestore.js';
import { querySchema } from './schemas.js';

export const requestSchema = object({
  query: querySchema.required(),
  biasPosition: coordinateSchema,
  language: languageSchema,
});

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
  return { towns: rankTownMatches(matches, { biasPosition, language }) };
}

export function handleRequest(parameters) {
  return findTowns(getDatabase(), parameters);
}
