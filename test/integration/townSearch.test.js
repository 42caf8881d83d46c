import { findTowns } from '../../functions/search/searchTowns.js';
import { importTowns } from '../../importer/towns/importTowns.js';
import { openIsolatedDatabase } from '../support/openIsolatedDatabase.js';

const database = openIsolatedDatabase();

beforeAll(() => importTowns(database), 120_000);
afterAll(() => database.terminate());

async function findFirstTown(request) {
  return (await findTowns(database, request)).towns[0];
}

test.each([
  ['belabre', 'Bélâbre'],
  ['vendoeuvres', 'Vendœuvres'],
  ['ETRETAT ', 'Étretat'],
  ['st malo', 'Saint-Malo'],
  ['saint-malo', 'Saint-Malo'],
  ['st gallen', 'Sankt Gallen'],
  ['Londres', 'London'],
  ['genf', 'Genève'],
  ['carcasonne', 'Carcassonne'],
  ['narbone', 'Narbonne'],
  ['la rochele', 'La Rochelle'],
  ['poisy', 'Poisy'],
  ['karcassonne', 'Carcassonne'],
  ["sables d'olonne", "Les Sables-d'Olonne"],
  ['sables d’olonne', "Les Sables-d'Olonne"],
  ['sables dolonne', "Les Sables-d'Olonne"],
  ['sables d olonne', "Les Sables-d'Olonne"],
  ['saint azaire', 'Saint-Nazaire'],
  ['sarlat', 'Sarlat-la-Canéda'],
  ['Frankfurt (Oder)', 'Frankfurt (Oder)'],
  ['Paris, France', 'Paris'],
  ['pa', 'Paris'],
  ['ann', 'Annecy'],
  ['56000 Vannes, France', 'Vannes'],
])('"%s" ranks %s first', async (query, name) => {
  expect((await findFirstTown({ query })).name).toBe(name);
});

test('names the town and its region in the requested language', async () => {
  expect(await findFirstTown({ query: 'london', language: 'fr' })).toMatchObject({
    name: 'Londres',
    region: 'Angleterre',
    country: 'GB',
  });
});

test.each([
  [{ lat: 47.8, lon: -2 }, 'Brittany'],
  [{ lat: 43.6, lon: 4.1 }, 'Occitanie'],
])('prefers the namesake near %o', async (biasPosition, region) => {
  expect((await findFirstTown({ query: 'saint-just', biasPosition })).region).toBe(region);
});

test('finds no town for punctuation', async () => {
  expect(await findTowns(database, { query: '?!' })).toEqual({ towns: [] });
});
