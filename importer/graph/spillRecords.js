import { getCellKey } from '@embellie/domain/routing/cellGrid';
import { decodeRouteGeometry, encodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { getEndCoordinates } from './cellNodes.js';

const CENTIMETRES_PER_METRE = 100;

/** Groups spans or edges by cell key. One that crosses a border belongs to both cells. */
export function groupByCell(level, edges) {
  const edgesByCell = new Map();
  for (const edge of edges) {
    for (const cellKey of new Set(getEndCoordinates(edge).map((end) => getCellKey(level, end)))) {
      if (edgesByCell.has(cellKey)) edgesByCell.get(cellKey).push(edge);
      else edgesByCell.set(cellKey, [edge]);
    }
  }
  return edgesByCell;
}

/** Spans are nearly all of the spill, so their records are arrays without field names. */
export function packSpan({ coordinates, lengthM, barrierFlags, delayS }) {
  const lengthCm = Math.round(lengthM * CENTIMETRES_PER_METRE);
  return [encodeRouteGeometry(coordinates), lengthCm, barrierFlags, delayS];
}

export function unpackSpan([polyline, lengthCm, barrierFlags, delayS]) {
  const lengthM = lengthCm / CENTIMETRES_PER_METRE;
  return { coordinates: decodeRouteGeometry(polyline), lengthM, barrierFlags, delayS };
}

/** Packs an edge for an upper level, which only cars use. */
export function packEdge({ coordinates, lengthM, name, level, flags, bearings, car }) {
  return { polyline: encodeRouteGeometry(coordinates), lengthM, name, level, flags, bearings, car };
}

export function unpackEdge({ polyline, lengthM, name, level, flags, bearings, car }) {
  return { coordinates: decodeRouteGeometry(polyline), lengthM, name, level, flags, bearings, car };
}
