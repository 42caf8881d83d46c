// Pack paths are relative to the base URL of the HTTP functions.
import { formatTileKey } from '../tiles.js';
import { MAX_PACK_TILE_COUNT } from './area.js';

export const TOWNS_FILE_NAME = 'towns.json';
export const SUMMARIES_DIRECTORY_NAME = 'summaries';

export const getPlaceFileName = (placeId) => `places/${placeId}.json`;
export const getTrailFileName = (placeId) => `trails/${placeId}.json`;
export const getGraphFileName = (cellKey) => `graph/${cellKey}`;

/** Builds a path from parameters whose values need no percent-encoding. Lists join with commas. */
export function createPackPath(packType, parameters) {
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${value}`);
  return `getOfflinePack/${packType}?${query.join('&')}`;
}

export function splitIntoChunks(values, chunkLength) {
  return Array.from({ length: Math.ceil(values.length / chunkLength) }, (_, index) =>
    values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Returns the `{ path, tiles }` of the packs that hold `tiles`. */
export function listTilePacks(tiles) {
  return splitIntoChunks(tiles, MAX_PACK_TILE_COUNT).map((packTiles) => ({
    path: createPackPath('tiles', { keys: packTiles.map(formatTileKey) }),
    tiles: packTiles,
  }));
}
