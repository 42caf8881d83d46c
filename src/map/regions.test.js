import { computeFitBounds, toCamera, toRegion, toViewport } from './regions.js';

test('converts bounds to a region and back', () => {
  expect(toViewport(toRegion([6, 45, 7, 46]), 390).bounds).toEqual([6, 45, 7, 46]);
});

test('gives zoom 2 to a quarter of the world on one tile width', () => {
  expect(toViewport(toRegion([0, 0, 90, 45]), 256).zoom).toBe(2);
});

test('fits distant coordinates exactly', () => {
  const coordinates = [
    { lat: 45, lon: 7 },
    { lat: 46, lon: 6 },
  ];

  expect(computeFitBounds(coordinates)).toEqual([6, 45, 7, 46]);
});

test('keeps 300 m around a single coordinate', () => {
  const [, south, , north] = computeFitBounds([{ lat: 45, lon: 6 }]);

  expect(north - south).toBeCloseTo(0.0054, 4);
});

test('gives the camera an altitude for Apple Maps', () => {
  const camera = toCamera({ center: { lat: 0, lon: 0 }, zoom: 16 }, 800);

  expect(camera.altitude).toBeCloseTo(3562, -1);
});

test('leaves the zoom and altitude out of a camera without a zoom', () => {
  expect(toCamera({ center: { lat: 45, lon: 6 }, heading: 90 }, 800)).toEqual({
    center: { latitude: 45, longitude: 6 },
    heading: 90,
  });
});
