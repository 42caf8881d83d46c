import { CATEGORIES, isOutdoorCategory } from '@embellie/domain/categories';
import { computeDistanceKm } from '@embellie/domain/geo';
import { readDemoPlaces } from './demoPlaces.js';

const DESTINATIONS = [
  ['Amboise', 47.413, 0.984],
  ['Annecy', 45.899, 6.129],
  ['Avignon', 43.949, 4.806],
  ['Barcelona', 41.387, 2.17],
  ['Berlin', 52.52, 13.405],
  ['Biarritz', 43.483, -1.559],
  ['Bordeaux', 44.838, -0.579],
  ['Bruges', 51.209, 3.225],
  ['Brussels', 50.85, 4.352],
  ['Chamonix', 45.924, 6.869],
  ['Edinburgh', 55.953, -3.188],
  ['Étretat', 49.707, 0.205],
  ['Geneva', 46.204, 6.143],
  ['Interlaken', 46.686, 7.863],
  ['Lille', 50.633, 3.059],
  ['London', 51.507, -0.128],
  ['Lyon', 45.764, 4.836],
  ['Madrid', 40.417, -3.704],
  ['Marseille', 43.297, 5.381],
  ['Montpellier', 43.611, 3.877],
  ['Munich', 48.137, 11.575],
  ['Nantes', 47.218, -1.554],
  ['Nice', 43.703, 7.266],
  ['Paris', 48.857, 2.352],
  ['Saint-Malo', 48.649, -2.026],
  ['San Sebastián', 43.318, -1.981],
  ['Sarlat', 44.889, 1.217],
  ['Strasbourg', 48.584, 7.746],
  ['Toulouse', 43.604, 1.444],
  ['Vannes', 47.658, -2.76],
];

let places;

beforeAll(async () => {
  places = await readDemoPlaces();
});

function listPlacesNear(destinationName, radiusKm) {
  const [, lat, lon] = DESTINATIONS.find(([name]) => name === destinationName);
  return places.filter((place) => computeDistanceKm({ lat, lon }, place) <= radiusKm);
}

test('has at least 400 places', () => {
  expect(places.length).toBeGreaterThanOrEqual(400);
});

test('gives every place its own id', () => {
  expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
});

test('covers every category', () => {
  expect(new Set(places.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test('covers the six countries', () => {
  const countries = new Set(places.map(({ country }) => country));

  expect(countries).toEqual(new Set(['BE', 'CH', 'DE', 'ES', 'FR', 'GB']));
});

test('describes every place in both languages', () => {
  expect(places.filter((place) => !place.description_fr || !place.description_en)).toEqual([]);
});

test('keeps popularity between 1 and 100', () => {
  expect(places.filter(({ popularity }) => !(popularity >= 1 && popularity <= 100))).toEqual([]);
});

test.each([
  ['Annecy', 40],
  ['Vannes', 25],
  ['Saint-Malo', 25],
])('has, within 25 km of %s, at least %i places', (name, minimumCount) => {
  expect(listPlacesNear(name, 25).length).toBeGreaterThanOrEqual(minimumCount);
});

describe.each(DESTINATIONS.map(([name]) => name))('within 10 km of %s', (name) => {
  test('has at least 8 places', () => {
    expect(listPlacesNear(name, 10).length).toBeGreaterThanOrEqual(8);
  });

  test('has both indoor and outdoor places', () => {
    const outdoorFlags = listPlacesNear(name, 10).map(({ category }) =>
      isOutdoorCategory(category),
    );

    expect(new Set(outdoorFlags)).toEqual(new Set([true, false]));
  });
});
