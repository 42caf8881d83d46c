import { createNorthwardSegment } from '../../test/support/tracks.js';
import { buildTrail, computeDurationMin, computeTrailStats, getDifficulty } from './trail.js';

describe('computeTrailStats', () => {
  it('sums ascent and descent after 3-point smoothing', () => {
    const stats = computeTrailStats([createNorthwardSegment([100, 130, 160, 130, 130])]);

    // Smoothed: 100, 130, 140, 140, 130.
    expect(stats).toMatchObject({ ascentM: 40, descentM: 10 });
  });

  it('interpolates a missing elevation', () => {
    const stats = computeTrailStats([createNorthwardSegment([1000, 1010, null, 1030, 1040])]);

    expect(stats).toMatchObject({ ascentM: 40, descentM: 0 });
  });

  it('extends the nearest elevation over missing ends', () => {
    const stats = computeTrailStats([createNorthwardSegment([null, 1000, 1030, undefined])]);

    expect(stats).toMatchObject({ ascentM: 30, descentM: 0, minEleM: 1000, maxEleM: 1030 });
  });

  it('adds neither distance nor ascent for the gap between segments', () => {
    const stats = computeTrailStats([
      createNorthwardSegment([1000, 1100], { stepM: 500 }),
      createNorthwardSegment([1700, 1800], { stepM: 500, start: { lat: 46, lon: 6 } }),
    ]);

    expect(stats).toMatchObject({ distanceKm: 1, ascentM: 200, descentM: 0, maxSlopePct: 20 });
  });

  it('divides ascent plus descent by the distance for the average slope', () => {
    const stats = computeTrailStats([createNorthwardSegment([100, 130, 160, 130, 130])]);

    expect(stats.avgSlopePct).toBe(12.5);
  });

  it('measures the maximum slope over 100 m, not between neighbouring points', () => {
    const stepOf12M = [...Array(5).fill(500), ...Array(16).fill(488)];

    const stats = computeTrailStats([createNorthwardSegment(stepOf12M, { stepM: 10 })]);

    expect(stats.maxSlopePct).toBe(12);
  });

  it('ignores the slope of a segment shorter than 100 m', () => {
    const stats = computeTrailStats([
      createNorthwardSegment([500, 510], { stepM: 5 }),
      createNorthwardSegment([500, 510], { stepM: 200 }),
    ]);

    expect(stats.maxSlopePct).toBe(5);
  });

  it('gives no elevation figures for a track without elevation', () => {
    const stats = computeTrailStats([createNorthwardSegment([null, null], { stepM: 4000 })]);

    expect(stats).toMatchObject({ ascentM: null, maxSlopePct: null, durationMin: 60 });
  });

  it('gives finite figures for a track that does not move', () => {
    const stats = computeTrailStats([createNorthwardSegment([500, 500], { stepM: 0 })]);

    expect(stats).toMatchObject({ distanceKm: 0, avgSlopePct: 0, maxSlopePct: 0 });
  });
});

describe('computeDurationMin', () => {
  it.each([
    { distanceKm: 8, ascentM: 600, expected: 180 },
    { distanceKm: 10.8, ascentM: 1409, expected: 305 },
    { distanceKm: 4.1, ascentM: 0, expected: 60 },
  ])('gives $expected minutes for $distanceKm km and $ascentM m', ({ expected, ...trail }) => {
    expect(computeDurationMin(trail)).toBe(expected);
  });
});

describe('getDifficulty', () => {
  it.each([
    { durationMin: 150, ascentM: 300, expected: 'easy' },
    { durationMin: 155, ascentM: 300, expected: 'moderate' },
    { durationMin: 150, ascentM: 301, expected: 'moderate' },
    { durationMin: 360, ascentM: 1000, expected: 'moderate' },
    { durationMin: 365, ascentM: 1000, expected: 'hard' },
    { durationMin: 360, ascentM: 1001, expected: 'hard' },
  ])('rates $durationMin minutes and $ascentM m as $expected', ({ expected, ...trail }) => {
    expect(getDifficulty(trail)).toBe(expected);
  });

  it.each([
    ['mountain_hiking', 'easy'],
    ['demanding_mountain_hiking', 'hard'],
  ])('rates a short walk with sac_scale=%s as %s', (sacScale, expected) => {
    expect(getDifficulty({ durationMin: 30, ascentM: 50, sacScale })).toBe(expected);
  });
});

describe('buildTrail', () => {
  it('rounds ascent and descent to whole metres', () => {
    const trail = buildTrail([createNorthwardSegment([100, 126.3])]);

    expect(trail).toMatchObject({ ascentM: 26, descentM: 0 });
  });

  it('calls a track that returns to its start a loop', () => {
    const outward = createNorthwardSegment([100, 110, 120]);

    expect(buildTrail([outward]).isLoop).toBe(false);
    expect(buildTrail([[...outward, outward[0]]]).isLoop).toBe(true);
  });
});
