import { mergeRecord } from './mergeRecord.js';

const RECORD = { sourceId: '1', category: 'museum', lat: 48.86, lon: 2.34, country: 'FR' };
const FRENCH = { sourceName: 'french', name: 'Musée du Louvre' };
const ENGLISH = { sourceName: 'english', name: 'Louvre Museum' };

function mergeRecords(...records) {
  return records.reduce((place, record) => mergeRecord(place, { ...RECORD, ...record }), {});
}

test.each([
  ['before', [ENGLISH, FRENCH]],
  ['after', [FRENCH, ENGLISH]],
])('a local name beats an English one that is imported %s it', (_, records) => {
  expect(mergeRecords(...records).name).toBe('Musée du Louvre');
});

test('a changed row of the first source does not restore its English name', () => {
  expect(mergeRecords(ENGLISH, FRENCH, { ...ENGLISH, popularity: 90 }).name).toBe(
    'Musée du Louvre',
  );
});

test('a name that another source gives as its English translation counts as English', () => {
  const place = mergeRecords(
    { sourceName: 'first', name: 'Munich Residenz' },
    { sourceName: 'second', name: 'Residenz München', names: { en: 'Munich Residenz' } },
  );
  expect(place.name).toBe('Residenz München');
});

test('a place in the United Kingdom keeps its English name', () => {
  const place = mergeRecords(
    { ...ENGLISH, name: 'Tower of London', country: 'GB' },
    { ...FRENCH, name: 'Tour de Londres', country: 'GB' },
  );
  expect(place.name).toBe('Tower of London');
});

test.each([
  ['ES', 'Basílica del Pilar', 'Notre-Dame du Pilier'],
  ['FR', 'Muséum de Toulouse', 'Museu de Tolosa'],
])('in %s, the accent of "%s" tells it from an English name', (country, name, laterName) => {
  const place = mergeRecords(
    { sourceName: 'first', name, country },
    { sourceName: 'second', name: laterName, country },
  );
  expect(place.name).toBe(name);
});

test('a later source does not replace a local name', () => {
  const place = mergeRecords(FRENCH, { sourceName: 'second', name: 'LOUVRE (Paris 1er)' });
  expect(place.name).toBe('Musée du Louvre');
});

test('the name of the other source stays searchable', () => {
  expect(mergeRecords(FRENCH, ENGLISH).alternateNames).toEqual(['Louvre Museum']);
});

test('a later source adds only the translations that are missing', () => {
  const place = mergeRecords(
    { ...FRENCH, names: { en: 'The Louvre' } },
    { ...ENGLISH, names: { en: 'Louvre Museum', fr: 'Le Louvre' } },
  );
  expect(place.names).toEqual({ en: 'The Louvre', fr: 'Le Louvre' });
});

test.each([
  ['with an id', '1'],
  ['without an id', undefined],
])('a source corrects the name of its own row %s', (_, sourceId) => {
  const place = mergeRecords(
    { ...FRENCH, sourceId, name: 'Musée du Luvre' },
    { ...FRENCH, sourceId },
  );
  expect(place.name).toBe('Musée du Louvre');
});
