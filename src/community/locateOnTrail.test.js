import { buildTrailProfile } from '@embellie/domain/trailProfile';
import { createNorthwardSegment } from '../../test/support/tracks.js';
import { locateOnTrail } from './locateOnTrail.js';

const createSegment = (start) => createNorthwardSegment([0, 0, 0], { stepM: 1000, start });

test('finds the point between two track points that is nearest to a position', () => {
  const profile = buildTrailProfile([createSegment({ lat: 45, lon: 6 })]);

  const point = locateOnTrail(profile, { lat: 45.0135, lon: 6.001 });

  expect(point.lon).toBeCloseTo(6, 6);
  expect(point.distanceM).toBeCloseTo(1500, -1);
});

test('counts no distance for the gap before a later segment', () => {
  const segments = [createSegment({ lat: 45, lon: 6 }), createSegment({ lat: 46, lon: 6 })];

  const point = locateOnTrail(buildTrailProfile(segments), { lat: 46.0045, lon: 6 });

  expect(point.distanceM).toBeCloseTo(2500, -1);
});
