import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { formatTileKey, getAncestorTile } from '@embellie/domain/tiles';
import GeoJsonVt from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import { feature, mesh } from 'topojson-client';
import { CELL_EXTENT, createCell, STROKE_MARGIN_POINTS } from './cell.js';

// Natural Earth has no detail beyond this zoom, so deeper tiles magnify these cells.
const MAX_CELL_ZOOM = 7;
const UNITS_PER_POINT = CELL_EXTENT / 256;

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

/** Loads the world's land and borders, and returns a function that gives the cell for a tile. */
export async function loadBaseGeography() {
  const path = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const features = listFeatures(JSON.parse(await readFile(path, 'utf8')));
  const slicer = new GeoJsonVt(
    { type: 'FeatureCollection', features },
    {
      maxZoom: MAX_CELL_ZOOM,
      indexMaxZoom: 0,
      extent: CELL_EXTENT,
      buffer: STROKE_MARGIN_POINTS * UNITS_PER_POINT,
      tolerance: 0.4 * UNITS_PER_POINT,
    },
  );
  const cells = new LRUCache({
    max: 256,
    memoMethod(key, staleCell, { context: cellTile }) {
      const sliced = slicer.getTileRaw(cellTile.z, cellTile.x, cellTile.y)?.features ?? [];
      return createCell(
        cellTile,
        sliced.map(({ tags, geometry }) => ({ kind: tags.kind, minZoom: 0, rings: geometry })),
      );
    },
  });

  return function getBaseCell(tile) {
    const cellTile = getAncestorTile(tile, Math.min(tile.z, MAX_CELL_ZOOM));
    return cells.memo(formatTileKey(cellTile), { context: cellTile });
  };
}
