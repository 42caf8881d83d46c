import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCatalogueTransaction } from '../../../functions/catalogue/catalogueTransaction.js';
import { readActiveDataset } from '../../../functions/datasets/activeDataset.js';
import { getDatabase } from '../../support/backend.js';
import { runImporter } from '../../support/runImporter.js';

export const needsEmulators = true;

const VANNES_BEACHES = ['Plage de Penboch', 'Plage du Bill', 'Plage du Village', 'Kerguen'];
const USER_PLACE = {
  name: 'Crique du test',
  category: 'beach',
  lat: 47.6,
  lon: -2.75,
  description: '',
  source: 'user',
};

function importFiles(paths) {
  const { status, stdout, stderr } = runImporter(paths);
  assert.equal(status, 0, stderr);
  console.log(stdout.trimEnd());
}

async function readCatalogue() {
  const [places, trails] = await Promise.all(
    ['places', 'trails'].map(async (name) => {
      const { docs } = await getDatabase().collection(name).get();
      return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
    }),
  );
  return { places, trails };
}

async function assertRefused(paths, messagePattern) {
  const readState = () => Promise.all([readCatalogue(), readActiveDataset(getDatabase())]);
  const expectedState = await readState();
  const { status, stderr } = runImporter(paths);
  assert.equal(status, 1);
  assert.match(stderr, messagePattern);
  assert.deepEqual(await readState(), expectedState);
}

async function assertDamagedFilesRefused([firstPath, ...otherPaths]) {
  const directory = await mkdtemp(join(tmpdir(), 'embellie-check-'));
  const truncatedPath = join(directory, 'truncated.osm.pbf');
  const textPath = join(directory, 'notes.gpx');
  try {
    await writeFile(truncatedPath, (await readFile(firstPath)).subarray(0, 1_000_000));
    await writeFile(textPath, 'Not a track');
    await assertRefused(['--replace', truncatedPath, ...otherPaths], /is truncated or corrupt/);
    await assertRefused([textPath], /is not GPX/);
  } finally {
    await rm(directory, { recursive: true });
  }
}

function assertLiechtenstein({ places, trails }) {
  const castles = places.filter(({ name }) => name === 'Schloss Vaduz');
  assert.deepEqual(
    castles.map(({ category }) => category),
    ['castle'],
  );
  assert.equal(castles[0].popularity, Math.max(...places.map(({ popularity }) => popularity)));
  const completeTrails = trails.filter(({ ascentM, isPartial }) => ascentM !== null && !isPartial);
  console.log(`Liechtenstein: ${completeTrails.length} complete trails with elevation`);
  assert.ok(completeTrails.length >= 100);
}

function assertVannes({ places }) {
  const hasPlace = (name) => places.some((place) => place.name === name);
  assert.ok(hasPlace("Château de l'Hermine"));
  const beaches = places.filter(({ category }) => category === 'beach').map(({ name }) => name);
  assert.deepEqual(
    VANNES_BEACHES.filter((name) => !beaches.includes(name)),
    [],
  );
}

function assertVillagesRankLast({ places }) {
  const listPopularities = (isVillage) =>
    places
      .filter(({ category }) => (category === 'village') === isVillage)
      .map(({ popularity }) => popularity);
  assert.ok(Math.max(...listPopularities(true)) < Math.min(...listPopularities(false)));
}

export async function runCheck({ dataDirectory }) {
  const listPaths = async (name) =>
    (await readdir(join(dataDirectory, name))).map((file) => join(dataDirectory, name, file));
  const extractPaths = await listPaths('osm');
  const findExtract = (name) => extractPaths.find((path) => path.endsWith(`${name}.osm.pbf`));

  importFiles([findExtract('liechtenstein'), ...(await listPaths('dem'))]);
  assertLiechtenstein(await readCatalogue());
  await assertRefused(
    [findExtract('vannes')],
    /would remove the map and roads of: li-liechtenstein/,
  );

  importFiles(extractPaths);
  assert.equal((await readActiveDataset(getDatabase())).extracts.length, 5);
  const importedCatalogue = await readCatalogue();
  assertVannes(importedCatalogue);
  assertVillagesRankLast(importedCatalogue);

  await runCatalogueTransaction(getDatabase(), (catalogue) =>
    catalogue.createPlace(randomUUID(), USER_PLACE),
  );
  const expectedCatalogue = await readCatalogue();
  importFiles(extractPaths);
  assert.deepEqual(await readCatalogue(), expectedCatalogue);
  console.log(`The second import left all ${expectedCatalogue.places.length} places unchanged`);

  await assertDamagedFilesRefused(extractPaths);
}
