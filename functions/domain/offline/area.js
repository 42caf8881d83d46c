// An area is `{ bounds: [west, south, east, north], detailLevel }`.
import { computeDistanceKm } from '../geo.js';
import { computeTileRange, countRangeTiles, listRangeTiles, MAX_TILE_ZOOM } from '../tiles.js';

export const MAX_AREA_TILE_COUNT = 12_000;
export const MAX_AREA_SIDE_KM = 160;
export const MAX_PACK_TILE_COUNT = 64;

export const MIN_AREA_ZOOM = 6;
export const MAX_ZOOM_BY_DETAIL_LEVEL = { overview: 12, standard: 14, detailed: MAX_TILE_ZOOM };
/** From the least to the most detailed. */
export const DETAIL_LEVELS = Object.keys(MAX_ZOOM_BY_DETAIL_LEVEL);

// Up to this zoom an area includes a ring of tiles around it, which fills the screen when the map
// is zoomed out.
const MAX_PADDED_ZOOM = 11;
const BLOCK_SIDE = Math.sqrt(MAX_PACK_TILE_COUNT);

function padRange({ z, minX, minY, maxX, maxY }) {
  const lastIndex = 2 ** z - 1;
  return {
    z,
    minX: Math.max(0, minX - 1),
    minY: Math.max(0, minY - 1),
    maxX: Math.min(lastIndex, maxX + 1),
    maxY: Math.min(lastIndex, maxY + 1),
  };
}

/** Lists the area's tile range at each of its zooms, lowest first. */
function listAreaRanges({ bounds, detailLevel }) {
  const ranges = [];
  for (let zoom = MIN_AREA_ZOOM; zoom <= MAX_ZOOM_BY_DETAIL_LEVEL[detailLevel]; zoom += 1) {
    const range = computeTileRange(bounds, zoom);
    ranges.push(zoom <= MAX_PADDED_ZOOM ? padRange(range) : range);
  }
  return ranges;
}

export function countAreaTiles(area) {
  return listAreaRanges(area).reduce((total, range) => total + countRangeTiles(range), 0);
}

function splitIntoBlocks(range) {
  const blocks = [];
  for (let minY = range.minY; minY <= range.maxY; minY += BLOCK_SIDE) {
    for (let minX = range.minX; minX <= range.maxX; minX += BLOCK_SIDE) {
      const maxX = Math.min(range.maxX, minX + BLOCK_SIDE - 1);
      const maxY = Math.min(range.maxY, minY + BLOCK_SIDE - 1);
      blocks.push({ z: range.z, minX, minY, maxX, maxY });
    }
  }
  return blocks;
}

/** Lists an area's tiles by zoom and in square blocks, so that a pack reads few map cells. */
export function listAreaTiles(area) {
  return listAreaRanges(area).flatMap(splitIntoBlocks).flatMap(listRangeTiles);
}

/** Returns a predicate for the tiles that belong to at least one of `areas`. */
export function createTileMatcher(areas) {
  const ranges = areas.flatMap(listAreaRanges);
  return ({ z, x, y }) =>
    ranges.some(
      (range) =>
        z === range.z && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY,
    );
}

export function measureBoundsKm([west, south, east, north]) {
  const lat = (south + north) / 2;
  // Measured in two halves, since a great circle takes the short way round beyond 180 degrees.
  const halfWidthKm = computeDistanceKm({ lat, lon: west }, { lat, lon: (west + east) / 2 });
  return {
    widthKm: 2 * halfWidthKm,
    heightKm: computeDistanceKm({ lat: south, lon: west }, { lat: north, lon: west }),
  };
}

export function isAreaWithinLimits(area) {
  const { widthKm, heightKm } = measureBoundsKm(area.bounds);
  return (
    Math.max(widthKm, heightKm) <= MAX_AREA_SIDE_KM && countAreaTiles(area) <= MAX_AREA_TILE_COUNT
  );
}

/** Lists the detail levels at which `bounds` can be downloaded; none if it is too large. */
export function listAllowedDetailLevels(bounds) {
  return DETAIL_LEVELS.filter((detailLevel) => isAreaWithinLimits({ bounds, detailLevel }));
}
