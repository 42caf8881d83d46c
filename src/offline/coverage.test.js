import { countAreaTiles, listAreaTiles } from '@embellie/domain/offline/area';
import { describeCoverage, estimateAddedBytes, getThumbnailTile } from './coverage.js';

const AREA = { bounds: [-2.82, 47.6, -2.72, 47.66], detailLevel: 'standard', saved: {} };
const INSIDE = { bounds: [-2.78, 47.62, -2.77, 47.63], zoom: 15 };

describe('describeCoverage', () => {
  test('gives the highest saved zoom inside an area', () => {
    expect(describeCoverage([AREA], INSIDE)).toEqual({ maxZoom: 14, gap: null });
  });

  test('ignores a more detailed area elsewhere', () => {
    const distantArea = { bounds: [6, 45, 6.1, 45.1], detailLevel: 'detailed', saved: {} };
    expect(describeCoverage([AREA, distantArea], INSIDE).maxZoom).toBe(14);
  });

  test("gives the detailed zoom around a trip's stop", () => {
    const area = { ...AREA, trip: { stopBounds: [INSIDE.bounds] } };
    expect(describeCoverage([area], INSIDE).maxZoom).toBe(16);
  });

  test.each([
    ['notSaved', AREA, { bounds: [2, 48, 2.1, 48.1], zoom: 12 }],
    ['incomplete', { ...AREA, saved: null }, INSIDE],
    ['zoomedOut', AREA, { bounds: [-10, 40, 10, 55], zoom: 4 }],
  ])('names the gap %s', (expectedGap, area, viewport) => {
    expect(describeCoverage([area], viewport).gap).toBe(expectedGap);
  });
});

test('an area inside another adds only the size of its data', () => {
  const tileCount = countAreaTiles(AREA);
  const manifest = { tileCount, estimatedTileBytes: 5000, estimatedBytes: 5300 };
  expect(estimateAddedBytes(AREA, manifest, [AREA])).toBe(300);
});

test.each([
  ['a small overview', { bounds: [-2.78, 47.62, -2.77, 47.63], detailLevel: 'overview' }],
  ['a wide area', { bounds: [-3.5, 47, -1.5, 48], detailLevel: 'standard' }],
])('the thumbnail of %s is one of its own tiles', (_, area) => {
  expect(listAreaTiles(area)).toContainEqual(getThumbnailTile(area));
});
