// The raster of the detailed region around Annecy. Its cells are the samples of the .hgt files.
import { METRES_PER_DEGREE } from '@embellie/domain/geo';
import { listCrossings } from '../../../importer/osm/polygons.js';
import { METRES_PER_LON_DEGREE } from './noise.js';

export const REGION_BOUNDS = [5.75, 45.58, 6.6, 46.28];
export const CELLS_PER_DEGREE = 1200;

const [WEST, SOUTH, EAST, NORTH] = REGION_BOUNDS;
export const COLUMN_COUNT = Math.round((EAST - WEST) * CELLS_PER_DEGREE) + 1;
export const ROW_COUNT = Math.round((NORTH - SOUTH) * CELLS_PER_DEGREE) + 1;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;
export const CELL_WIDTH_M = METRES_PER_LON_DEGREE / CELLS_PER_DEGREE;
export const CELL_HEIGHT_M = METRES_PER_DEGREE / CELLS_PER_DEGREE;

const EDGE_FADE_DEGREES = 0.07;

const getColumn = (lon) => Math.round((lon - WEST) * CELLS_PER_DEGREE);
const getRow = (lat) => Math.round((NORTH - lat) * CELLS_PER_DEGREE);

export function isInGrid(column, row) {
  return column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
}

export function getCellIndex({ lat, lon }) {
  return getRow(lat) * COLUMN_COUNT + getColumn(lon);
}

export function getGridCoordinate(column, row) {
  return { lat: NORTH - row / CELLS_PER_DEGREE, lon: WEST + column / CELLS_PER_DEGREE };
}

export function getCellCoordinate(cellIndex) {
  return getGridCoordinate(cellIndex % COLUMN_COUNT, Math.floor(cellIndex / COLUMN_COUNT));
}

/** Returns the grid of `computeValue(cellIndex, coordinate)`. */
export function computeGrid(computeValue) {
  const values = new Float32Array(CELL_COUNT);
  for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex += 1) {
    values[cellIndex] = computeValue(cellIndex, getCellCoordinate(cellIndex));
  }
  return values;
}

/** Returns 1 inside the region, falling smoothly to 0 at its edge. */
export function computeEdgeFade({ lat, lon }) {
  const margin = Math.min(lon - WEST, EAST - lon, lat - SOUTH, NORTH - lat);
  const fraction = Math.min(1, margin / EDGE_FADE_DEGREES);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Calls `visit(cellIndex, distanceM)` for each cell within `radiusM` of the cell of `center`. */
export function visitDisc(center, radiusM, visit) {
  const columnRadius = Math.floor(radiusM / CELL_WIDTH_M);
  const rowRadius = Math.floor(radiusM / CELL_HEIGHT_M);
  for (let rowOffset = -rowRadius; rowOffset <= rowRadius; rowOffset += 1) {
    for (let columnOffset = -columnRadius; columnOffset <= columnRadius; columnOffset += 1) {
      const column = getColumn(center.lon) + columnOffset;
      const row = getRow(center.lat) + rowOffset;
      const distanceM = Math.hypot(columnOffset * CELL_WIDTH_M, rowOffset * CELL_HEIGHT_M);
      if (distanceM <= radiusM && isInGrid(column, row))
        visit(row * COLUMN_COUNT + column, distanceM);
    }
  }
}

/** Calls `visit(cellIndex)` for each cell inside the closed `ring`. */
export function visitRing(ring, visit) {
  for (let row = 0; row < ROW_COUNT; row += 1) {
    const { lat } = getGridCoordinate(0, row);
    const columns = listCrossings(ring, lat)
      .map(getColumn)
      .sort((first, second) => first - second);
    for (let index = 0; index < columns.length; index += 2) {
      for (let column = columns[index]; column <= columns[index + 1]; column += 1) {
        if (isInGrid(column, row)) visit(row * COLUMN_COUNT + column);
      }
    }
  }
}
