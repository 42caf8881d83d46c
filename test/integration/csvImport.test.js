import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runImporter } from '../support/runImporter.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();
let database;
let directory;

beforeEach(async () => {
  database = context.database;
  directory = await mkdtemp(join(tmpdir(), 'embellie-import-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function writeLines(fileName, lines) {
  const path = join(directory, fileName);
  await writeFile(path, lines.join('\n'));
  return path;
}

const runImport = (...commandArguments) =>
  runImporter(['--project', database.projectId, ...commandArguments]);

async function listPlaceNames() {
  const { docs } = await database.collection('places').get();
  return docs.map((snapshot) => snapshot.get('name'));
}

test('imports the rows that have coordinates and reports the others', async () => {
  const path = await writeLines('museums.csv', ['titre,lat,lon', 'Musée A,46,5', 'Musée B,,']);
  const { stdout } = runImport(path, '--category', 'museum', '--column', 'name=titre');
  expect(stdout).toContain('museums.csv: 1 created, 0 updated, 0 unchanged, 1 skipped.');
  expect(stdout).toContain('1 skipped because coordinates are missing: row 3');
  expect(await listPlaceNames()).toEqual(['Musée A']);
});

test('reports the country of an imported place when it has no towns', async () => {
  await seedCatalogue(
    { towns: [{ name: 'Annecy', country: 'FR', lat: 45.9, lon: 6.1 }] },
    database,
  );
  const rows = ['Lac d’Annecy,lake,45.85,6.17', 'Schloss Vaduz,castle,47.1395,9.5244'];
  const path = await writeLines('places.csv', ['name,category,lat,lon', ...rows]);
  expect(runImport(path).stdout).toContain('No towns in LI (1 place):');
});

test('imports nothing when one of the files cannot be read', async () => {
  const validPath = await writeLines('valid.csv', ['name,category,lat,lon', 'A,lake,46,5']);
  const invalidPath = await writeLines('invalid.csv', ['name,category', 'B,lake']);
  expect(runImport(validPath, invalidPath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('invalid.csv: no column holds lat, lon'),
  });
  expect(await listPlaceNames()).toEqual([]);
});

test('refuses an unknown extension', async () => {
  expect(runImport(await writeLines('places.xlsx', []))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('places.xlsx must have one of the extensions'),
  });
});
