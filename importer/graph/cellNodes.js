import { EDGE_FLAGS, NODE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { getCellKey } from '@embellie/domain/routing/cellGrid';
import { toMicrodegrees } from '@embellie/domain/routing/geometry';

/** 2^26 microdegrees span 67 degrees, far more than a cell, and two such values fit a double. */
const KEY_RANGE = 2 ** 26;

export function getNodeKey({ lat, lon }) {
  const mask = KEY_RANGE - 1;
  return (toMicrodegrees(lat) & mask) * KEY_RANGE + (toMicrodegrees(lon) & mask);
}

/** Returns the coordinates of the first and the last point of `edge`. */
export function getEndCoordinates({ coordinates }) {
  return [coordinates[0], coordinates.at(-1)];
}

/**
 * Collects the nodes of the `edges` of a cell, by node key. A node is
 * `{ coordinate, isInner, flags, restrictions, arcs }`, and an arc `{ edge, side }` leaves it:
 * forwards if `side` is 0, backwards if it is 1.
 */
export function collectNodes(level, cellKey, edges) {
  const nodes = new Map();
  for (const edge of edges) {
    getEndCoordinates(edge).forEach((coordinate, side) => {
      const key = getNodeKey(coordinate);
      if (!nodes.has(key)) {
        const isInner = getCellKey(level, coordinate) === cellKey;
        nodes.set(key, { coordinate, isInner, flags: 0, restrictions: [], arcs: [] });
      }
      nodes.get(key).arcs.push({ edge, side });
    });
  }
  return nodes;
}

export function getFarNode(nodes, { edge, side }) {
  return nodes.get(getNodeKey(getEndCoordinates(edge)[1 - side]));
}

function isRoundaboutExit(carArcs) {
  const isOnRoundabout = ({ edge }) => edge.flags & EDGE_FLAGS.roundabout;
  return (
    carArcs.some(isOnRoundabout) &&
    carArcs.some((arc) => !isOnRoundabout(arc) && arc.edge.car.costs[arc.side] > 0)
  );
}

export function listUsableArcs(arcs, mode) {
  return arcs.filter(({ edge }) => edge[mode].costs.some((cost) => cost > 0));
}

/** Computes the flags of an inner node of the local level, where all its arcs are known. */
export function computeNodeFlags({ arcs, restrictions }) {
  const carArcs = listUsableArcs(arcs, 'car');
  return (
    arcs.reduce((flags, { edge, side }) => flags | edge.barrierFlags[side], 0) |
    (carArcs.length < 2 ? NODE_FLAGS.carBlocked : 0) |
    (listUsableArcs(arcs, 'foot').length < 2 ? NODE_FLAGS.footBlocked : 0) |
    (carArcs.length > 2 ? NODE_FLAGS.carJunction : 0) |
    (isRoundaboutExit(carArcs) ? NODE_FLAGS.roundaboutExit : 0) |
    (restrictions.length > 0 ? NODE_FLAGS.turnRestriction : 0)
  );
}
