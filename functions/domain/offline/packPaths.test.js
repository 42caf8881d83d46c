import { listTilePacks } from './packPaths.js';

const createTiles = (length) => Array.from({ length }, (_, x) => ({ z: 9, x, y: 5 }));

test('names the tiles of a pack in its path', () => {
  expect(listTilePacks(createTiles(2))[0].path).toBe('getOfflinePack/tiles?keys=9/0/5,9/1/5');
});

test('puts at most 64 tiles in a pack', () => {
  expect(listTilePacks(createTiles(100)).map(({ tiles }) => tiles.length)).toEqual([64, 36]);
});
