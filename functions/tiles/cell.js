import { TILE_POINT_SIZE } from '@embellie/domain/tiles';
import Flatbush from 'flatbush';

/** The side of a cell in its own integer units. */
export const CELL_EXTENT = 16_384;

/** Covers half of the widest stroke, so that a road just outside a tile still paints its edge. */
export const STROKE_MARGIN_POINTS = 8;

function computeRingsBox(rings) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index += 2) {
      box[0] = Math.min(box[0], ring[index]);
      box[1] = Math.min(box[1], ring[index + 1]);
      box[2] = Math.max(box[2], ring[index]);
      box[3] = Math.max(box[3], ring[index + 1]);
    }
  }
  return box;
}

/**
 * Indexes the geometry of the cell at `{ z, x, y }`.
 *
 * @param features `{ kind, minZoom, rings }`, each ring a flat `[x, y, x, y, ...]` in cell units.
 * @param labels label candidates, as `placeLabels` takes them.
 */
export function createCell({ z, x, y }, features, labels = []) {
  if (features.length === 0) return { z, x, y, features, labels };
  const index = new Flatbush(features.length, 16, Int32Array);
  for (const { rings } of features) index.add(...computeRingsBox(rings));
  index.finish();
  return { z, x, y, features, labels, index };
}

/** Returns the transform from cell units to tile points: `point = unit * scale - offset`. */
function computeTransform(cell, tile) {
  const tilesPerSide = 2 ** (tile.z - cell.z);
  return {
    scale: (tilesPerSide * TILE_POINT_SIZE) / CELL_EXTENT,
    offsetX: (tile.x - cell.x * tilesPerSide) * TILE_POINT_SIZE,
    offsetY: (tile.y - cell.y * tilesPerSide) * TILE_POINT_SIZE,
  };
}

/** Lists the features of `cell` that `tile` shows. */
export function listTileFeatures(cell, tile) {
  if (!cell.index) return [];
  const { scale, offsetX, offsetY } = computeTransform(cell, tile);
  return cell.index
    .search(
      (offsetX - STROKE_MARGIN_POINTS) / scale,
      (offsetY - STROKE_MARGIN_POINTS) / scale,
      (offsetX + TILE_POINT_SIZE + STROKE_MARGIN_POINTS) / scale,
      (offsetY + TILE_POINT_SIZE + STROKE_MARGIN_POINTS) / scale,
    )
    .map((featureIndex) => cell.features[featureIndex])
    .filter(({ minZoom }) => minZoom <= tile.z);
}

/** Returns a map from kind to `{ transform, features }` for the features that `tile` shows. */
export function groupVisibleFeatures(cell, tile) {
  const transform = computeTransform(cell, tile);
  const groups = new Map();
  for (const feature of listTileFeatures(cell, tile)) {
    if (!groups.has(feature.kind)) groups.set(feature.kind, { transform, features: [] });
    groups.get(feature.kind).features.push(feature);
  }
  return groups;
}
