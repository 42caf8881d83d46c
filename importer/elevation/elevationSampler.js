import { LRUCache } from 'lru-cache';
import { fillVoids } from './fillVoids.js';
import { parseHgtName, readHgtGrid } from './hgtFile.js';

const CACHE_BYTES = 160 * 1024 * 1024;

const toTileKey = (south, west) => south * 360 + west;

/** Interpolates bilinearly at a position given as fractions of the tile, from its north-west. */
function interpolateGrid({ side, samples }, eastFraction, southFraction) {
  const x = eastFraction * (side - 1);
  const y = southFraction * (side - 1);
  const column = Math.min(Math.floor(x), side - 2);
  const row = Math.min(Math.floor(y), side - 2);
  const index = row * side + column;
  const north = samples[index] + (samples[index + 1] - samples[index]) * (x - column);
  const south =
    samples[index + side] + (samples[index + side + 1] - samples[index + side]) * (x - column);
  return north + (south - north) * (y - row);
}

/** Samples the `.hgt` and `.hgt.gz` files at `paths`, loading each tile when first needed. */
export function createElevationSampler(paths) {
  const tiles = new Map(
    paths.map((path) => {
      const { south, west } = parseHgtName(path);
      return [toTileKey(south, west), { path, south, west }];
    }),
  );
  const grids = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ samples }) => samples.byteLength,
  });

  function getGrid(tile) {
    let grid = grids.get(tile);
    if (!grid) {
      grid = readHgtGrid(tile.path);
      fillVoids(grid.samples, grid.side);
      grids.set(tile, grid);
    }
    return grid;
  }

  return {
    /** Returns the elevation in metres, or null where no tile covers the coordinate. */
    sampleElevation({ lat, lon }) {
      const tile = tiles.get(toTileKey(Math.floor(lat), Math.floor(lon)));
      return tile ? interpolateGrid(getGrid(tile), lon - tile.west, tile.south + 1 - lat) : null;
    },

    /** Returns whether any tile meets the `[west, south, east, north]` box. */
    hasElevation([west, south, east, north]) {
      return [...tiles.values()].some(
        (tile) =>
          tile.west <= east &&
          tile.west + 1 > west &&
          tile.south <= north &&
          tile.south + 1 > south,
      );
    },
  };
}
