import { computeDistanceM } from '@embellie/domain/geo';
import { spreadMarkers } from './spreadMarkers.js';

const CATHEDRAL = { lat: 44.889, lon: 1.217 };
const MARKET = { lat: 44.89, lon: 1.217 };
const MARKERS = [CATHEDRAL, MARKET].map((coordinate) => ({ coordinate, size: 24 }));
const VIEWPORT = { zoom: 10, bounds: [1, 44.7, 1.5, 45.1] };
const METRES_PER_POINT_AT_ZOOM_10 = 108;

test('leaves markers that do not touch at their coordinates', () => {
  expect(spreadMarkers(MARKERS, { ...VIEWPORT, zoom: 16 })).toEqual([CATHEDRAL, MARKET]);
});

test('moves the later of two overlapping markers clear of the earlier one', () => {
  const [first, second] = spreadMarkers(MARKERS, VIEWPORT);

  expect(first).toBe(CATHEDRAL);
  expect(computeDistanceM(first, second) / METRES_PER_POINT_AT_ZOOM_10).toBeCloseTo(24, 0);
});

test('leaves a marker at its coordinate when there is no room nearby', () => {
  const markers = Array.from({ length: 30 }, () => MARKERS[0]);

  expect(spreadMarkers(markers, VIEWPORT).at(-1)).toBe(CATHEDRAL);
});

test('moves a marker away from the edge of the viewport', () => {
  const [, second] = spreadMarkers(MARKERS, { zoom: 10, bounds: [1, 44.7, 1.24, 45.1] });

  expect(second.lon).toBeLessThan(MARKET.lon);
});
