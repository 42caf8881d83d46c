import { findViewportRadiusKm, findWiderRadiusKm } from './filters.js';

const CENTER = { lat: 45, lon: 6 };

test('widens 25 km to 50 km', () => {
  expect(findWiderRadiusKm(25)).toBe(50);
});

test('has no radius wider than 100 km', () => {
  expect(findWiderRadiusKm(100)).toBeUndefined();
});

test('covers a viewport that extends 11 km north with 25 km', () => {
  expect(findViewportRadiusKm({ center: CENTER, bounds: [5.95, 44.9, 6.05, 45.1] })).toBe(25);
});

test('limits the radius of a country-sized viewport to 100 km', () => {
  expect(findViewportRadiusKm({ center: CENTER, bounds: [1, 40, 11, 50] })).toBe(100);
});
