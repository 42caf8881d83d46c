import { RADIANS_PER_DEGREE } from './geo.js';

// A tile is `{ z, x, y }` in the standard XYZ scheme. It is laid out for 256 points and rendered
// at twice that density, so that it stays sharp on a phone.
export const TILE_POINT_SIZE = 256;
export const TILE_PIXEL_SIZE = 512;
export const MAX_TILE_ZOOM = 16;
export const MAP_LAND_COLOR = '#F3F1E8';

const MAX_MERCATOR_LATITUDE = 85.05112878;

export function createTileUrlTemplate(functionsUrl) {
  return `${functionsUrl}/getTile/{z}/{x}/{y}.png`;
}

/** Returns `z/x/y`, which is also the path of the tile's file in the offline tile directory. */
export function formatTileKey({ z, x, y }) {
  return `${z}/${x}/${y}`;
}

export function parseTileKey(key) {
  const [z, x, y] = key.split('/').map(Number);
  return { z, x, y };
}

export function isValidTile({ z, x, y }) {
  const isIntegerBelow = (value, limit) => Number.isInteger(value) && value >= 0 && value < limit;
  return (
    isIntegerBelow(z, MAX_TILE_ZOOM + 1) && isIntegerBelow(x, 2 ** z) && isIntegerBelow(y, 2 ** z)
  );
}

/** Returns the tile at `zoom` that contains `tile`. */
export function getAncestorTile({ z, x, y }, zoom) {
  return { z: zoom, x: x >> (z - zoom), y: y >> (z - zoom) };
}

/** Returns the Web Mercator position of a coordinate, from 0 to 1 eastwards and southwards. */
export function projectToWorld({ lat, lon }) {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const northing = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  return { x: lon / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }) {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: (x - 0.5) * 360 };
}

/** Returns `{ z, minX, minY, maxX, maxY }`, the inclusive range of tiles that cover `bounds`. */
export function computeTileRange([west, south, east, north], zoom) {
  const toIndex = (position) =>
    Math.max(0, Math.min(2 ** zoom - 1, Math.floor(position * 2 ** zoom)));
  const topLeft = projectToWorld({ lat: north, lon: west });
  const bottomRight = projectToWorld({ lat: south, lon: east });
  return {
    z: zoom,
    minX: toIndex(topLeft.x),
    minY: toIndex(topLeft.y),
    maxX: toIndex(bottomRight.x),
    maxY: toIndex(bottomRight.y),
  };
}

export function countRangeTiles({ minX, minY, maxX, maxY }) {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

/** Lists the tiles of a range, row by row. */
export function listRangeTiles({ z, minX, minY, maxX, maxY }) {
  const tiles = [];
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) tiles.push({ z, x, y });
  }
  return tiles;
}
