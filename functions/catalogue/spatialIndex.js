// A spatial key starts with the quadkey of the item's map tile, so a tile is a key prefix.
import { computeCircleBounds } from '@embellie/domain/geo';
import { pointToTileFraction, tileToQuadkey } from '@mapbox/tilebelt';
import { listValues } from './indexReader.js';

const KEY_ZOOM = 16;
const MAX_TILE_COORDINATE = 2 ** KEY_ZOOM - 1;
const MAX_MERCATOR_LAT = 85;
const MAX_EAST_LON = 179.999999;
/** More tiles fit a query more closely, but each costs a binary search. */
const MAX_TILES_PER_SIDE = 6;

function locateTile(lon, lat) {
  const clampedLat = Math.min(MAX_MERCATOR_LAT, Math.max(-MAX_MERCATOR_LAT, lat));
  const [x, y] = pointToTileFraction(Math.min(lon, MAX_EAST_LON), clampedLat, KEY_ZOOM);
  return [Math.floor(x), Math.min(MAX_TILE_COORDINATE, Math.floor(y))];
}

export function createSpatialKey({ id = '', lat, lon }) {
  return tileToQuadkey([...locateTile(lon, lat), KEY_ZOOM]) + id;
}

function listCoveringQuadkeys([west, south, east, north]) {
  let corners = [...locateTile(west, north), ...locateTile(east, south)];
  let zoom = KEY_ZOOM;
  while (Math.max(corners[2] - corners[0], corners[3] - corners[1]) >= MAX_TILES_PER_SIDE) {
    corners = corners.map((coordinate) => coordinate >> 1);
    zoom -= 1;
  }
  const [minX, minY, maxX, maxY] = corners;
  const quadkeys = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) quadkeys.push(tileToQuadkey([x, y, zoom]));
  }
  return quadkeys;
}

/** Returns the items in `bounds`, and some around it: the caller applies its exact test. */
export function listItemsNearBounds(index, bounds) {
  return listValues(index, listCoveringQuadkeys(bounds));
}

/** Returns the items within `radiusKm` of `center`, and some beyond it. */
export function listItemsNear(index, center, radiusKm) {
  return listItemsNearBounds(index, computeCircleBounds(center, radiusKm));
}
