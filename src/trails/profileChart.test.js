import { buildTrailProfile } from '@embellie/domain/trailProfile';
import { createNorthwardSegment } from '../../test/support/tracks.js';
import { layOutProfile } from './profileChart.js';

const layOut = (...segments) =>
  layOutProfile(buildTrailProfile(segments), { width: 300, height: 120 });
const createSlope = (elevations) => createNorthwardSegment(elevations, { stepM: 1000 });

describe('layOutProfile', () => {
  it('colours each segment by its absolute slope', () => {
    const { stretches } = layOut(createSlope([1000, 1050]), createSlope([1800, 1500]));

    expect(stretches.map(({ band, endX }) => [band, Math.round(endX)])).toEqual([
      [0, 150],
      [3, 300],
    ]);
  });

  it('does not join two segments across their gap', () => {
    const { areaPaths, stretches } = layOut(createSlope([1000, 1100]), createSlope([1700, 1800]));

    expect(areaPaths).toHaveLength(2);
    expect(stretches[1].path).toMatch(/^M150,22.5L/);
  });

  it('leaves a segment without elevation blank', () => {
    expect(layOut(createSlope([1000, 1100]), createSlope([null, null])).areaPaths).toHaveLength(1);
  });

  it('draws a nearly flat trail as nearly flat', () => {
    const { toY } = layOut(createSlope([10, 13]));

    expect(toY(10) - toY(13)).toBeCloseTo(2);
  });

  it('puts ticks on round values', () => {
    const chart = layOut(createNorthwardSegment([460, 1870], { stepM: 10_800 }));

    expect(chart.elevationTicks).toEqual([500, 1000, 1500]);
    expect(chart.distanceTicks).toEqual([0, 2000, 4000, 6000, 8000]);
  });

  it('leaves out the elevation label that the curve crosses', () => {
    const chart = layOut(createNorthwardSegment([460, 1870], { stepM: 10_800 }));

    expect(chart.labelledElevations).toEqual([1000, 1500]);
  });

  it('bounds the number of stretches on a 300 km trail', () => {
    const elevations = Array.from({ length: 3000 }, (_, index) => 500 + ((index * index) % 90));

    expect(layOut(createNorthwardSegment(elevations)).stretches.length).toBeLessThanOrEqual(34);
  });
});
