import fc from 'fast-check';
import { searchPlaceSummaries } from './placeSearch.js';

const REQUEST = { center: { lat: 46, lon: 6 }, radiusKm: 10, sortBy: 'distance' };

function createPlace(name, { distanceKm = 1, ...fields } = {}) {
  const position = { lat: 46 + distanceKm / 111.195, lon: 6 };
  return { id: name, name, category: 'other', popularity: 10, ...position, ...fields };
}

function listNames(places, request) {
  return searchPlaceSummaries(places, { ...REQUEST, ...request }).places.map(({ name }) => name);
}

describe('without a query', () => {
  const PLACES = [
    createPlace('Far', { distanceKm: 9.9, popularity: 80, category: 'lake' }),
    createPlace('Near', { distanceKm: 1 }),
    createPlace('Middle', { distanceKm: 5 }),
    createPlace('Outside', { distanceKm: 10.1, popularity: 100 }),
  ];

  test('lists the places within the radius, nearest first', () => {
    expect(listNames(PLACES)).toEqual(['Near', 'Middle', 'Far']);
  });

  test('sorts by popularity, then by distance', () => {
    expect(listNames(PLACES, { sortBy: 'popularity' })).toEqual(['Far', 'Near', 'Middle']);
  });

  test('filters by category', () => {
    expect(listNames(PLACES, { categories: ['lake'] })).toEqual(['Far']);
  });

  test('treats an empty category list as no filter', () => {
    expect(listNames(PLACES, { categories: [] })).toHaveLength(3);
  });

  test('filters little-known places', () => {
    expect(listNames(PLACES, { littleKnownOnly: true })).toEqual(['Near', 'Middle']);
  });
});

describe('with a query', () => {
  test.each([
    ['belabre', 'Bélâbre'],
    ['vendoeuvres', 'Vendœuvres'],
    ['ETRETAT ', 'Étretat'],
    ['st malo', 'Saint-Malo'],
    ['stmalo', 'Saint-Malo'],
    ['saint gallen', 'St. Gallen'],
    ["sables d'olonne", 'Les Sables-d’Olonne'],
    ['sables dolonne', "Les Sables-d'Olonne"],
    ['sables olonne', "Les Sables-d'Olonne"],
    ['neu schwan stein', 'Neuschwanstein'],
    ['chamb', 'Château de Chambord'],
    ['chambord chateau', 'Château de Chambord'],
    ['tour eiffel', 'Eiffel Tower'],
    ['carcasonne', 'Cité de Carcassonne'],
    ['karcassonne', 'Cité de Carcassonne'],
    ['vaux sr mer', 'Vaux-sur-Mer'],
    ['carcasso', 'Cité de Carcassonne'],
    ['cracasso', 'Cité de Carcassonne'],
  ])('"%s" finds %s', (query, name) => {
    expect(listNames([createPlace(name)], { query })).toEqual([name]);
  });

  test.each([
    ['lac', 'La Clusaz'],
    ['bord', 'Chambord'],
    ['karcasonne', 'Carcassonne'],
    ['grant canion', 'Grand Canyon'],
    ['?!', 'Chambord'],
  ])('"%s" does not find %s', (query, name) => {
    expect(listNames([createPlace(name)], { query })).toEqual([]);
  });

  test('finds a place by the word for its category', () => {
    const places = [createPlace('Conleau', { category: 'beach' }), createPlace('Remparts')];
    expect(listNames(places, { query: 'plage' })).toEqual(['Conleau']);
  });

  test('finds a translation and names the place in the requested language', () => {
    const places = [createPlace('Kölner Dom', { names: { en: 'Cologne Cathedral' } })];
    expect(listNames(places, { query: 'cologne', language: 'en' })).toEqual(['Cologne Cathedral']);
  });

  test('assumes no typo when the query matches as typed', () => {
    const places = [createPlace('Pont Neuf'), createPlace('Port Neuf')];
    expect(listNames(places, { query: 'pont' })).toEqual(['Pont Neuf']);
  });

  test('ranks an equal name above a nearer partial match', () => {
    const places = [
      createPlace('Vieux Talloires-Montmin'),
      createPlace('Talloires', { distanceKm: 5 }),
    ];
    expect(listNames(places, { query: 'talloires' })[0]).toBe('Talloires');
  });

  test('ranks equal matches by popularity', () => {
    const places = [createPlace('Lac Bleu'), createPlace('Lac Vert', { popularity: 60 })];
    expect(listNames(places, { query: 'lac' })).toEqual(['Lac Vert', 'Lac Bleu']);
  });

  test('ranks equal matches by proximity', () => {
    const places = [createPlace('Lac Bleu', { distanceKm: 9 }), createPlace('Lac Vert')];
    expect(listNames(places, { query: 'lac' })).toEqual(['Lac Vert', 'Lac Bleu']);
  });
});

describe('paging', () => {
  function listPagedNames(places, request) {
    const names = [];
    let cursor;
    do {
      const page = searchPlaceSummaries(places, { ...REQUEST, ...request, cursor });
      names.push(...page.places.map(({ name }) => name));
      cursor = page.nextCursor;
    } while (cursor);
    return names;
  }

  test('the pages list the same places as one large page, also with ties', () => {
    const fieldsArbitrary = fc.record({ distanceKm: fc.nat(3), popularity: fc.nat(3) });
    const requestArbitrary = fc.record({
      limit: fc.integer({ min: 1, max: 7 }),
      sortBy: fc.constantFrom('distance', 'popularity'),
      query: fc.constantFrom(undefined, 'place'),
    });
    fc.assert(
      fc.property(
        fc.array(fieldsArbitrary, { maxLength: 30 }),
        requestArbitrary,
        (list, request) => {
          const places = list.map((fields, index) => createPlace(`place-${index}`, fields));
          expect(listPagedNames(places, request)).toEqual(
            listNames(places, { ...request, limit: 100 }),
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('a place published between two pages repeats no row', () => {
    const places = [createPlace('B', { distanceKm: 2 }), createPlace('C', { distanceKm: 3 })];
    const { nextCursor } = searchPlaceSummaries(places, { ...REQUEST, limit: 1 });
    expect(listNames([createPlace('A'), ...places], { cursor: nextCursor })).toEqual(['C']);
  });
});
