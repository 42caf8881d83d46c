import FlatQueue from 'flatqueue';
import { computeBearing } from '../geo.js';
import {
  getArcFraction,
  getEdge,
  getOppositeArc,
  isForwardArc,
  listEdgeArcs,
  readEdgeCoordinates,
} from './arcs.js';
import { NODE_FLAGS } from './cellFormat.js';
import { OUTSIDE_AREA, SearchArea } from './searchArea.js';
import {
  countUTurnArcs,
  FORBIDDEN_TURN,
  getTurnCost,
  listRestrictedArcs,
  U_TURN_COST,
} from './turnRules.js';

const UNVISITED = 0;

/**
 * A label ends a path with `arc`. `start` and `end` are the snaps that cut that arc short, and
 * `level` is the one on which the path continues, which `pushLabel` sets.
 */
function createLabel(state, arc, cost, parent, start, end) {
  const { cell } = state;
  return { state, cell, arc, cost, parent, start, end, level: OUTSIDE_AREA, uTurnArcCount: 0 };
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

/** Creates the search's record of `cell`: the best cost per slot and the destinations in it. */
function createCellState(cell, mode, allDestinations) {
  const slotCount = mode.hasTurnRules ? cell.arcHeads.length : cell.nodeLats.length;
  const destinations = allDestinations.filter((snap) => snap.cell === cell);
  const destinationEdges = new Uint8Array(cell.edgeLevels.length);
  for (const { edge } of destinations) destinationEdges[edge] = 1;
  return {
    cell,
    costs: mode.getCosts(cell),
    bestCosts: new Int32Array(slotCount),
    destinations,
    destinationEdges,
  };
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
      state = createCellState(cell, this.mode, this.destinations);
      this.statesByCell.set(cell, state);
    }
    return state;
  }

  /** With turn rules, paths compete per arc, since the arc of arrival decides the turns. */
  getSlot(arc, node) {
    return this.mode.hasTurnRules ? arc : node;
  }

  /** Queues `label`, which ends at `node`, unless the search does not continue from there. */
  pushLabel(label, node) {
    const { cell, cost } = label;
    const { area } = this;
    const destinationDistanceM = area.measureDistanceM(cell, node, area.destination);
    label.level = area.selectLevel(cell, node, destinationDistanceM);
    if (label.level === OUTSIDE_AREA) return;
    this.queue.push(label, cost + destinationDistanceM * area.minCostPerMetre);
  }

  /** Queues the paths that end at a destination on `arc`, entered at `start` or at its tail. */
  pushArrivals(state, arc, entryCost, parent, start) {
    for (const end of state.destinations) {
      if (end.edge !== getEdge(arc)) continue;
      const share = getArcFraction(arc, end) - (start ? getArcFraction(arc, start) : 0);
      if (share < 0) continue;
      const cost = entryCost + Math.round(state.costs[arc] * share);
      this.queue.push(createLabel(state, arc, cost, parent, start, end), cost);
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
      this.pushLabel(createLabel(state, arc, cost, null, start, null), start.cell.arcHeads[arc]);
    }
  }

  isSuperseded({ state, arc, cost, parent }, node) {
    return parent !== null && cost > state.bestCosts[this.getSlot(arc, node)];
  }

  relaxArc(state, label, arc, entryCost, uTurnArcCount) {
    const { cell, costs, bestCosts, destinationEdges } = state;
    if (destinationEdges[getEdge(arc)] === 1) this.pushArrivals(state, arc, entryCost, label, null);
    const cost = entryCost + costs[arc];
    const node = cell.arcHeads[arc];
    const slot = this.getSlot(arc, node);
    const bestCost = bestCosts[slot];
    if (bestCost !== UNVISITED && bestCost <= cost) return;
    if (cell.nodeFlags[node] & this.mode.blockedFlag) return;
    bestCosts[slot] = cost;
    const nextLabel = createLabel(state, arc, cost, label, null, null);
    nextLabel.uTurnArcCount = uTurnArcCount;
    this.pushLabel(nextLabel, node);
  }

  /** Returns the arcs that restrictions forbid at `node`, or null at the many nodes without any. */
  findRestrictedArcs(label, cell, node) {
    const isRestricted =
      this.mode.hasTurnRules && cell.nodeFlags[node] & NODE_FLAGS.turnRestriction;
    return isRestricted ? listRestrictedArcs(label, cell, node) : null;
  }

  /** Extends the path of `label` along each arc of `minLevel` or above that leaves `node`. */
  expandNode(label, state, node, minLevel) {
    const { hasTurnRules, blockedFlag } = this.mode;
    const { cell, costs } = state;
    const { nodeArcOffsets, nodeArcs, arcBearings, edgeLevels } = cell;
    const flags = cell.nodeFlags[node];
    if (flags & blockedFlag) return;
    const backBearing = label.cell.arcBearings[getOppositeArc(label.arc)];
    const restrictedArcs = this.findRestrictedArcs(label, cell, node);
    const uTurnArcCount = countUTurnArcs(label, flags);
    const endIndex = nodeArcOffsets[node + 1];
    for (let index = nodeArcOffsets[node]; index < endIndex; index += 1) {
      const arc = nodeArcs[index];
      if (costs[arc] === 0 || edgeLevels[getEdge(arc)] < minLevel) continue;
      if (restrictedArcs?.includes(arc)) continue;
      const turnCost = hasTurnRules ? getTurnCost(label, flags, arcBearings[arc] - backBearing) : 0;
      if (turnCost === FORBIDDEN_TURN) continue;
      this.relaxArc(state, label, arc, label.cost + turnCost, uTurnArcCount);
    }
  }

  /**
   * Expands a label whose end node belongs to another cell or level. Upper levels omit the nodes
   * between their junctions, so the path stays on a lower level until it meets one.
   */
  async expandAcrossCells(graph, label) {
    const { cell, arc, level } = label;
    for (let cellLevel = level; cellLevel >= Math.min(level, cell.level); cellLevel -= 1) {
      const location = await graph.locateNode(cellLevel, cell, cell.arcHeads[arc]);
      if (location) {
        return this.expandNode(label, this.getCellState(location.cell), location.node, level);
      }
    }
  }

  async findLastLabel(graph) {
    while (this.queue.length > 0) {
      const label = this.queue.pop();
      if (label.end !== null) return label;
      const { cell, level } = label;
      const node = cell.arcHeads[label.arc];
      if (this.isSuperseded(label, node)) continue;
      if (graph.countStep()) await graph.yieldControl();
      if (level === cell.level && node < cell.innerNodeCount) {
        this.expandNode(label, label.state, node, level);
      } else {
        await this.expandAcrossCells(graph, label);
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
