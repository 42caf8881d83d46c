import { mkdtemp, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeGpx } from '@embellie/domain/gpx';
import { createExtractBuilder } from '../../dev/osm/createExtractBuilder.js';
import { writeOsmPbf } from '../../dev/osm/writeOsmPbf.js';
import { updatePlace } from '../../functions/catalogue/catalogueTransaction.js';
import { activateDataset, readActiveDataset } from '../../functions/datasets/activeDataset.js';
import { createFirestoreCellStore } from '../../functions/datasets/firestoreCellStore.js';
import { importGeodataFiles } from '../../importer/osm/importGeodataFiles.js';
import { writeHgtFile } from '../support/hgtFiles.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';
import { createNorthwardSegment } from '../support/tracks.js';

const SILENT_PROGRESS = { start() {}, update() {}, stop() {} };

const context = setUpIsolatedDatabase();
let database;
let directory;
let clockMs;

beforeEach(async () => {
  database = context.database;
  directory = await mkdtemp(join(tmpdir(), 'embellie-test-'));
  clockMs = Date.parse('2027-06-01T00:00Z');
});
afterEach(() => rm(directory, { recursive: true }));

/** Writes an extract with the castle "Château NAME" and the 2 km trail "Tour NAME". */
async function writeExtract(name, { lon = 6.1, firstId = 1 } = {}) {
  const builder = createExtractBuilder({ firstId });
  builder.addNode({ lat: 45.4, lon }, { historic: 'castle', name: `Château ${name}` });
  const points = createNorthwardSegment([0, 0], { stepM: 2000, start: { lat: 45.5, lon } });
  const members = [{ type: 'way', ref: builder.addWay(points, { highway: 'path' }) }];
  builder.addRelation(members, { type: 'route', route: 'hiking', name: `Tour ${name}` });
  const path = join(directory, `${name}.osm.pbf`);
  await writeOsmPbf(path, builder.buildExtract());
  return path;
}

const writeSecondExtract = () => writeExtract('bauges', { lon: 6.5, firstId: 100 });

/** The tile rises by 5,560 m over one degree of latitude, which is 100 m over a 2 km trail. */
const writeElevation = () => writeHgtFile(join(directory, 'N45E006.hgt'), [5560, 5560, 0, 0]);

async function writeTextFile(fileName, text) {
  await writeFile(join(directory, fileName), text);
  return join(directory, fileName);
}

function runImport(paths, { progress = SILENT_PROGRESS, ...options } = {}) {
  const now = () => (clockMs += 1000);
  return importGeodataFiles(paths, { database, runPaths: paths, options, progress, now, log() {} });
}

