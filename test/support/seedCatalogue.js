import { importPlaces } from '../../functions/catalogue/importPlaces.js';
import { applyIndexChanges } from '../../functions/catalogue/indexWriter.js';
import { buildTownIndexes } from '../../functions/catalogue/townEntries.js';
import { getDatabase } from '../../functions/shared/firestore.js';

const TOWN_DEFAULTS = { region: 'Test region', country: 'FR', population: 10_000 };

async function seedTowns(database, towns) {
  const completeTowns = towns.map((town) => ({
    id: `${town.lat}_${town.lon}`.replaceAll('.', '_'),
    ...TOWN_DEFAULTS,
    ...town,
  }));
  for (const [indexName, changes] of buildTownIndexes(completeTowns)) {
    await applyIndexChanges(database, indexName, changes);
  }
}

/**
 * Adds towns (`{ name, lat, lon }`) and places (`{ name, category, lat, lon }`, with any other
 * field of a place document) to the catalogue, and returns the places with their ids. Seeding the
 * same places again, as the second platform's run does, returns the same ids.
 */
export async function seedCatalogue({ places = [], towns = [] }, database = getDatabase()) {
  await seedTowns(database, towns);
  const records = places.map((place) => ({
    sourceName: 'test',
    sourceId: [place.name, place.lat, place.lon].join(),
    ...place,
  }));
  const { results } = await importPlaces(database, records);
  return { places: places.map((place, index) => ({ ...place, id: results[index].placeId })) };
}
