import { computeDistanceM } from '@embellie/domain/geo';
import { spreadMarkers } from './spreadMarkers.js';

const CATHEDRAL = { lat: 44.889, lon: 1.217 };
const MARKET = { lat: 44.89, lon: 1.217 };
const MARKERS = [CATHEDRAL, MARKET].map((coordinate) => ({ coordinate, size: 24 }));
const METRES_PER_POINT_AT_ZOOM_10 = 108;

test('leaves markers that do not touch at their coordinates', () => {
  expect(spreadMarkers(MARKERS, 16)).toEqual([CATHEDRAL, MARKET]);
});

test('moves the later of two overlapping markers clear of the earlier one', () => {
  const [first, second] = spreadMarkers(MARKERS, 10);

  expect(first).toBe(CATHEDRAL);
  expect(computeDistanceM(first, second) / METRES_PER_POINT_AT_ZOOM_10).toBeCloseTo(24, 0);
});

test('leaves a marker at its coordinate when there is no room nearby', () => {
  const markers = Array.from({ length: 30 }, () => MARKERS[0]);

  expect(spreadMarkers(markers, 10).at(-1)).toBe(CATHEDRAL);
});
