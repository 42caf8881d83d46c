import {
  computeTileRange,
  getAncestorTile,
  isValidTile,
  listRangeTiles,
  projectToWorld,
  unprojectFromWorld,
} from './tiles.js';

test('finds the XYZ tile of the Eiffel Tower', () => {
  const range = computeTileRange([2.2945, 48.8584, 2.2945, 48.8584], 16);
  expect(listRangeTiles(range)).toEqual([{ z: 16, x: 33185, y: 22545 }]);
});

test('keeps the range of the whole globe inside the tile grid', () => {
  const range = computeTileRange([-180, -90, 180, 90], 2);
  expect(range).toEqual({ z: 2, minX: 0, minY: 0, maxX: 3, maxY: 3 });
});

test('unprojects a projected coordinate', () => {
  const coordinate = unprojectFromWorld(projectToWorld({ lat: 47.6, lon: -2.7 }));
  expect(coordinate).toEqual({ lat: expect.closeTo(47.6, 9), lon: expect.closeTo(-2.7, 9) });
});

test('finds the ancestor of a tile', () => {
  expect(getAncestorTile({ z: 5, x: 19, y: 7 }, 3)).toEqual({ z: 3, x: 4, y: 1 });
});

test.each([
  [{ z: 17, x: 0, y: 0 }],
  [{ z: 2, x: 4, y: 0 }],
  [{ z: 2, x: 0, y: -1 }],
  [{ z: 2, x: 0.5, y: 0 }],
])('rejects the tile %j', (tile) => {
  expect(isValidTile(tile)).toBe(false);
});
