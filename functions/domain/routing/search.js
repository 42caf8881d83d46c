import FlatQueue from 'flatqueue';
import { computeBearing } from '../geo.js';
import {
  computeTurnAngle,
  getArcFraction,
  getEdge,
  getOppositeArc,
  isForwardArc,
  listEdgeArcs,
  readEdgeCoordinates,
  U_TURN_ANGLE,
} from './arcs.js';
import { NODE_FLAGS } from './cellFormat.js';
import { OUTSIDE_AREA, SearchArea } from './searchArea.js';
import { computeTurnCost, followsRestriction, isTurnRestricted, U_TURN_COST } from './turnRules.js';

const UNVISITED = 0;

/** A label ends a path with `arc`. `start` and `end` are the snaps that cut that arc short. */
function createLabel(cell, arc, cost, parent, start, end) {
  return { cell, arc, cost, parent, start, end };
}

function isAgainstHeading(snap, arc, headingDegrees) {
  const coordinates = readEdgeCoordinates(snap.cell, snap.edge);
  const bearing = computeBearing(
    coordinates[snap.segmentIndex],
    coordinates[snap.segmentIndex + 1],
  );
  const isEdgeAlongHeading = Math.abs(((bearing - headingDegrees + 540) % 360) - 180) <= 90;
  return isEdgeAlongHeading !== isForwardArc(arc);
}

/** A* from snapped origins to snapped destinations. */
class PathSearch {
  constructor(mode, area, destinations) {
    this.mode = mode;
    this.area = area;
    this.destinations = destinations;
    this.queue = new FlatQueue();
    this.statesByCell = new Map();
  }

  getCellState(cell) {
    let state = this.statesByCell.get(cell);
    if (state === undefined) {
      const slotCount = this.mode.hasTurnRules ? cell.arcHeads.length : cell.nodeLats.length;
      state = {
        costs: this.mode.getCosts(cell),
        bestCosts: new Int32Array(slotCount),
        destinations: this.destinations.filter((snap) => snap.cell === cell),
      };
      this.statesByCell.set(cell, state);
    }
    return state;
  }

  /** With turn rules, paths compete per arc, since the arc of arrival decides the turns. */
  getSlot(cell, arc) {
    return this.mode.hasTurnRules ? arc : cell.arcHeads[arc];
  }

  pushLabel(label) {
    const { cell, arc, cost } = label;
    this.queue.push(label, cost + this.area.estimateRemainingCost(cell, cell.arcHeads[arc]));
  }

  /** Queues the paths that end at a destination on `arc`, entered at `start` or at its tail. */
  pushArrivals(state, arc, entryCost, parent, start) {
    for (const end of state.destinations) {
      if (end.edge !== getEdge(arc)) continue;
      const share = getArcFraction(arc, end) - (start ? getArcFraction(arc, start) : 0);
      if (share < 0) continue;
      const cost = entryCost + Math.round(state.costs[arc] * share);
      this.queue.push(createLabel(end.cell, arc, cost, parent, start, end), cost);
    }
  }

  addOrigin(start, headingDegrees) {
    const state = this.getCellState(start.cell);
    for (const arc of listEdgeArcs(start.edge)) {
      if (state.costs[arc] === 0) continue;
      const mustTurn = headingDegrees !== undefined && isAgainstHeading(start, arc, headingDegrees);
      const entryCost = mustTurn ? U_TURN_COST : 0;
      const cost = entryCost + Math.round(state.costs[arc] * (1 - getArcFraction(arc, start)));
      this.pushArrivals(state, arc, entryCost, null, start);
      this.pushLabel(createLabel(start.cell, arc, cost, null, start, null));
    }
  }

  isSuperseded({ cell, arc, cost, parent }) {
    return parent !== null && cost > this.getCellState(cell).bestCosts[this.getSlot(cell, arc)];
  }

  getTurnCost(label, cell, node, arc) {
    if (!this.mode.hasTurnRules) return 0;
    const flags = cell.nodeFlags[node];
    if (flags & NODE_FLAGS.turnRestriction && isTurnRestricted(label, cell, node, arc)) {
      return Infinity;
    }
    const backBearing = label.cell.arcBearings[getOppositeArc(label.arc)];
    const angle = computeTurnAngle(backBearing, cell.arcBearings[arc]);
    if (angle === U_TURN_ANGLE && !followsRestriction(label)) return Infinity;
    return computeTurnCost(angle, flags);
  }

  relaxArc(state, label, cell, arc, entryCost) {
    if (state.destinations.length > 0) this.pushArrivals(state, arc, entryCost, label, null);
    if (cell.nodeFlags[cell.arcHeads[arc]] & this.mode.blockedFlag) return;
    const cost = entryCost + state.costs[arc];
    const slot = this.getSlot(cell, arc);
    const bestCost = state.bestCosts[slot];
    if (bestCost !== UNVISITED && bestCost <= cost) return;
    state.bestCosts[slot] = cost;
    this.pushLabel(createLabel(cell, arc, cost, label, null, null));
  }

  /** Extends the path of `label` along each arc of `minLevel` or above that leaves `node`. */
  expandNode(label, cell, node, minLevel) {
    if (cell.nodeFlags[node] & this.mode.blockedFlag) return;
    const state = this.getCellState(cell);
    const { nodeArcOffsets, nodeArcs, edgeLevels } = cell;
    for (let index = nodeArcOffsets[node]; index < nodeArcOffsets[node + 1]; index += 1) {
      const arc = nodeArcs[index];
      if (state.costs[arc] === 0 || edgeLevels[getEdge(arc)] < minLevel) continue;
      const turnCost = this.getTurnCost(label, cell, node, arc);
      if (turnCost !== Infinity) this.relaxArc(state, label, cell, arc, label.cost + turnCost);
    }
  }

  /**
   * Expands a label whose end node belongs to another cell or level. Upper levels omit the nodes
   * between their junctions, so the path stays on a lower level until it meets one.
   */
  async expandAcrossCells(graph, label, level) {
    const { cell, arc } = label;
    for (let cellLevel = level; cellLevel >= Math.min(level, cell.level); cellLevel -= 1) {
      const location = await graph.locateNode(cellLevel, cell, cell.arcHeads[arc]);
      if (location) return this.expandNode(label, location.cell, location.node, level);
    }
  }

  async findLastLabel(graph) {
    while (this.queue.length > 0) {
      const label = this.queue.pop();
      if (label.end !== null) return label;
      if (this.isSuperseded(label)) continue;
      if (graph.countStep()) await graph.yieldControl();
      const { cell } = label;
      const node = cell.arcHeads[label.arc];
      const level = this.area.selectLevel(cell, node);
      if (level === cell.level && node < cell.innerNodeCount) {
        this.expandNode(label, cell, node, level);
      } else if (level !== OUTSIDE_AREA) {
        await this.expandAcrossCells(graph, label, level);
      }
    }
    return null;
  }
}

/**
 * Finds the cheapest path from any of the snaps `origins` to any of the snaps `destinations`.
 *
 * @returns the path's labels in travel order, or null if there is none.
 */
export async function searchPath(
  graph,
  { origins, destinations, mode, levelRadiiM, headingDegrees },
) {
  const area = new SearchArea({
    origin: origins[0].coordinate,
    destination: destinations[0].coordinate,
    mode,
    levelRadiiM,
  });
  const search = new PathSearch(mode, area, destinations);
  for (const origin of origins) search.addOrigin(origin, headingDegrees);
  const path = [];
  for (let label = await search.findLastLabel(graph); label !== null; label = label.parent) {
    path.push(label);
  }
  return path.length > 0 ? path.reverse() : null;
}
