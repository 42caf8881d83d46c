import {
  runCatalogueTransaction,
  updatePlace,
} from '../../functions/catalogue/catalogueTransaction.js';
import { importPlaces } from '../../functions/catalogue/importPlaces.js';
import { PLACE_INDEX } from '../../functions/catalogue/indexNames.js';
import { queryIndexes, readIndexes } from '../../functions/catalogue/indexReader.js';
import { listPlacesInBounds } from '../../functions/catalogue/placeQueries.js';
import { listItemsNear } from '../../functions/catalogue/spatialIndex.js';
import { findPlaces } from '../../functions/search/findPlaces.js';
import { openIsolatedDatabase } from '../support/openIsolatedDatabase.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setUpIsolatedDatabase } from '../support/setUpIsolatedDatabase.js';

const CASTLE = { name: 'Château de Suscinio', category: 'castle', lat: 47.5125, lon: -2.7286 };
const RECORD = { ...CASTLE, sourceName: 'first', sourceId: '1', popularity: 30 };
const OTHER_RECORD = { ...CASTLE, sourceName: 'second', sourceId: 'way/9' };
const SUBMISSION = { ...CASTLE, source: 'user', authorId: 'author' };
const PARIS = { lat: 48.85, lon: 2.35 };

const context = setUpIsolatedDatabase();
let database;
let otherInstance;

beforeEach(() => {
  database = context.database;
  otherInstance = openIsolatedDatabase(database.projectId);
});
afterEach(() => otherInstance.terminate());

async function importRecord(record) {
  return (await importPlaces(database, [record])).results[0];
}

async function readPlace(placeId) {
  return (await database.doc(`places/${placeId}`).get()).data();
}

function searchOtherInstance(parameters) {
  const request = { center: CASTLE, radiusKm: 10, sortBy: 'distance', ...parameters };
  return findPlaces({ database: otherInstance }, request);
}

async function listDistantNames(query) {
  const { outOfRadiusPlaces } = await searchOtherInstance({ center: PARIS, query });
  return outOfRadiusPlaces.map(({ name }) => name);
}

async function listUpdateTimes() {
  const collections = await database.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.updateTime]));
}

function createGridRecords(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    sourceName: 'grid',
    sourceId: String(index),
    name: `Place ${index}`,
    category: 'other',
    lat: 47 + (index % 20) / 100,
    lon: -2 + Math.floor(index / 20) / 100,
    ...fields,
  }));
}

