// A spatial key starts with the quadkey of the item's map tile, so a tile is a key prefix.
import { computeCircleBounds } from '@embellie/domain/geo';
import { computeTileRange, countRangeTiles, listRangeTiles } from '@embellie/domain/tiles';
import { listValues } from './indexReader.js';

const KEY_ZOOM = 16;
/** More tiles fit a query more closely, but each costs a binary search. */
const MAX_COVERING_TILE_COUNT = 64;

function toQuadkey({ z, x, y }) {
  let quadkey = '';
  for (let bit = z - 1; bit >= 0; bit -= 1) quadkey += ((x >> bit) & 1) + 2 * ((y >> bit) & 1);
  return quadkey;
}

export function createSpatialKey({ id = '', lat, lon }) {
  const [tile] = listRangeTiles(computeTileRange([lon, lat, lon, lat], KEY_ZOOM));
  return toQuadkey(tile) + id;
}

function listCoveringQuadkeys(bounds) {
  let range = computeTileRange(bounds, KEY_ZOOM);
  while (countRangeTiles(range) > MAX_COVERING_TILE_COUNT) {
    range = computeTileRange(bounds, range.z - 1);
  }
  return listRangeTiles(range).map(toQuadkey);
}

/** Returns the items in `bounds`, and some around it: the caller applies its exact test. */
export function listItemsNearBounds(index, bounds) {
  return listValues(index, listCoveringQuadkeys(bounds));
}

/** Returns the items within `radiusKm` of `center`, and some beyond it. */
export function listItemsNear(index, center, radiusKm) {
  return listItemsNearBounds(index, computeCircleBounds(center, radiusKm));
}
