import { MICRODEGREES_PER_DEGREE } from './geometry.js';

export const BEARING_UNITS = 256;
export const DEGREES_PER_BEARING_UNIT = 360 / BEARING_UNITS;
export const U_TURN_ANGLE = -180;

export function getEdge(arc) {
  return arc >> 1;
}

export function getOppositeArc(arc) {
  return arc ^ 1;
}

export function isForwardArc(arc) {
  return (arc & 1) === 0;
}

export function listEdgeArcs(edge) {
  return [2 * edge, 2 * edge + 1];
}

export function listOutgoingArcs(cell, node) {
  const arcs = [];
  for (let index = cell.nodeArcOffsets[node]; index < cell.nodeArcOffsets[node + 1]; index += 1) {
    arcs.push(cell.nodeArcs[index]);
  }
  return arcs;
}

/**
 * Returns the turn between two arcs that leave one node, in degrees: 0 is straight on, right is
 * positive and `U_TURN_ANGLE` goes back. `backBearing` is that of the arc opposing the arrival.
 */
export function computeTurnAngle(backBearing, departureBearing) {
  const units = (departureBearing - backBearing) & (BEARING_UNITS - 1);
  return units * DEGREES_PER_BEARING_UNIT - 180;
}

export function getNodeCoordinate(cell, node) {
  return {
    lat: cell.nodeLats[node] / MICRODEGREES_PER_DEGREE,
    lon: cell.nodeLons[node] / MICRODEGREES_PER_DEGREE,
  };
}

/** Returns the geometry of `edge`, both nodes included, in the direction of its forward arc. */
export function readEdgeCoordinates(cell, edge) {
  const { arcHeads, edgeShapeOffsets, shapeDeltas } = cell;
  const firstNode = arcHeads[2 * edge + 1];
  const coordinates = [getNodeCoordinate(cell, firstNode)];
  let lat = cell.nodeLats[firstNode];
  let lon = cell.nodeLons[firstNode];
  for (let index = edgeShapeOffsets[edge]; index < edgeShapeOffsets[edge + 1]; index += 2) {
    lat += shapeDeltas[index];
    lon += shapeDeltas[index + 1];
    coordinates.push({ lat: lat / MICRODEGREES_PER_DEGREE, lon: lon / MICRODEGREES_PER_DEGREE });
  }
  coordinates.push(getNodeCoordinate(cell, arcHeads[2 * edge]));
  return coordinates;
}

export function readArcCoordinates(cell, arc) {
  const coordinates = readEdgeCoordinates(cell, getEdge(arc));
  return isForwardArc(arc) ? coordinates : coordinates.reverse();
}

/** Returns the share of `arc` that precedes the snapped point `snap`. */
export function getArcFraction(arc, snap) {
  return isForwardArc(arc) ? snap.fraction : 1 - snap.fraction;
}

export function getTailNode(cell, arc) {
  return cell.arcHeads[getOppositeArc(arc)];
}
