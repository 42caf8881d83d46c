import { computeBounds, computeDistanceM } from '@embellie/domain/geo';
import { MAX_DEAD_END_SPAN_M } from '@embellie/domain/routing/cellGrid';
import { getFarNode, listUsableArcs } from './cellNodes.js';

/** The low link of a node in another cell, which may lead anywhere. */
const OUTSIDE_CELL = -1;

/**
 * Yields each group of inner nodes that a single edge joins to the border of the cell. This is
 * Tarjan's search for bridges, with its own stack because a city's cell is too deep for recursion.
 */
function* listDeadEnds(nodes, modeName) {
  const visitedNodes = [];
  const indexesByNode = new Map();
  const stack = [];

  function enterNode(node, entryEdge) {
    const index = visitedNodes.length;
    visitedNodes.push(node);
    indexesByNode.set(node, index);
    const arcs = listUsableArcs(node.arcs, modeName).filter(({ edge }) => edge !== entryEdge);
    stack.push({ index, arcs, lowLink: node.isInner ? index : OUTSIDE_CELL });
  }

  for (const root of nodes.values()) {
    if (!root.isInner && !indexesByNode.has(root)) enterNode(root, null);
    while (stack.length > 0) {
      const frame = stack.at(-1);
      const arc = frame.arcs.pop();
      if (arc) {
        const farNode = getFarNode(nodes, arc);
        const farIndex = indexesByNode.get(farNode);
        if (farIndex === undefined) enterNode(farNode, arc.edge);
        else frame.lowLink = Math.min(frame.lowLink, farIndex);
        continue;
      }
      stack.pop();
      const parent = stack.at(-1);
      if (parent) parent.lowLink = Math.min(parent.lowLink, frame.lowLink);
      if (frame.lowLink === frame.index) yield visitedNodes.slice(frame.index);
    }
  }
}

function measureSpanM(nodes) {
  const [west, south, east, north] = computeBounds(nodes.map(({ coordinate }) => coordinate));
  return computeDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Flags the nodes of a local cell that only a route starting or ending near them can use. */
export function markDeadEnds(nodes, { name, deadEndFlag }) {
  for (const deadEnd of listDeadEnds(nodes, name)) {
    if (measureSpanM(deadEnd) > MAX_DEAD_END_SPAN_M) continue;
    for (const node of deadEnd) node.flags |= deadEndFlag;
  }
}
