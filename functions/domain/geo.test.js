import {
  computeBearing,
  computeBounds,
  computeCircleBounds,
  computeDistanceKm,
  isInBounds,
} from './geo.js';

const PARIS = { lat: 48.8566, lon: 2.3522 };
const LONDON = { lat: 51.5074, lon: -0.1278 };

test('measures the distance from Paris to London', () => {
  expect(computeDistanceKm(PARIS, LONDON)).toBeCloseTo(343.6, 0);
});

test('gives a north-westerly bearing from Paris to London', () => {
  expect(computeBearing(PARIS, LONDON)).toBeCloseTo(330, 0);
});

test('includes a coordinate within the radius in the circle bounds', () => {
  expect(isInBounds(LONDON, computeCircleBounds(PARIS, 344))).toBe(true);
});

test('orders bounds as west, south, east, north', () => {
  expect(computeBounds([PARIS, LONDON])).toEqual([-0.1278, 48.8566, 2.3522, 51.5074]);
});