async function listDocuments(collection) {
  const { docs } = await database.collection(collection).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

async function readServedData() {
  const [places, trails, settings] = await Promise.all(
    ['places', 'trails', 'settings'].map(listDocuments),
  );
  return { places, trails, settings };
}

const listExtractNames = async () =>
  (await readActiveDataset(database)).extracts.map(({ name }) => name);

describe('extracts', () => {
  it('imports a place, and a trail under the id of its place', async () => {
    await runImport([await writeExtract('aravis'), await writeElevation()]);

    const { places, trails } = await readServedData();
    const trailPlace = places.find(({ category }) => category === 'trail');
    expect(places.map(({ name }) => name).sort()).toEqual(['Château aravis', 'Tour aravis']);
    expect(trails).toMatchObject([{ id: trailPlace.id, distanceKm: 2, ascentM: 100 }]);
  });

  it('returns the country of each place and trail', async () => {
    const results = await runImport([await writeExtract('aravis')]);

    expect(results.map(({ country }) => country)).toEqual(['FR', 'FR']);
  });

  it('keeps ids and ratings on a second import', async () => {
    const path = await writeExtract('aravis');
    await runImport([path]);
    const [place] = await listDocuments('places');
    await updatePlace(database, place.id, { ratingAvg: 4.5, ratingCount: 2 });
    const { places, trails } = await readServedData();

    await runImport([path]);

    expect(await readServedData()).toMatchObject({ places, trails });
  });

  it('refuses to drop an active extract, and gives both commands', async () => {
    const [firstPath, secondPath] = [await writeExtract('aravis'), await writeSecondExtract()];
    await runImport([firstPath]);

    const error = await runImport([secondPath]).catch((reason) => reason);

    expect(error.message).toContain(`npm run import -- ${firstPath} ${secondPath}\n`);
    expect(error.message).toContain(`npm run import -- --replace ${secondPath}`);
    expect(await listExtractNames()).toEqual(['aravis']);
  });

  it('refuses another region that has the file name of an active extract', async () => {
    await runImport([await writeExtract('export')]);

    const run = runImport([await writeExtract('export', { lon: 2.3, firstId: 100 })]);

    await expect(run).rejects.toThrow('would remove the map and roads of: export');
  });

  it("keeps a replaced extract's places", async () => {
    await runImport([await writeExtract('aravis')]);

    await runImport([await writeSecondExtract()], { replace: true });

    expect(await listExtractNames()).toEqual(['bauges']);
    expect(await listDocuments('places')).toHaveLength(4);
  });

  it('changes nothing when one extract is truncated', async () => {
    const [firstPath, secondPath] = [await writeExtract('aravis'), await writeSecondExtract()];
    await runImport([firstPath]);
    const expected = await readServedData();
    await truncate(secondPath, (await stat(secondPath)).size - 10);

    const run = runImport([firstPath, secondPath, await writeElevation()]);

    await expect(run).rejects.toThrow('bauges.osm.pbf is truncated or corrupt');
    expect(await readServedData()).toEqual(expected);
  });

  it('keeps the previous dataset active when interrupted after writing its cells', async () => {
    const path = await writeExtract('aravis');
    await runImport([path]);
    const expected = await readActiveDataset(database);
    const start = (stage) => {
      if (stage === 'Writing places') throw new Error('Interrupted');
    };

    const run = runImport([path], { progress: { ...SILENT_PROGRESS, start } });

    await expect(run).rejects.toThrow('Interrupted');
    expect(await readActiveDataset(database)).toEqual(expected);
  });

  it('keeps only the active version and the one before it', async () => {
    const path = await writeExtract('aravis');
    const versions = [];
    for (let runCount = 0; runCount < 3; runCount += 1) {
      await runImport([path]);
      versions.push((await readActiveDataset(database)).version);
    }

    expect(await createFirestoreCellStore(database).listVersions()).toEqual(versions.slice(1));
  });
});

describe('elevation tiles', () => {
  it('applies a tile imported earlier', async () => {
    await runImport([await writeElevation()]);

    await runImport([await writeExtract('aravis')]);

    expect(await listDocuments('trails')).toMatchObject([{ ascentM: 100 }]);
  });

  it('drops a tile together with the extract that it came with', async () => {
    await runImport([await writeExtract('aravis'), await writeElevation()]);

    await runImport([await writeSecondExtract()], { replace: true });

    const ascents = (await listDocuments('trails')).map(({ ascentM }) => ascentM);
    expect(ascents.sort()).toEqual([100, null]);
  });
});

describe('GPX files', () => {
  const writeTrack = (name, elevations, fileName = 'track.gpx') => {
    const segment = createNorthwardSegment(elevations, {
      stepM: 3000,
      start: { lat: 45.5, lon: 6.1 },
    });
    return writeTextFile(fileName, writeGpx({ name, segments: [segment] }));
  };

  it('updates the trail when a corrected file is imported', async () => {
    await runImport([await writeTrack('Le Parmelan', [1000, 1200])]);

    await runImport([await writeTrack('Le Parmelan', [1000, 1300])]);

    expect(await listDocuments('trails')).toMatchObject([{ ascentM: 300, source: 'gpx' }]);
  });

  it('refuses two different tracks of one run with the same name and start', async () => {
    const paths = [
      await writeTrack('Morning hike', [1000, 1200], 'saturday.gpx'),
      await writeTrack('Morning hike', [1000, 1300, 1500], 'sunday.gpx'),
    ];

    await expect(runImport(paths)).rejects.toThrow(/saturday.gpx and .*sunday.gpx hold different/);
  });

  describe('with another route under the name and start of an imported track', () => {
    let path;

    beforeEach(async () => {
      await runImport([await writeTrack('Morning hike', [1000, 1200])]);
      path = await writeTrack('Morning hike', [1000, 1300, 1500]);
    });

    it('refuses it and keeps the imported track', async () => {
      await expect(runImport([path])).rejects.toThrow('"Morning hike", but another route');
      expect(await listDocuments('trails')).toMatchObject([{ distanceKm: 3 }]);
    });

    it('overwrites the imported track with --replace', async () => {
      await runImport([path], { replace: true });

      expect(await listDocuments('trails')).toMatchObject([{ distanceKm: 6 }]);
    });
  });

  it('keeps a track that replaced an OpenStreetMap route when the extract is imported again', async () => {
    const extractPath = await writeExtract('aravis');
    await runImport([extractPath]);
    await runImport([await writeTrack('Tour aravis', [1000, 1200])]);

    await runImport([extractPath]);

    expect(await listDocuments('trails')).toMatchObject([{ distanceKm: 3, source: 'gpx' }]);
  });

  it('imports nothing when one file is not GPX', async () => {
    const paths = [
      await writeTrack('Le Parmelan', [1, 2]),
      await writeTextFile('notes.gpx', 'Hello'),
    ];

    await expect(runImport(paths)).rejects.toThrow('notes.gpx: The file is not GPX');
    expect(await listDocuments('places')).toEqual([]);
  });
});

describe('cell store', () => {
  it('splits a cell that overflows a document and reads it back whole', async () => {
    const cellStore = createFirestoreCellStore(database);
    const bytes = Uint8Array.from({ length: 2_000_000 }, (_, index) => index % 251);
    const writer = cellStore.createWriter('v1');
    await writer.writeCell('map', '14/8301/6050', bytes);
    await writer.close();

    const cell = await cellStore.readCell({ version: 'v1', layer: 'map', key: '14/8301/6050' });

    expect(Buffer.compare(cell, bytes)).toBe(0);
  });

  it('does not activate a version over one that another import activated meanwhile', async () => {
    const activate = (version) =>
      activateDataset(database, { version, extracts: [], layers: {} }, { activatedAt: 0 });

    expect([await activate('first'), await activate('second')]).toEqual([true, false]);
  });
});
