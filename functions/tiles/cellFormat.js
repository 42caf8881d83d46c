import { parseTileKey } from '@embellie/domain/tiles';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { CELL_EXTENT, createCell } from './cell.js';

/** The dataset layer that holds the map cells, keyed by `z/x/y`. */
export const MAP_LAYER = 'map';

/** Cells exist at these zooms only. Each level serves the tiles from `minZoom` to `maxZoom`. */
export const CELL_LEVELS = [
  { zoom: 6, minZoom: 7, maxZoom: 8 },
  { zoom: 8, minZoom: 9, maxZoom: 10 },
  { zoom: 10, minZoom: 11, maxZoom: 12 },
  { zoom: 12, minZoom: 13, maxZoom: 16 },
];
export const REGIONAL_LEVEL = CELL_LEVELS[1];
export const DETAIL_LEVEL = CELL_LEVELS.at(-1);

export function findCellLevel(tileZoom) {
  return CELL_LEVELS.find(({ minZoom, maxZoom }) => tileZoom >= minZoom && tileZoom <= maxZoom);
}

function mapLayer(layer, convertFeature) {
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    convertFeature(layer.feature(index)),
  );
}

function flattenPoints(points) {
  const values = new Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    values[2 * index] = x;
    values[2 * index + 1] = y;
  });
  return values;
}

function decodeFeature(feature) {
  const { kind, minZoom } = feature.properties;
  return { kind, minZoom, rings: feature.loadGeometry().map(flattenPoints) };
}

function decodeLabel(feature, cellTile) {
  const { angleDegrees, maxLength, ...properties } = feature.properties;
  const [[{ x, y }]] = feature.loadGeometry();
  const worldExtent = 2 ** cellTile.z * CELL_EXTENT;
  const label = {
    ...properties,
    x: (cellTile.x * CELL_EXTENT + x) / worldExtent,
    y: (cellTile.y * CELL_EXTENT + y) / worldExtent,
  };
  if (angleDegrees === undefined) return label;
  return { ...label, angle: (angleDegrees * Math.PI) / 180, maxLength: maxLength / worldExtent };
}

/** Decodes a cell: a Mapbox Vector Tile with the layers `features` and `labels`. */
export function decodeMapCell(bytes, key) {
  const cellTile = parseTileKey(key);
  const { features, labels } = new VectorTile(new PbfReader(bytes)).layers;
  return createCell(
    cellTile,
    mapLayer(features, decodeFeature),
    mapLayer(labels, (feature) => decodeLabel(feature, cellTile)),
  );
}
