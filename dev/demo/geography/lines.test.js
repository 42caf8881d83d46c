import { filterSegments, interpolateCurve, interpolateRing, roundCorners } from './lines.js';

const CORNERS = [
  { lat: 45.9, lon: 6.1 },
  { lat: 45.91, lon: 6.12 },
  { lat: 45.9, lon: 6.14 },
];
const OPTIONS = { stepM: 100, sinuosity: 0.1 };

test('passes a curve through every waypoint', () => {
  const waypointMatchers = CORNERS.map((corner) => expect.objectContaining(corner));

  expect(interpolateCurve(CORNERS, OPTIONS)).toEqual(expect.arrayContaining(waypointMatchers));
});

test('closes a ring', () => {
  const ring = interpolateRing(CORNERS, OPTIONS);

  expect(ring[0]).toMatchObject(ring.at(-1));
});

test('keeps the end points when rounding corners', () => {
  const line = roundCorners(CORNERS);

  expect([line[0], line.at(-1)]).toEqual([CORNERS[0], CORNERS[2]]);
});

test('splits a line at a removed segment', () => {
  expect(filterSegments([1, 2, 3, 4], (from) => from !== 2)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});
