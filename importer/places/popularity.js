import { clampPopularity } from '@embellie/domain/popularity';

const BASE_POPULARITY = 5;
// People travel to these even where nobody has written about them.
const DESTINATION_BASE_POPULARITY = 8;
const DESTINATION_CATEGORIES = new Set(['beach', 'waterfall', 'castle', 'museum']);
// Every commune has a Wikipedia article and translated names, which say nothing of its appeal.
const ORDINARY_VILLAGE_POPULARITY = 3;

const WIKIPEDIA_POINTS = 5;
const WIKIDATA_POINTS = 2;
const ATTRACTION_POINTS = 5;
const WORLD_HERITAGE_POINTS = 25;
const HERITAGE_POINTS = 3;
const POINTS_PER_SQUARE_ROOT_OF_TRANSLATIONS = 5;
const TRAIL_NETWORK_POINTS = { iwn: 6, nwn: 4, rwn: 2 };

function countTranslations(tags) {
  return Object.keys(tags).filter((key) => /^name:[a-z]{2,3}$/.test(key) && tags[key] !== tags.name)
    .length;
}

function computeHeritagePoints({ heritage }) {
  if (heritage === '1') return WORLD_HERITAGE_POINTS;
  return heritage && heritage !== 'no' ? HERITAGE_POINTS : 0;
}

function addRenown(basePopularity, tags) {
  const points =
    (tags.wikipedia ? WIKIPEDIA_POINTS : 0) +
    (tags.wikidata ? WIKIDATA_POINTS : 0) +
    (tags.tourism === 'attraction' ? ATTRACTION_POINTS : 0) +
    computeHeritagePoints(tags) +
    POINTS_PER_SQUARE_ROOT_OF_TRANSLATIONS * Math.sqrt(countTranslations(tags));
  return clampPopularity(basePopularity + points);
}

/** Rates a place from 1 to 100 by its OSM tags. docs/openstreetmap-import.md gives the formula. */
export function computePopularity(category, tags) {
  if (category === 'village' && tags.tourism !== 'attraction' && !computeHeritagePoints(tags)) {
    return ORDINARY_VILLAGE_POPULARITY;
  }
  const isDestination = DESTINATION_CATEGORIES.has(category);
  return addRenown(isDestination ? DESTINATION_BASE_POPULARITY : BASE_POPULARITY, tags);
}

export function computeTrailPopularity(tags) {
  return addRenown(BASE_POPULARITY + (TRAIL_NETWORK_POINTS[tags.network] ?? 0), tags);
}