describe('importPlaces', () => {
  test('publishes a place with its country and nearest town', async () => {
    const towns = [
      { name: 'Sarzeau', lat: 47.528, lon: -2.769 },
      { name: 'Vannes', lat: 47.6, lon: -2.76 },
    ];
    await seedCatalogue({ towns }, database);
    const { placeId } = await importRecord(RECORD);
    expect(await readPlace(placeId)).toMatchObject({
      ...CASTLE,
      country: 'FR',
      locality: 'Sarzeau',
      isOutsideLocality: true,
      popularity: 30,
      source: 'import',
      status: 'published',
    });
  });

  test('puts a place inside a city in that city, although a suburb is nearer', async () => {
    const towns = [
      { name: 'Paris', ...PARIS, population: 2_000_000 },
      { name: 'Vanves', lat: 48.83, lon: 2.29, population: 25_000 },
    ];
    await seedCatalogue({ towns }, database);
    const { placeId } = await importRecord({ ...RECORD, lat: 48.85, lon: 2.295 });
    expect((await readPlace(placeId)).locality).toBe('Paris');
  });

  test('puts a village in the town of its name, although its centre is 3 km away', async () => {
    await seedCatalogue({ towns: [{ name: 'Sarzeau', lat: 47.528, lon: -2.769 }] }, database);
    const { placeId } = await importRecord({ ...RECORD, name: 'SARZEAU', category: 'village' });
    const { locality, isOutsideLocality } = await readPlace(placeId);
    expect([locality, isOutsideLocality]).toEqual(['Sarzeau', undefined]);
  });

  test('writes nothing when two sources that disagree are imported again', async () => {
    const records = [RECORD, { ...OTHER_RECORD, name: 'Suscinio', lat: 47.5128 }];
    await importPlaces(database, records);
    const updateTimes = await listUpdateTimes();
    await importPlaces(database, records);
    expect(await listUpdateTimes()).toEqual(updateTimes);
  });

  test.each([
    ['the same source id', { ...RECORD, lat: 48 }],
    ['the same Wikidata id', { ...OTHER_RECORD, name: 'Kastell', lat: 48, wikidataId: 'Q1' }],
    ['the same name at 400 m', { ...OTHER_RECORD, category: 'monument', lat: 47.5161 }],
    ['a similar name at 50 m', { ...OTHER_RECORD, name: 'Suscinio', lat: 47.513 }],
  ])('updates the place with %s', async (description, record) => {
    const { placeId } = await importRecord({ ...RECORD, wikidataId: 'Q1' });
    expect(await importRecord(record)).toEqual({ placeId, country: 'FR', outcome: 'updated' });
  });

  test.each([
    ['another id of the same source', { ...RECORD, sourceId: '2' }],
    ['another Wikidata id', { ...OTHER_RECORD, wikidataId: 'Q2' }],
    ['the same name at 600 m', { ...OTHER_RECORD, lat: 47.518 }],
  ])('creates a second place for %s', async (description, record) => {
    await importRecord({ ...RECORD, wikidataId: 'Q1' });
    expect((await importRecord(record)).outcome).toBe('created');
  });

  describe('with records that have no id', () => {
    const BEACH = {
      sourceName: 'beaches',
      name: 'Plage du Goh',
      category: 'beach',
      lat: 47.5,
      lon: -2.8,
    };

    test('keeps two similar neighbours of one file apart', async () => {
      const neighbour = { ...BEACH, name: 'Petite plage du Goh', lat: 47.5005 };
      expect((await importPlaces(database, [BEACH, neighbour])).counts.created).toBe(2);
    });

    test('updates the place of a row whose position was corrected', async () => {
      const { placeId } = await importRecord(BEACH);
      expect(await importRecord({ ...BEACH, lat: 47.502 })).toEqual({
        placeId,
        country: 'FR',
        outcome: 'updated',
      });
    });
  });

  test('follows a merged record by its source id after it moves', async () => {
    const { placeId } = await importRecord(RECORD);
    await importRecord(OTHER_RECORD);
    expect((await importRecord({ ...OTHER_RECORD, lat: 47.55 })).placeId).toBe(placeId);
  });

  test('refuses a source id that now names another, distant place', async () => {
    await importRecord(RECORD);
    const { outcome } = await importRecord({ ...RECORD, name: 'Louvre', ...PARIS });
    expect(outcome).toBe('conflict');
  });

  test("keeps the ratings and the community's popularity bonus", async () => {
    const { placeId } = await importRecord(RECORD);
    await updatePlace(database, placeId, { ratingAvg: 4.5, ratingCount: 2, popularityBonus: 3 });
    await importRecord({ ...RECORD, popularity: 40 });
    expect(await readPlace(placeId)).toMatchObject({
      ratingAvg: 4.5,
      ratingCount: 2,
      popularity: 43,
    });
  });

  test('keeps the name and author of a submitted place', async () => {
    await runCatalogueTransaction(database, (catalogue) => catalogue.createPlace('id', SUBMISSION));
    await importRecord({ ...RECORD, name: 'Suscinio' });
    expect(await readPlace('id')).toMatchObject({ ...SUBMISSION, popularity: 30 });
  });

  test('keeps the track of a submitted trail', async () => {
    const trail = { category: 'trail', durationMin: 60, trailPreview: { distanceKm: 4 } };
    await runCatalogueTransaction(database, (catalogue) =>
      catalogue.createPlace('id', { ...SUBMISSION, ...trail }),
    );
    await importRecord({ ...RECORD, ...trail, durationMin: 300, trailPreview: { distanceKm: 20 } });
    expect(await readPlace('id')).toMatchObject({ ...trail, popularity: 30 });
  });

  test('keeps a translated name when a later source has no translations', async () => {
    const { placeId } = await importRecord({ ...RECORD, names: { en: 'Suscinio Castle' } });
    await importRecord({ ...OTHER_RECORD, name: 'Suscinio Castle' });
    expect((await readPlace(placeId)).name).toBe('Château de Suscinio');
  });

  test('lists a moved place only at its new position', async () => {
    await importRecord(RECORD);
    await importRecord({ ...RECORD, lat: 47.55 });
    expect((await searchOtherInstance()).places).toMatchObject([{ lat: 47.55 }]);
  });

  test('no longer finds a renamed place by its old name', async () => {
    await importRecord(RECORD);
    await importRecord({ ...RECORD, name: 'Manoir de Kerlevenan' });
    expect(await listDistantNames('suscinio')).toEqual([]);
  });

  describe('after an interruption', () => {
    async function interruptImport(record) {
      const onProgress = () => {
        throw new Error('Interrupted');
      };
      await expect(importPlaces(database, [record], { onProgress })).rejects.toThrow('Interrupted');
    }

    test('completes the name index', async () => {
      await interruptImport(RECORD);
      await importRecord(RECORD);
      expect(await listDistantNames('suscinio')).toEqual(['Château de Suscinio']);
    });

    test('deletes the name entries that the interrupted import made stale', async () => {
      const correctedRecord = { ...RECORD, lat: 47.55, popularity: 10 };
      await importRecord(RECORD);
      await interruptImport(correctedRecord);
      await importRecord(correctedRecord);
      expect(await listDistantNames('suscinio')).toEqual(['Château de Suscinio']);
    });
  });

  test('splits a full cell and loses no place', async () => {
    const trailPreview = { outline: 'x'.repeat(5000) };
    await importPlaces(database, createGridRecords(200, { trailPreview }));
    const [{ cells }] = await readIndexes(database, [PLACE_INDEX]);
    expect(cells.length).toBeGreaterThan(3);
    expect(await listPlacesInBounds(otherInstance, [-2.001, 46.999, -1.955, 47.095])).toHaveLength(
      50,
    );
  });
});

