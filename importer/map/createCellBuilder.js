import { formatTileKey, listRangeTiles, parseTileKey } from '@embellie/domain/tiles';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { group } from 'd3-array';
import simplify from 'simplify-js';
import { CELL_EXTENT, STROKE_MARGIN_POINTS } from '../../functions/tiles/cell.js';
import { CELL_LEVELS, DETAIL_LEVEL } from '../../functions/tiles/cellFormat.js';
import { LABEL_MARGIN_POINTS } from '../../functions/tiles/placeLabels.js';
import {
  clipLines,
  clipRings,
  computeBox,
  computeBoxRange,
  getPointSize,
  getTileBox,
  joinLines,
  sliceIntoTiles,
  toPairs,
  toPoints,
} from './geometry.js';

const SIMPLIFY_TOLERANCE_POINTS = 0.5;

// `type` is the geometry type of the Mapbox Vector Tile format.
const LABEL_TYPE = 1;
export const LINE = { type: 2, minPointCount: 2, clip: clipLines };
export const AREA = { type: 3, minPointCount: 4, clip: clipRings };

function listLevels(minZoom) {
  return CELL_LEVELS.filter(({ maxZoom }) => minZoom <= maxZoom);
}

function getStrokeMargin(level) {
  return STROKE_MARGIN_POINTS * getPointSize(level.minZoom);
}

function getSimplifyTolerance(level) {
  return SIMPLIFY_TOLERANCE_POINTS * getPointSize(level.maxZoom);
}

function simplifyParts({ shape, parts }, level) {
  const tolerance = getSimplifyTolerance(level);
  return parts
    .map((part) => simplify(part, tolerance))
    .filter((part) => part.length >= shape.minPointCount);
}

function toCellUnits({ x, y }, cellTile) {
  const worldExtent = 2 ** cellTile.z * CELL_EXTENT;
  return [
    Math.round(x * worldExtent) - cellTile.x * CELL_EXTENT,
    Math.round(y * worldExtent) - cellTile.y * CELL_EXTENT,
  ];
}

/**
 * OpenStreetMap cuts a road into many ways, often shorter than a point on an overview. Joined,
 * they simplify further and draw faster. A record is `[type, tags, geometry]` in cell units.
 */
function joinLineRecords(records, level) {
  const tolerance = getSimplifyTolerance(level) * 2 ** level.zoom * CELL_EXTENT;
  const isLine = ([type]) => type === LINE.type;
  const recordsByClass = group(records.filter(isLine), ([, { kind, minZoom }]) => kind + minZoom);
  const lineRecords = [...recordsByClass.values()].flatMap((classRecords) => {
    const [[, tags]] = classRecords;
    const lines = classRecords.flatMap(([, , geometry]) => geometry.map(toPoints));
    return joinLines(lines).map((line) => [LINE.type, tags, [toPairs(simplify(line, tolerance))]]);
  });
  return [...records.filter((record) => !isLine(record)), ...lineRecords];
}

function encodeCell(records) {
  const features = records.map(([type, tags, geometry]) => ({ type, tags, geometry }));
  const layers = {
    features: { features: features.filter(({ type }) => type !== LABEL_TYPE) },
    labels: { features: features.filter(({ type }) => type === LABEL_TYPE) },
  };
  return fromGeojsonVt(layers, { version: 2, extent: CELL_EXTENT });
}

/**
 * Cuts features and labels into the cells of every level that shows them, and keeps the pieces in
 * `spill` until `writeCells`. A feature is `{ shape, kind, minZoom, parts }`, where `parts` are
 * the lines of a LINE or the rings of an AREA: outer rings clockwise and holes anticlockwise.
 */
export function createCellBuilder(spill) {
  function appendFeature({ shape, kind, minZoom }, cellTile, parts) {
    const geometry = parts.map((part) => part.map((point) => toCellUnits(point, cellTile)));
    spill.append(formatTileKey(cellTile), [shape.type, { kind, minZoom }, geometry]);
  }

  function addFeature(feature) {
    for (const level of listLevels(feature.minZoom)) {
      const simplifiedParts = simplifyParts(feature, level);
      if (simplifiedParts.length === 0) continue;
      const margin = getStrokeMargin(level);
      const range = computeBoxRange(computeBox(simplifiedParts.flat()), level.zoom, margin);
      const slices = sliceIntoTiles(simplifiedParts, range, margin, feature.shape.clip);
      for (const { tile, parts } of slices) appendFeature(feature, tile, parts);
    }
  }

  /** Adds a feature that was computed for one cell, and so already covers that cell's margin. */
  function addCellFeature(feature, level, cellTile) {
    const box = getTileBox(cellTile, getStrokeMargin(level));
    const parts = feature.shape.clip(simplifyParts(feature, level), box);
    if (parts.length > 0) appendFeature(feature, cellTile, parts);
  }

  /** Copies a label to every cell whose tiles need it to decide which labels they show. */
  function addLabel({ x, y, maxLength, ...tags }) {
    for (const level of listLevels(tags.minZoom)) {
      const margin = LABEL_MARGIN_POINTS * getPointSize(Math.max(level.minZoom, tags.minZoom));
      const lengthTags = maxLength && {
        maxLength: Math.round(maxLength * 2 ** level.zoom * CELL_EXTENT),
      };
      for (const tile of listRangeTiles(computeBoxRange([x, y, x, y], level.zoom, margin))) {
        const geometry = [toCellUnits({ x, y }, tile)];
        spill.append(formatTileKey(tile), [LABEL_TYPE, { ...tags, ...lengthTags }, geometry]);
      }
    }
  }

  async function writeCells(writeCell) {
    const keys = spill.listKeys();
    let byteCount = 0;
    for (const key of keys) {
      const level = CELL_LEVELS.find(({ zoom }) => zoom === parseTileKey(key).z);
      const records = spill.read(key);
      const bytes = encodeCell(level === DETAIL_LEVEL ? records : joinLineRecords(records, level));
      byteCount += bytes.length;
      await writeCell(key, bytes);
    }
    return { cellCount: keys.length, byteCount };
  }

  return { addFeature, addCellFeature, addLabel, writeCells };
}
