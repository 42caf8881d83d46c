import { getOppositeArc, listEdgeArcs } from './arcs.js';

/** A set of `(cell, node)` pairs. */
export class NodeSet {
  marksByCell = new Map();

  has(cell, node) {
    return this.marksByCell.get(cell)?.[node] === 1;
  }

  add(cell, node) {
    if (!this.marksByCell.has(cell))
      this.marksByCell.set(cell, new Uint8Array(cell.nodeLats.length));
    this.marksByCell.get(cell)[node] = 1;
  }
}

function isPassable(costs, arc, isInbound) {
  return costs[isInbound ? getOppositeArc(arc) : arc] > 0;
}

/** Lists the ends of a snapped edge that `mode` can go to, or come from if `isInbound`. */
export function listAdjacentNodes({ cell, edge }, { mode, isInbound }) {
  return listEdgeArcs(edge)
    .filter((arc) => isPassable(mode.getCosts(cell), arc, isInbound))
    .map((arc) => ({ cell, node: cell.arcHeads[arc] }));
}

/**
 * Visits the nodes that `mode` can reach from `startNodes` (or that reach them, if `isInbound`),
 * breadth first on one level, until `shouldStop(cell, node)` is true or none is left.
 *
 * @returns whether `shouldStop` ended the traversal.
 */
export async function traverseNodes(graph, startNodes, { mode, isInbound }, shouldStop) {
  const queue = [];
  const queuedNodes = new NodeSet();

  function enqueueNode(cell, node) {
    if (queuedNodes.has(cell, node)) return;
    queuedNodes.add(cell, node);
    queue.push({ cell, node });
  }

  function enqueueNeighbours(cell, node) {
    if (cell.nodeFlags[node] & mode.blockedFlag) return;
    const costs = mode.getCosts(cell);
    for (let index = cell.nodeArcOffsets[node]; index < cell.nodeArcOffsets[node + 1]; index += 1) {
      const arc = cell.nodeArcs[index];
      if (isPassable(costs, arc, isInbound)) enqueueNode(cell, cell.arcHeads[arc]);
    }
  }

  for (const { cell, node } of startNodes) enqueueNode(cell, node);
  for (let index = 0; index < queue.length; index += 1) {
    if (graph.countStep()) await graph.yieldControl();
    const { cell, node } = queue[index];
    if (node >= cell.innerNodeCount) {
      const location = await graph.locateNode(cell.level, cell, node);
      if (location) enqueueNode(location.cell, location.node);
    } else if (shouldStop(cell, node)) {
      return true;
    } else {
      enqueueNeighbours(cell, node);
    }
  }
  return false;
}
