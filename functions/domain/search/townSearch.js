import { computeDistanceKm } from '../geo.js';
import { getLocalizedName } from '../languages.js';
import { matchNames } from './nameMatch.js';
import { selectFirstHits } from './paging.js';
import { parseQuery } from './query.js';
import { computeTownRelevance } from './ranking.js';

const MAX_TOWN_COUNT = 10;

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

/** Turns the `{ item, matchScore }` results of a name match into the towns of a response. */
export function rankTownMatches(matches, { biasPosition, language }) {
  const hits = matches.map((match) => toTownHit(match, biasPosition));
  return selectFirstHits(hits, MAX_TOWN_COUNT).map(({ item }) => toTownResult(item, language));
}

/** Answers a `searchTowns` request from a list of towns. */
export function searchTownList(towns, request) {
  const query = parseQuery(request.query);
  if (!query) return [];
  const exactMatches = matchNames(towns, query, { allowsTypo: false });
  const matches =
    exactMatches.length > 0 ? exactMatches : matchNames(towns, query, { allowsTypo: true });
  return rankTownMatches(matches, request);
}
