import { listPrimaryNames } from '@embellie/domain/search/names';
import { TOWN_INDEX, TOWN_NAME_INDEX } from './indexNames.js';
import { listNameKeys } from './nameIndex.js';
import { createSpatialKey } from './spatialIndex.js';

const MIN_PROMINENT_POPULATION = 20_000;
/** Ranks "Marseille 13" below the towns of its size. */
const DISTRICT_WEIGHT = 0.125;

export function isProminentTown({ population }) {
  return population >= MIN_PROMINENT_POPULATION;
}

/** Each entry carries one alternate name at most, as a capital can have a hundred. */
function listNameEntries({ alternateNames = [], isDistrict, ele, ...fields }) {
  const town = isDistrict ? { ...fields, population: fields.population * DISTRICT_WEIGHT } : fields;
  const alternateEntries = alternateNames.map((name) => [
    listNameKeys(name, town.id, false)[0],
    { ...town, alternateNames: [name] },
  ]);
  const primaryEntries = listPrimaryNames(town)
    .flatMap((name) => listNameKeys(name, town.id, isProminentTown(town)))
    .map((key) => [key, town]);
  return [...alternateEntries, ...primaryEntries];
}

function toSpatialEntry({ id, name, names, country, lat, lon, population }) {
  return [createSpatialKey({ id, lat, lon }), { name, names, country, lat, lon, population }];
}

/**
 * Returns `[indexName, valuesByKey]` for both town indexes. A town is `{ id, name, names?,
 * alternateNames?, region, regionNames?, country, lat, lon, population, isDistrict? }`.
 */
export function buildTownIndexes(towns) {
  return [
    [TOWN_INDEX, new Map(towns.filter((town) => !town.isDistrict).map(toSpatialEntry))],
    [TOWN_NAME_INDEX, new Map(towns.flatMap(listNameEntries))],
  ];
}
