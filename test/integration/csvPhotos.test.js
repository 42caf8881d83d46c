import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importCsvFiles } from '../../importer/csv/importCsvFiles.js';
import { createTestImage } from '../support/community.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const context = setUpIsolatedDatabase();
let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'embellie-photos-'));
  await writeFile(join(directory, 'lake.jpg'), await createTestImage());
  await writeFile(join(directory, 'notes.jpg'), 'Not a photo');
});
afterEach(() => rm(directory, { recursive: true }));

/** Imports one lake whose photo column holds `photoCell`, and returns what the importer logs. */
async function importLake(photoCell) {
  const path = join(directory, 'places.csv');
  await writeFile(
    path,
    `name,category,lat,lon,photo,photo_credit\nLac bleu,lake,45,6,${photoCell},CC0`,
  );
  const lines = [];
  const progress = { start() {}, update() {}, stop() {} };
  const log = (line) => lines.push(line);
  await importCsvFiles([path], { database: context.database, options: {}, progress, log });
  return lines.join('\n');
}

const listStored = async (name) => (await context.database.collection(name).get()).docs;

test("a row's photo is published with its credit, as the place's thumbnail", async () => {
  await importLake('lake.jpg');
  const [[place], [photo]] = [await listStored('places'), await listStored('photos')];
  expect(photo.data()).toMatchObject({ placeId: place.id, status: 'published', credit: 'CC0' });
  expect(place.get('thumbnailId')).toBe(photo.id);
});

test('a second import leaves the photo unchanged', async () => {
  await importLake('lake.jpg');
  expect(await importLake('.\\lake.jpg')).toContain('Photos: 0 stored, 1 unchanged, 0 skipped.');
});

test('a changed file replaces the photo', async () => {
  await importLake('lake.jpg');
  await writeFile(join(directory, 'lake.jpg'), await createTestImage({ width: 99 }));
  await importLake('lake.jpg');
  expect((await listStored('photos')).map((photo) => photo.get('width'))).toEqual([99]);
});

test.each([
  ['missing.jpg', 'the photo cannot be read (ENOENT)'],
  ['notes.jpg', 'the photo is not a JPEG or PNG file'],
  ['https://example.com/a.jpg', 'photo is a URL; download it and give its path'],
])('the photo %s is reported, and its place is imported', async (photoCell, reason) => {
  expect(await importLake(photoCell)).toContain(`${reason}: row 2 ("${photoCell}")`);
  expect(await context.countStored('places')).toBe(1);
});
