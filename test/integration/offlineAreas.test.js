import { listAreaTiles } from '@embellie/domain/offline/area';
import { decodeJson } from '@embellie/domain/offline/pack';
import { createPackPath, listTilePacks } from '@embellie/domain/offline/packPaths';
import { createMemoryCellStore } from '../../functions/datasets/memoryCellStore.js';
import { createAreaService } from '../../functions/offline/createAreaService.js';
import { callFunction, getDatabase, getFunctionsUrl } from '../support/backend.js';
import { fetchPackFiles } from '../support/offlinePacks.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

// Around Lerwick, which no other test uses.
const AREA = { bounds: [-1.2, 60.12, -1.1, 60.18], detailLevel: 'overview' };
const BEACH = { name: 'Sands of Sound', category: 'beach', lat: 60.14, lon: -1.17 };
const TRAIL = { name: 'The Knab', category: 'trail', lat: 60.147, lon: -1.14 };
const OUTSIDE_CASTLE = { name: 'Scalloway Castle', category: 'castle', lat: 60.136, lon: -1.273 };

async function fetchAllFiles(paths) {
  return (await Promise.all(paths.map(fetchPackFiles))).flat();
}

describe('an area', () => {
  let beach, trail, manifest, dataFiles;
  const readJson = (fileName) => decodeJson(dataFiles.find(({ name }) => name === fileName).bytes);

  beforeAll(async () => {
    const { places } = await seedCatalogue({
      places: [{ ...BEACH, description: 'A sheltered beach.' }, TRAIL, OUTSIDE_CASTLE],
      towns: [{ name: 'Lerwick', lat: 60.155, lon: -1.145, country: 'GB' }],
    });
    [beach, trail] = places;
    await getDatabase().doc(`trails/${trail.id}`).set({ placeId: trail.id, distanceKm: 3.2 });
    manifest = await callFunction('getAreaManifest', AREA);
    dataFiles = await fetchAllFiles(manifest.dataPackPaths);
  });

  test('counts its places and trails', () => {
    expect(manifest).toMatchObject({ placeCount: 2, trailCount: 1 });
  });

  test('names its largest town as its landmark', () => {
    expect(manifest.landmark.name).toBe('Lerwick');
  });

  test('holds the summaries of the places inside it only', () => {
    const names = readJson('summaries/-.json').map(({ name }) => name);
    expect(names.sort()).toEqual(['Sands of Sound', 'The Knab']);
  });

  test('holds the details of a place, with timestamps as numbers', () => {
    expect(readJson(`places/${beach.id}.json`)).toMatchObject({
      id: beach.id,
      description: 'A sheltered beach.',
      createdAt: expect.any(Number),
    });
  });

  test('holds the document of a trail', () => {
    expect(readJson(`trails/${trail.id}.json`)).toMatchObject({ distanceKm: 3.2 });
  });

  test('holds its towns', () => {
    expect(readJson('towns.json')).toEqual([expect.objectContaining({ name: 'Lerwick' })]);
  });

  test('is estimated within 25% of its size', async () => {
    const tileFiles = await fetchAllFiles(
      listTilePacks(listAreaTiles(AREA)).map(({ path }) => path),
    );
    const byteCount = [...tileFiles, ...dataFiles].reduce(
      (sum, { bytes }) => sum + bytes.length,
      0,
    );
    expect(Math.abs(manifest.estimatedBytes / byteCount - 1)).toBeLessThan(0.25);
  });
});

test('a tile in a pack equals the tile that getTile serves', async () => {
  const [file] = await fetchPackFiles(createPackPath('tiles', { keys: ['9/254/148'] }));
  const response = await fetch(`${getFunctionsUrl()}/getTile/9/254/148.png`);
  expect(file).toEqual({ name: '9/254/148', bytes: new Uint8Array(await response.arrayBuffer()) });
});

describe('the area service', () => {
  const cellStore = createMemoryCellStore();
  const tileRenderer = {
    renderTile: async () => Buffer.of(0),
    countRegionalFeatures: async () => 0,
  };
  const createService = () =>
    createAreaService({ database: getDatabase(), cellStore, tileRenderer });

  test('gives the graph cells that exist and leaves out the others', async () => {
    await cellStore.createWriter('v1').writeCell('graph', '0/1/2', Uint8Array.of(7));
    expect(await createService().readGraphFiles(['0/1/2', '0/1/3'], 'v1')).toEqual([
      { name: 'graph/0/1/2', bytes: Uint8Array.of(7) },
    ]);
  });

  test('splits many places over packs that hold each of them once', async () => {
    const places = Array.from({ length: 410 }, (_, index) => ({
      name: `Cairn ${index}`,
      category: 'monument',
      lat: 60.5 + (index % 20) * 0.01,
      lon: -1.2 + Math.floor(index / 20) * 0.01,
    }));
    await seedCatalogue({ places });
    const area = { bounds: [-1.3, 60.4, -0.9, 60.8], detailLevel: 'overview' };
    const { dataPackPaths } = await createService().createManifest(area, null);
    const files = await fetchAllFiles(dataPackPaths);
    expect(dataPackPaths).toHaveLength(2);
    expect(files.filter(({ name }) => name.startsWith('places/'))).toHaveLength(410);
  });
});

describe('getAreaManifest rejects', () => {
  test.each([
    ['swapped bounds', { bounds: [-1.1, 60.12, -1.2, 60.18] }, /west < east/],
    ['a whole country', { bounds: [-5, 42, 8, 51] }, /at most 160 km/],
    ['three bounds', { bounds: [-1.2, 60.12, -1.1] }, /^bounds/],
    ['an unknown detail level', { detailLevel: 'max' }, /^detailLevel must be one of/],
    ['too many tiles', { bounds: [2, 48, 3, 49], detailLevel: 'detailed' }, /limit is 12000/],
  ])('%s', async (_, parameters, expectedMessage) => {
    await expect(callFunction('getAreaManifest', { ...AREA, ...parameters })).rejects.toMatchObject(
      {
        code: 'invalid-argument',
        message: expect.stringMatching(expectedMessage),
      },
    );
  });
});

describe('getOfflinePack rejects', () => {
  test.each([
    ['65 tiles', 'tiles', { keys: Array(65).fill('0/0/0') }, /400: keys .* 64 items/],
    ['a tile beyond zoom 16', 'tiles', { keys: ['17/0/0'] }, /400: keys\[0\] must be z\/x\/y/],
    ['places without bounds', 'places', { startId: '-', endId: '~' }, /400: bounds/],
    ['an inactive dataset', 'graph', { version: 'old', keys: ['0/1/2'] }, /409: version old/],
    ['an unknown pack type', 'photos', {}, /400: path must be one of/],
  ])('%s', async (_, packType, parameters, expectedMessage) => {
    const path = createPackPath(packType, parameters);
    await expect(fetchPackFiles(path)).rejects.toThrow(expectedMessage);
  });
});
