import { COUNTRY_CODES } from '@embellie/domain/countries';
import { replaceIndex } from '../../functions/catalogue/indexWriter.js';
import { buildTownIndexes } from '../../functions/catalogue/townEntries.js';
import { readTowns } from './readTowns.js';

/** Replaces the town indexes with the towns of the covered countries, and returns their count. */
export async function importTowns(database) {
  const towns = await readTowns(COUNTRY_CODES);
  for (const [indexName, valuesByKey] of buildTownIndexes(towns)) {
    await replaceIndex(database, indexName, valuesByKey);
  }
  return towns.length;
}
