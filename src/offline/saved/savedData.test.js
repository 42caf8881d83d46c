import { encodeJson } from '@embellie/domain/offline/pack';
import { createFakeFiles } from '../../../test/support/createFakeFiles.js';
import { buildAsciiMap } from '../../../test/support/routing/asciiMap.js';
import { createDangerReader, createPlaceReader } from './savedDocuments.js';
import { createRouteReader } from './savedRoutes.js';
import { createPlaceSearchReader, createTownSearchReader } from './savedSearch.js';

const BOUNDS = [-2.82, 47.6, -2.72, 47.66];
const CENTER = { lat: 47.63, lon: -2.77 };
const BEACH = {
  id: 'beach',
  name: 'Plage de Conleau',
  category: 'beach',
  ...CENTER,
  popularity: 5,
};
const CASTLE = { ...BEACH, id: 'castle', name: 'Château de l’Hermine', category: 'castle' };
const SEARCH = { center: CENTER, radiusKm: 10, sortBy: 'distance' };
const STORED_COPIES = { older: { items: [], updatedAt: 10 }, newer: { items: [], updatedAt: 30 } };

/** Runs a reader on saved areas, given oldest first as `{ contents, bounds?, datasetVersion? }`. */
async function runReader(readOffline, ...areas) {
  const files = createFakeFiles();
  const offlineAreas = {};
  for (const [id, { contents, bounds = BOUNDS, datasetVersion = 'v1' }] of areas.entries()) {
    offlineAreas[id] = { bounds, saved: { downloadId: id, downloadedAt: id + 1, datasetVersion } };
    for (const [name, value] of Object.entries(contents)) {
      await files.write(
        `data/${id}/${name}`,
        ArrayBuffer.isView(value) ? value : encodeJson(value),
      );
    }
  }
  const extra = { storedCopies: { read: async (copyKey) => STORED_COPIES[copyKey] ?? null } };
  return readOffline({ files }, { getState: () => ({ offlineAreas }), extra });
}

describe('place search', () => {
  const AREA = { contents: { 'summaries/a.json': [BEACH], 'summaries/b.json': [CASTLE] } };
  const search = (request, ...areas) =>
    runReader(createPlaceSearchReader({ ...SEARCH, ...request }), AREA, ...areas);

  test('finds a place by name', async () => {
    expect((await search({ query: 'chateau' })).places).toMatchObject([{ id: 'castle' }]);
  });

  test('filters by category', async () => {
    expect((await search({ categories: ['beach'] })).places).toMatchObject([{ id: 'beach' }]);
  });

  test('lists a place of two overlapping areas once', async () => {
    expect((await search({}, AREA)).totalCount).toBe(2);
  });

  test('has no answer, rather than an empty one, far from every area', async () => {
    expect(await search({ center: { lat: 45.9, lon: 6.1 } })).toBeNull();
  });

  test('has no answer under the weather filter', async () => {
    expect(await search({ favourableWeatherOnly: true })).toBeNull();
  });
});

test('town search allows a typo', async () => {
  const contents = { 'towns.json': [{ name: 'Arradon', ...CENTER, population: 5000 }] };
  const { towns } = await runReader(createTownSearchReader({ query: 'aradon' }), { contents });
  expect(towns).toMatchObject([{ name: 'Arradon', id: '47.63,-2.77' }]);
});

test('a place comes from the most recent area, with its age', async () => {
  const [older, newer] = ['Old', 'New'].map((name) => ({
    contents: { 'places/a.json': { name } },
  }));
  expect(await runReader(createPlaceReader('a'), older, newer)).toEqual({
    name: 'New',
    storedAt: 2,
  });
});

describe('dangers', () => {
  const reports = [{ placeId: 'ridge' }, { placeId: 'gorge' }];
  const contents = { 'dangers.json': { trailIds: ['ridge', 'gorge'], reports, readAt: 20 } };
  const readDangers = (placeId, copyKey) =>
    runReader(createDangerReader(placeId, copyKey), { contents });

  test.each(['evicted', 'older'])(
    'come from the area when the stored copy is %s',
    async (copyKey) => {
      expect(await readDangers('ridge', copyKey)).toEqual({
        items: [{ placeId: 'ridge' }],
        updatedAt: 20,
        storedAt: 20,
      });
    },
  );

  test('come from a stored copy that is newer than the area', async () => {
    expect(await readDangers('ridge', 'newer')).toEqual({ items: [], updatedAt: 30 });
  });

  test('are unknown, rather than none, for a trail outside the area', async () => {
    expect(await readDangers('summit', 'evicted')).toBeNull();
  });
});

describe('routing', () => {
  const WEST_BOUNDS = [-2.78, 47.62, -2.768, 47.64];
  const EAST_BOUNDS = [-2.768, 47.62, -2.75, 47.64];
  let map;
  let contents;

  beforeAll(async () => {
    map = await buildAsciiMap({ map: 'A---B---C', ways: { ABC: {} }, northWest: CENTER });
    const cells = map.cellStore.listCells();
    contents = Object.fromEntries(cells.map(({ key, bytes }) => [`graph/${key}`, bytes]));
  });

  function findRoute(...areas) {
    const request = { origin: map.positions.A, destination: map.positions.C, travelMode: 'foot' };
    return runReader(createRouteReader(request), ...areas);
  }

  test("gives the server's route across two areas", async () => {
    const areas = [WEST_BOUNDS, EAST_BOUNDS].map((bounds) => ({ contents, bounds }));
    expect(await findRoute(...areas)).toEqual(await map.walk('A', 'C'));
  });

  test('has no route to a destination outside every area', async () => {
    expect(await findRoute({ contents, bounds: WEST_BOUNDS })).toBeNull();
  });

  test('does not join areas of two datasets', async () => {
    const newerArea = { contents, bounds: EAST_BOUNDS, datasetVersion: 'v2' };
    expect(await findRoute({ contents, bounds: WEST_BOUNDS }, newerArea)).toBeNull();
  });

  test('has no route in an area without roads', async () => {
    expect(await findRoute({ contents: {} })).toBeNull();
  });
});
