import { toMicrodegrees } from './geometry.js';

export const LOCAL_LEVEL = 0;
export const REGIONAL_LEVEL = 1;
export const NATIONAL_LEVEL = 2;

/**
 * The road hierarchy. A level holds the roads of its own class and of every class above it.
 * `radiusM` is how far from either end of a drive the search stays on that level.
 */
export const LEVELS = [
  { cellSizeMicrodegrees: 80_000, radiusM: 8_000 },
  { cellSizeMicrodegrees: 320_000, radiusM: 40_000 },
  { cellSizeMicrodegrees: 1_280_000, radiusM: Infinity },
];

/** The builder splits longer ways, so every point of a local edge is this near to its nodes. */
export const MAX_LOCAL_EDGE_LENGTH_M = 1000;

/** The builder marks a dead end only if no two of its nodes are farther apart than this. */
export const MAX_DEAD_END_SPAN_M = 800;

function getColumn(level, lon) {
  return Math.floor(toMicrodegrees(lon + 180) / LEVELS[level].cellSizeMicrodegrees);
}

function getRow(level, lat) {
  return Math.floor(toMicrodegrees(lat + 90) / LEVELS[level].cellSizeMicrodegrees);
}

export function getCellKey(level, { lat, lon }) {
  return `${level}/${getColumn(level, lon)}/${getRow(level, lat)}`;
}

/** Lists the keys of the cells of `level` that meet the `[west, south, east, north]` box. */
export function listLevelCellKeys(level, [west, south, east, north]) {
  const keys = [];
  for (let column = getColumn(level, west); column <= getColumn(level, east); column += 1) {
    for (let row = getRow(level, south); row <= getRow(level, north); row += 1) {
      keys.push(`${level}/${column}/${row}`);
    }
  }
  return keys;
}

/** Lists the keys of the cells, on every level, that routing inside `bounds` reads. */
export function listGraphCellKeys(bounds) {
  return LEVELS.flatMap((_, level) => listLevelCellKeys(level, bounds));
}
