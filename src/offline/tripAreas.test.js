import { isInBounds } from '@embellie/domain/geo';
import { areAllStopsCovered, planTripAreas } from './tripAreas.js';

const BEACH = { id: 'beach', category: 'beach', lat: 47.63, lon: -2.78, thumbnailId: 'photo' };
const CASTLE = { id: 'castle', category: 'castle', lat: 47.51, lon: -2.73 };
const DISTANT_LAKE = { id: 'lake', category: 'lake', lat: 48.2, lon: -1.6 };
const LOUVRE = { id: 'louvre', category: 'museum', lat: 48.86, lon: 2.34 };

function buildTripWithPlaces(places) {
  const stops = places.map((place) => ({ place }));
  return { id: 'trip', name: 'Vannes', destLat: 47.66, destLon: -2.76, stops };
}

test('one standard area holds nearby stops', () => {
  const [area, ...otherAreas] = planTripAreas(buildTripWithPlaces([BEACH, CASTLE]));
  expect(otherAreas).toEqual([]);
  expect(area.detailLevel).toBe('standard');
  expect([BEACH, CASTLE].every((place) => isInBounds(place, area.bounds))).toBe(true);
});

test('an area lists the cover photos of its stops', () => {
  expect(planTripAreas(buildTripWithPlaces([BEACH, CASTLE]))[0].trip.photoIds).toEqual(['photo']);
});

test('a wide trip gets the overview level', () => {
  expect(planTripAreas(buildTripWithPlaces([CASTLE, DISTANT_LAKE]))[0].detailLevel).toBe(
    'overview',
  );
});

test('a stop beyond the largest area gets its own', () => {
  expect(planTripAreas(buildTripWithPlaces([BEACH, LOUVRE]))).toMatchObject([
    { name: 'Vannes', trip: { placeIds: ['beach'] } },
    { name: 'Vannes (2)', trip: { placeIds: ['louvre'] } },
  ]);
});

test('a trip without stops saves its destination', () => {
  expect(
    isInBounds({ lat: 47.66, lon: -2.76 }, planTripAreas(buildTripWithPlaces([]))[0].bounds),
  ).toBe(true);
});

test('a stop added after saving is not covered', () => {
  const areas = planTripAreas(buildTripWithPlaces([BEACH]));
  expect(areAllStopsCovered(buildTripWithPlaces([BEACH, CASTLE]), areas)).toBe(false);
});
