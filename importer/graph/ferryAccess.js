import { EDGE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { NATIONAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { getFarNode } from './cellNodes.js';

function isCarFerry({ edge }) {
  return (edge.flags & EDGE_FLAGS.ferry) !== 0 && edge.level === NATIONAL_LEVEL;
}

function isFerryTerminal({ isInner, arcs }) {
  return isInner && arcs.some(isCarFerry) && !arcs.every(isCarFerry);
}

function isOnNationalRoad({ arcs }) {
  return arcs.some((arc) => arc.edge.level === NATIONAL_LEVEL && !isCarFerry(arc));
}

/** Returns the fewest edges from `terminal` to a national road, or from one if `isInbound`. */
function findAccessEdges(nodes, terminal, isInbound) {
  const pathsByNode = new Map([[terminal, []]]);
  for (const [node, path] of pathsByNode) {
    if (isOnNationalRoad(node)) return path;
    for (const arc of node.arcs) {
      const farNode = getFarNode(nodes, arc);
      const isOpen = arc.edge.car.costs[isInbound ? 1 - arc.side : arc.side] > 0;
      if (isOpen && farNode.isInner && !isCarFerry(arc) && !pathsByNode.has(farNode)) {
        pathsByNode.set(farNode, [...path, arc.edge]);
      }
    }
  }
  return [];
}

/**
 * Raises the harbour roads between each car ferry and the nearest national road of a local cell
 * to the national level, so that a long drive can use the crossing.
 */
export function promoteFerryAccess(nodes) {
  const accessEdges = [...nodes.values()]
    .filter(isFerryTerminal)
    .flatMap((terminal) => [
      ...findAccessEdges(nodes, terminal, false),
      ...findAccessEdges(nodes, terminal, true),
    ]);
  for (const edge of accessEdges) edge.level = NATIONAL_LEVEL;
}
