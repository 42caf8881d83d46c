import { createNorthwardSegment } from '../../test/support/tracks.js';
import { buildTrailProfile, getSlopeBand, sampleProfile } from './trailProfile.js';

const TWO_SEGMENTS = buildTrailProfile([
  createNorthwardSegment([1000, 1100], { stepM: 1000 }),
  createNorthwardSegment([1800, 1600], { stepM: 1000, start: { lat: 46, lon: 7 } }),
]);

describe('sampleProfile', () => {
  it('interpolates elevation and slope between two points', () => {
    const sample = sampleProfile(TWO_SEGMENTS, 250);

    expect(sample.ele).toBeCloseTo(1025);
    expect(sample.slopePct).toBeCloseTo(10);
  });

  it('continues on the next segment without crossing the gap', () => {
    const sample = sampleProfile(TWO_SEGMENTS, 1001);

    expect(sample.lon).toBe(7);
    expect(sample.ele).toBeCloseTo(1799.8);
  });

  it('holds a distance beyond the track at its end', () => {
    expect(sampleProfile(TWO_SEGMENTS, 9000).ele).toBe(1600);
    expect(sampleProfile(TWO_SEGMENTS, -50).ele).toBe(1000);
  });

  it('gives a position but no elevation on a segment that has none', () => {
    const profile = buildTrailProfile([createNorthwardSegment([null, null])]);

    expect(sampleProfile(profile, 0)).toMatchObject({ lat: 45, ele: null, slopePct: null });
  });
});

describe('getSlopeBand', () => {
  it.each([
    [7.9, 0],
    [8, 1],
    [-15, 2],
    [25, 3],
  ])('puts a slope of %d percent in band %d', (slopePct, expected) => {
    expect(getSlopeBand(slopePct)).toBe(expected);
  });
});
