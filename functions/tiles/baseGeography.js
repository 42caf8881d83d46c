import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  formatTileKey,
  getAncestorTile,
  parseTileKey,
  TILE_POINT_SIZE,
} from '@embellie/domain/tiles';
import GeoJsonVt from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import { feature, mesh } from 'topojson-client';
import { CELL_EXTENT, createCell, STROKE_MARGIN_POINTS } from './cell.js';

// Natural Earth has no detail beyond this zoom, so deeper tiles magnify these cells.
const MAX_CELL_ZOOM = 7;
const UNITS_PER_POINT = CELL_EXTENT / TILE_POINT_SIZE;

const cells = new LRUCache({ max: 256, memoMethod: (key) => sliceCell(parseTileKey(key)) });
let slicer;

/** Removes the jumps at the antimeridian, and closes a ring around the South Pole at the pole. */
function unwrapRing(ring) {
  let previousLon = ring[0][0];
  const unwrapped = ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
  const [firstLon] = ring[0];
  if (Math.abs(previousLon - firstLon) < 180) return unwrapped;
  return [...unwrapped, [previousLon, -90], [firstLon, -90], ring[0]];
}

function createFeature(kind, geometry) {
  return { type: 'Feature', properties: { kind }, geometry };
}

function listFeatures(topology) {
  const { land, countries } = topology.objects;
  const polygons = feature(topology, land).features.flatMap(({ geometry }) => geometry.coordinates);
  const borders = mesh(topology, countries, (first, second) => first !== second);
  return [
    ...polygons.map((rings) =>
      createFeature('baseLand', { type: 'Polygon', coordinates: rings.map(unwrapRing) }),
    ),
    createFeature('baseBorder', borders),
  ];
}

function createSlicer() {
  const path = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const features = listFeatures(JSON.parse(readFileSync(path, 'utf8')));
  return new GeoJsonVt(
    { type: 'FeatureCollection', features },
    {
      maxZoom: MAX_CELL_ZOOM,
      indexMaxZoom: 0,
      extent: CELL_EXTENT,
      buffer: STROKE_MARGIN_POINTS * UNITS_PER_POINT,
      tolerance: 0.4 * UNITS_PER_POINT,
    },
  );
}

function sliceCell(cellTile) {
  slicer ??= createSlicer();
  const features = slicer.getTileRaw(cellTile.z, cellTile.x, cellTile.y)?.features ?? [];
  return createCell(
    cellTile,
    features.map(({ tags, geometry }) => ({ kind: tags.kind, minZoom: 0, rings: geometry })),
  );
}

/** Returns the cell of Natural Earth land and borders that contains `tile`. */
export function getBaseCell(tile) {
  return cells.memo(formatTileKey(getAncestorTile(tile, Math.min(tile.z, MAX_CELL_ZOOM))));
}
