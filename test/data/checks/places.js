import assert from 'node:assert/strict';
import { join } from 'node:path';
import { listPlacesInBounds } from '../../../functions/catalogue/placeQueries.js';
import { findPlaces } from '../../../functions/search/findPlaces.js';
import { findTripCandidates } from '../../../functions/search/listTripCandidates.js';
import { findTowns } from '../../../functions/search/searchTowns.js';
import { getDatabase } from '../../support/backend.js';
import { runImporter } from '../../support/runImporter.js';

export const needsEmulators = true;

const WIKIDATA_FILE = 'wikidata-places.csv';
const MUSEUM_FILE = 'musees-de-france-attendance-2018.csv';
const VILLAGE_FILE = 'plus-beaux-villages.csv';
const SEARCH_CENTERS = [
  { lat: 45.9, lon: 6.13 },
  { lat: 55.95, lon: -3.19 },
  { lat: 40.71, lon: -74 },
];

function runImport(commandArguments) {
  const { status, stdout, stderr } = runImporter(commandArguments);
  console.log(stdout.trimEnd());
  assert.equal(status, 0, stderr);
  return stdout;
}

function assertImported(summary, fileName, { importedCount, skippedCount }) {
  const line = summary.split('\n').find((text) => text.startsWith(`${fileName}:`));
  const [created, updated, unchanged, skipped] = line.split(':')[1].match(/\d+/g).map(Number);
  assert.deepEqual([created + updated + unchanged, skipped], [importedCount, skippedCount]);
}

async function assertChambordIsFound(database) {
  for (const center of SEARCH_CENTERS) {
    const request = { center, radiusKm: 25, sortBy: 'distance', query: 'Chambord' };
    const { outOfRadiusPlaces } = await findPlaces({ database }, request);
    assert.equal(outOfRadiusPlaces[0].name, 'Château de Chambord');
  }
}

async function assertSarlatHasCandidates(database) {
  const [sarlat] = (await findTowns(database, { query: 'sarlat' })).towns;
  const request = { center: sarlat, radiusKm: 25, dayCount: 5 };
  const { places } = await findTripCandidates(database, request);
  console.log(`${places.length} trip candidates within 25 km of ${sarlat.name}`);
  assert.ok(places.length >= 20);
}

export async function runCheck({ dataDirectory }) {
  const database = getDatabase();
  const getPath = (fileName) => join(dataDirectory, 'places', fileName);
  const frenchPaths = [MUSEUM_FILE, VILLAGE_FILE].map(getPath);

  const summary = runImport(['--towns', getPath(WIKIDATA_FILE), ...frenchPaths]);
  assertImported(summary, WIKIDATA_FILE, { importedCount: 17_102, skippedCount: 0 });
  assertImported(summary, MUSEUM_FILE, { importedCount: 917, skippedCount: 244 });
  assertImported(summary, VILLAGE_FILE, { importedCount: 214, skippedCount: 0 });
  assert.match(summary, /244 skipped because coordinates are missing/);
  assert.deepEqual(await listPlacesInBounds(database, [-1, -1, 1, 1]), []);

  const secondSummary = runImport(frenchPaths);
  assert.match(secondSummary, /0 created, 0 updated, 917 unchanged/);
  assert.match(secondSummary, /0 created, 0 updated, 214 unchanged/);

  await assertChambordIsFound(database);
  await assertSarlatHasCandidates(database);
}
