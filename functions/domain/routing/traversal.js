import { getOppositeArc, listEdgeArcs } from './arcs.js';

/** A set of `(cell, node)` pairs. */
export class NodeSet {
  marksByCell = new Map();

  has(cell, node) {
    return this.marksByCell.get(cell)?.[node] === 1;
  }

  /** Returns the marks of `cell`: 1 at the index of each node in the set. */
  getMarks(cell) {
    let marks = this.marksByCell.get(cell);
    if (marks === undefined) {
      marks = new Uint8Array(cell.nodeLats.length);
      this.marksByCell.set(cell, marks);
    }
    return marks;
  }

  add(cell, node) {
    this.getMarks(cell)[node] = 1;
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

/** The nodes of a breadth-first traversal, each once, in the order of their discovery. */
class NodeQueue {
  constructor({ mode, isInbound }) {
    this.mode = mode;
    this.isInbound = isInbound;
    this.entries = [];
    this.queuedNodes = new NodeSet();
  }

  addNode(cell, node, marks = this.queuedNodes.getMarks(cell)) {
    if (marks[node] === 1) return;
    marks[node] = 1;
    this.entries.push({ cell, node, marks });
  }

  addNeighbours({ cell, node, marks }) {
    const { nodeFlags, nodeArcOffsets, nodeArcs, arcHeads } = cell;
    if (nodeFlags[node] & this.mode.blockedFlag) return;
    const costs = this.mode.getCosts(cell);
    const endIndex = nodeArcOffsets[node + 1];
    for (let index = nodeArcOffsets[node]; index < endIndex; index += 1) {
      const arc = nodeArcs[index];
      if (isPassable(costs, arc, this.isInbound)) this.addNode(cell, arcHeads[arc], marks);
    }
  }
}

/**
 * Visits the nodes that `mode` can reach from `startNodes` (or that reach them, if `isInbound`),
 * breadth first on one level, until `shouldStop(cell, node)` is true or none is left.
 *
 * @returns whether `shouldStop` ended the traversal.
 */
export async function traverseNodes(graph, startNodes, direction, shouldStop) {
  const queue = new NodeQueue(direction);
  for (const { cell, node } of startNodes) queue.addNode(cell, node);
  for (let index = 0; index < queue.entries.length; index += 1) {
    if (graph.countStep()) await graph.yieldControl();
    const entry = queue.entries[index];
    const { cell, node } = entry;
    if (node >= cell.innerNodeCount) {
      const location = await graph.locateNode(cell.level, cell, node);
      if (location) queue.addNode(location.cell, location.node);
    } else if (shouldStop(cell, node)) {
      return true;
    } else {
      queue.addNeighbours(entry);
    }
  }
  return false;
}
