import { callFunction } from '../support/backend.js';
import { seedCatalogue } from '../support/seedCatalogue.js';
import { setWeather } from '../support/weather.js';

// No other test file has places in Iceland.
const CENTER = { lat: 64.5, lon: -19 };
const REQUEST = { center: CENTER, radiusKm: 25, sortBy: 'distance' };
const WET_LAKE = { name: 'Test Wet Lake', category: 'lake', lat: 64.51, lon: -19, popularity: 10 };
const DRY_CAVE = { name: 'Test Dry Cave', category: 'cave', lat: 64.52, lon: -19, popularity: 50 };
const DRY_TRAIL = {
  name: 'Test Dry Trail',
  category: 'trail',
  lat: 64.53,
  lon: -19,
  durationMin: 90,
};
const DISTANT_FALLS = { name: 'Testafoss', category: 'waterfall', lat: 65.8, lon: -16.4 };

const listNames = (places) => places.map(({ name }) => name);
const searchPlaces = (parameters) => callFunction('searchPlaces', { ...REQUEST, ...parameters });

beforeAll(async () => {
  await setWeather(WET_LAKE, { everyDay: { precipMm: 9, tMax: 20 } });
  await setWeather(DRY_CAVE, { everyDay: { precipMm: 0, tMax: 20 } });
  await setWeather(DRY_TRAIL, { everyDay: { precipMm: 0, tMax: 20 } });
  await seedCatalogue({
    places: [WET_LAKE, DRY_CAVE, DRY_TRAIL, DISTANT_FALLS],
    towns: [{ name: 'Testavík', region: 'Test region', country: 'IS', ...CENTER }],
  });
});

describe('searchPlaces', () => {
  test('returns the summaries within the radius to a signed-out user', async () => {
    const { places, nextCursor } = await searchPlaces({ limit: 1 });
    expect(places).toEqual([
      {
        ...WET_LAKE,
        id: expect.any(String),
        locality: 'Testavík',
        isOutsideLocality: true,
        distanceKm: expect.closeTo(1.11, 2),
        ratingAvg: 0,
        ratingCount: 0,
      },
    ]);
    expect(nextCursor).toEqual(expect.any(String));
  });

  test('returns a name match beyond the radius separately', async () => {
    expect(await searchPlaces({ query: 'testafos' })).toMatchObject({
      places: [],
      outOfRadiusPlaces: [{ name: 'Testafoss' }],
    });
  });

  test('pages through the places with favourable weather', async () => {
    const parameters = { favourableWeatherOnly: true, limit: 1 };
    const firstPage = await searchPlaces(parameters);
    const secondPage = await searchPlaces({ ...parameters, cursor: firstPage.nextCursor });
    expect(listNames(firstPage.places)).toEqual(['Test Dry Cave']);
    expect(secondPage).toMatchObject({ places: [{ name: 'Test Dry Trail' }], nextCursor: null });
  });

  test('returns no place and no cursor when the weather filter has no candidate', async () => {
    const page = await searchPlaces({ favourableWeatherOnly: true, categories: ['market'] });
    expect(page).toMatchObject({ places: [], nextCursor: null });
  });
});

test('searchTowns returns the town with its region and position', async () => {
  const { towns } = await callFunction('searchTowns', { query: 'testavik' });
  expect(towns).toMatchObject([
    { name: 'Testavík', region: 'Test region', country: 'IS', ...CENTER },
  ]);
});

test('listTripCandidates returns places by popularity, with the duration of trails', async () => {
  const request = { center: CENTER, radiusKm: 10, dayCount: 2 };
  expect((await callFunction('listTripCandidates', request)).places).toMatchObject([
    { name: 'Test Dry Cave' },
    { name: 'Test Wet Lake' },
    { name: 'Test Dry Trail', durationMin: 90 },
  ]);
});

test.each([
  ['searchPlaces', { ...REQUEST, center: undefined }, 'center'],
  ['searchPlaces', { ...REQUEST, center: { lat: 91, lon: 0 } }, 'center.lat'],
  ['searchPlaces', { ...REQUEST, radiusKm: 101 }, 'radiusKm'],
  ['searchPlaces', { ...REQUEST, sortBy: 'name' }, 'sortBy'],
  ['searchPlaces', { ...REQUEST, categories: ['zoo'] }, 'categories'],
  ['searchPlaces', { ...REQUEST, categories: 'lake' }, 'categories'],
  ['searchPlaces', { ...REQUEST, query: 'a'.repeat(201) }, 'query'],
  ['searchPlaces', { ...REQUEST, limit: 101 }, 'limit'],
  ['searchPlaces', { ...REQUEST, cursor: 'page2' }, 'cursor'],
  ['searchTowns', { query: 7 }, 'query'],
  ['searchTowns', { query: 'paris', biasPosition: { lat: 1 } }, 'biasPosition.lon'],
  ['listTripCandidates', { ...REQUEST, dayCount: 31 }, 'dayCount'],
])('%s refuses invalid request %#, naming the parameter', async (name, request, parameter) => {
  await expect(callFunction(name, request)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(parameter),
  });
});
