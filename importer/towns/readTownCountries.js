import { TOWN_INDEX } from '../../functions/catalogue/indexNames.js';
import { listValues, queryIndexes } from '../../functions/catalogue/indexReader.js';

/** Returns the Set of the countries that have a town in the stored index. */
export async function readTownCountries(database) {
  const towns = await queryIndexes(database, [TOWN_INDEX], (index) => listValues(index, ['']));
  return new Set(towns.map(({ country }) => country));
}
