import { createClusterIndex, listMarkers } from './clusters.js';

const BOUNDS = [6, 45, 7, 46];
const NEIGHBOURS = [
  { id: 'a', lat: 45.5, lon: 6.5 },
  { id: 'b', lat: 45.501, lon: 6.501 },
];

function createPlaceGrid(sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    id: `place-${index}`,
    lat: 45 + Math.floor(index / sideCount) / sideCount,
    lon: 6 + (index % sideCount) / sideCount,
  }));
}

test('merges places whose markers would overlap', () => {
  const markers = listMarkers(createClusterIndex(NEIGHBOURS), { bounds: BOUNDS, zoom: 10 });

  expect(markers).toMatchObject([{ placeCount: 2 }]);
});

test('separates the same places at street zoom', () => {
  const markers = listMarkers(createClusterIndex(NEIGHBOURS), { bounds: BOUNDS, zoom: 17 });

  expect(markers.map(({ key }) => key).sort()).toEqual(['a', 'b']);
});

test('represents 2,500 separate places with at most 100 markers', () => {
  const markers = listMarkers(createClusterIndex(createPlaceGrid(50)), {
    bounds: BOUNDS,
    zoom: 14,
  });

  expect(markers.length).toBeLessThanOrEqual(100);
  expect(markers.reduce((sum, { placeCount = 1 }) => sum + placeCount, 0)).toBe(2500);
});
