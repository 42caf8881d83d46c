import { computeTileRange, formatTileKey, listRangeTiles } from '../tiles.js';
import {
  countAreaTiles,
  createTileMatcher,
  listAllowedDetailLevels,
  listAreaTiles,
} from './area.js';

const VANNES = { bounds: [-2.8, 47.58, -2.68, 47.67], detailLevel: 'detailed' };

test('lists every tile that covers the area at its highest zoom', () => {
  const expectedTiles = listRangeTiles(computeTileRange(VANNES.bounds, 16));
  const tiles = listAreaTiles(VANNES).filter(({ z }) => z === 16);
  expect(tiles.map(formatTileKey).sort()).toEqual(expectedTiles.map(formatTileKey).sort());
});

test('counts the tiles that it lists', () => {
  expect(countAreaTiles(VANNES)).toBe(listAreaTiles(VANNES).length);
});

test('holds zooms 6 to 14 at the standard level', () => {
  const zooms = listAreaTiles({ ...VANNES, detailLevel: 'standard' }).map(({ z }) => z);
  expect([...new Set(zooms)]).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test('surrounds the area with a ring of tiles when zoomed out', () => {
  expect(listAreaTiles(VANNES).filter(({ z }) => z === 6)).toHaveLength(9);
});

test('matches exactly the tiles that an overlapping area shares', () => {
  const neighbor = { bounds: [-2.7, 47.6, -2.6, 47.7], detailLevel: 'standard' };
  const neighborKeys = new Set(listAreaTiles(neighbor).map(formatTileKey));
  const tiles = listAreaTiles(VANNES);
  expect(tiles.filter(createTileMatcher([neighbor]))).toEqual(
    tiles.filter((tile) => neighborKeys.has(formatTileKey(tile))),
  );
});

test.each([
  ['a town', VANNES.bounds, ['overview', 'standard', 'detailed']],
  ['a trip of 50 km radius', [-3.43, 47.2, -2.09, 48.1], ['overview', 'standard']],
  ['Brittany', [-4.8, 47.3, -1, 48.9], []],
  ['a strip around the globe', [-180, 47, 180, 47.001], []],
])('allows the detail levels that fit %s', (_, bounds, expectedLevels) => {
  expect(listAllowedDetailLevels(bounds)).toEqual(expectedLevels);
});