describe('runCatalogueTransaction', () => {
  test('shows a new rating in the next search of an instance with a warm cache', async () => {
    const { placeId } = await importRecord(RECORD);
    await searchOtherInstance();
    await updatePlace(database, placeId, { ratingAvg: 5 });
    expect((await searchOtherInstance()).places).toMatchObject([{ ratingAvg: 5 }]);
  });

  test('makes a new place searchable by name from anywhere', async () => {
    await runCatalogueTransaction(database, (catalogue) => catalogue.createPlace('id', SUBMISSION));
    expect(await listDistantNames('suscinio')).toEqual(['Château de Suscinio']);
  });

  test('removes a rejected place from search', async () => {
    const { placeId } = await importRecord(RECORD);
    await updatePlace(database, placeId, { status: 'rejected' });
    expect((await searchOtherInstance()).places).toEqual([]);
  });

  test('publishes one of two simultaneous duplicates', async () => {
    const submit = (instance, placeId) =>
      runCatalogueTransaction(instance, async (catalogue) => {
        const duplicate = await catalogue.findDuplicate(SUBMISSION);
        if (!duplicate) await catalogue.createPlace(placeId, SUBMISSION);
      });
    await Promise.all([submit(database, 'first'), submit(otherInstance, 'second')]);
    expect((await searchOtherInstance()).places).toHaveLength(1);
  });

  test('loses no change that is concurrent with an import', async () => {
    const { placeId } = await importRecord(RECORD);
    await Promise.all([
      importPlaces(database, createGridRecords(100)),
      updatePlace(otherInstance, placeId, { ratingCount: 1 }),
    ]);
    const summaries = await listPlacesInBounds(database, [-3, 46, -1, 48]);
    expect(summaries).toHaveLength(101);
    expect(summaries.find(({ id }) => id === placeId).ratingCount).toBe(1);
  });
});

test('a query starts again when a write replaces a cell that it has not read yet', async () => {
  const { placeId } = await importRecord(RECORD);
  const beforeCellRead = jest.fn();
  beforeCellRead.mockImplementationOnce(() => updatePlace(database, placeId, { ratingCount: 1 }));
  const summaries = await queryIndexes(otherInstance, [PLACE_INDEX], async (index) => {
    await beforeCellRead();
    return listItemsNear(index, CASTLE, 1);
  });
  expect(summaries).toMatchObject([{ ratingCount: 1 }]);
});
