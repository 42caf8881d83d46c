import { computeCircleBounds } from '../geo.js';
import { listEdgeArcs, readEdgeCoordinates } from './arcs.js';
import { EDGE_FLAGS } from './cellFormat.js';
import { listLevelCellKeys, LOCAL_LEVEL, MAX_LOCAL_EDGE_LENGTH_M } from './cellGrid.js';
import { projectOntoLine, toMicrodegrees } from './geometry.js';
import { listAdjacentNodes, NodeSet, traverseNodes } from './traversal.js';

export const MAX_SNAP_DISTANCE_M = 10_000;
const SEARCH_RADII_M = [30, 120, 500, 1500, 4000, MAX_SNAP_DISTANCE_M];

/** Edges this much farther than the nearest one are equally near, as at a junction. */
const TIE_DISTANCE_M = 0.5;

/** Nobody can stop on these edges, so they match only a position that is already on them. */
const NO_STOPPING_FLAGS = EDGE_FLAGS.motorway | EDGE_FLAGS.tunnel | EDGE_FLAGS.ferry;
const ON_EDGE_DISTANCE_M = 25;

/** A part of the network below both limits is an island, such as a gated car park. */
const MAX_ISLAND_NODE_COUNT = 300;
const MAX_ISLAND_RADIUS_M = 15_000;

function isUsableSnap({ cell, edge, distanceM }) {
  return distanceM <= ON_EDGE_DISTANCE_M || !(cell.edgeFlags[edge] & NO_STOPPING_FLAGS);
}

/**
 * Lists the nearest point of each usable edge within `radiusM`, nearest first. A snap is
 * `{ cell, edge, coordinate, distanceM, segmentIndex, fraction }`.
 */
async function listSnaps(graph, position, mode, radiusM) {
  const cellBounds = computeCircleBounds(position, (radiusM + MAX_LOCAL_EDGE_LENGTH_M) / 1000);
  const cells = await graph.getCells(listLevelCellKeys(LOCAL_LEVEL, cellBounds));
  const box = computeCircleBounds(position, radiusM / 1000).map(toMicrodegrees);
  return cells
    .flatMap((cell) =>
      cell.edgeIndex
        .search(...box, (edge) => listEdgeArcs(edge).some((arc) => mode.getCosts(cell)[arc] > 0))
        .map((edge) => ({
          cell,
          edge,
          ...projectOntoLine(position, readEdgeCoordinates(cell, edge)),
        })),
    )
    .filter((snap) => snap.distanceM <= radiusM && isUsableSnap(snap))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns whether `snap` is on the main network. If not, adds its island to `islandNodes`. */
async function checkConnectivity(graph, snap, direction, islandNodes) {
  const startNodes = listAdjacentNodes(snap, direction);
  if (startNodes.every(({ cell, node }) => islandNodes.has(cell, node))) return false;
  const islandBounds = computeCircleBounds(snap.coordinate, MAX_ISLAND_RADIUS_M / 1000);
  const [west, south, east, north] = islandBounds.map(toMicrodegrees);
  const visitedNodes = [];
  const exceedsIsland = await traverseNodes(graph, startNodes, direction, (cell, node) => {
    visitedNodes.push({ cell, node });
    const lat = cell.nodeLats[node];
    const lon = cell.nodeLons[node];
    const isDistant = lon < west || lon > east || lat < south || lat > north;
    return isDistant || visitedNodes.length > MAX_ISLAND_NODE_COUNT;
  });
  if (exceedsIsland) return true;
  for (const { cell, node } of visitedNodes) islandNodes.add(cell, node);
  return false;
}

function listTiedSnaps(snaps, { distanceM }) {
  return snaps.filter((snap) => Math.abs(snap.distanceM - distanceM) <= TIE_DISTANCE_M);
}

/**
 * Snaps `position` to the network.
 *
 * @param direction `{ mode, isInbound }`; `isInbound` is true for a destination.
 * @returns `{ nearest, connected, islandNodes }`, or null if no edge is in range. `nearest` and
 *   `connected` are lists of equally near snaps; `connected` skips islands where it can.
 */
export async function snapPosition(graph, position, direction) {
  const islandNodes = new NodeSet();
  let nearest = null;
  for (const radiusM of SEARCH_RADII_M) {
    const snaps = await listSnaps(graph, position, direction.mode, radiusM);
    for (const snap of snaps) {
      nearest ??= listTiedSnaps(snaps, snap);
      if (await checkConnectivity(graph, snap, direction, islandNodes)) {
        return { nearest, connected: listTiedSnaps(snaps, snap), islandNodes };
      }
    }
  }
  return nearest && { nearest, connected: nearest, islandNodes };
}

function touchesNodes(snaps, nodes) {
  return snaps.some(({ cell, edge }) =>
    listEdgeArcs(edge).some((arc) => nodes.has(cell, cell.arcHeads[arc])),
  );
}

/** Returns whether one result of `snapPosition` lies on an island that the other one met. */
export function isSharedIsland(start, end) {
  return (
    touchesNodes(end.nearest, start.islandNodes) || touchesNodes(start.nearest, end.islandNodes)
  );
}
