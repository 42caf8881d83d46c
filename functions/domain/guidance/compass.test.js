import { computeBearing, computeDistanceM } from '../geo.js';
import { computeRelativeBearing, getCompassPoint, offsetCoordinate } from './compass.js';

test.each([
  [0, 'north'],
  [23, 'northEast'],
  [200, 'south'],
  [359, 'north'],
])('names the bearing %d as %s', (bearing, expected) => {
  expect(getCompassPoint(bearing)).toBe(expected);
});

test('takes the shorter angle across north', () => {
  expect([computeRelativeBearing(350, 10), computeRelativeBearing(10, 350)]).toEqual([20, -20]);
});

test('offsets a coordinate by a bearing and a distance', () => {
  const origin = { lat: 46, lon: 6 };
  const target = offsetCoordinate(origin, 120, 200);

  expect(computeBearing(origin, target)).toBeCloseTo(120, 1);
  expect(computeDistanceM(origin, target)).toBeCloseTo(200, 1);
});
