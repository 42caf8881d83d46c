import { computeBounds, computeCircleBounds, computeDistanceM } from '../geo.js';
import { getEdge, getNodeCoordinate } from './arcs.js';
import {
  LEVELS,
  listLevelCellKeys,
  LOCAL_LEVEL,
  NATIONAL_LEVEL,
  REGIONAL_LEVEL,
} from './cellGrid.js';
import { searchPath } from './search.js';
import { listAdjacentNodes, traverseNodes } from './traversal.js';

const DEFAULT_RADII_M = [LEVELS[LOCAL_LEVEL].radiusM, LEVELS[REGIONAL_LEVEL].radiusM];
export const LOCAL_ONLY_RADII_M = [Infinity, Infinity];

/** A level's radius must cover this many ways onto the next level, with a margin for bends. */
const MIN_ACCESS_NODE_COUNT = 8;
const RADIUS_MARGIN = 1.25;
const MAX_PROBED_NODE_COUNT = 3000;

/** Widens the radii for a second search, which bridges gaps in the upper levels. */
const RETRY_RADIUS_FACTOR = 3;

const CORRIDOR_STEP_KM = 50;
const CORRIDOR_RADIUS_KM = 80;

function meetsHigherLevel(cell, node) {
  for (let index = cell.nodeArcOffsets[node]; index < cell.nodeArcOffsets[node + 1]; index += 1) {
    if (cell.edgeLevels[getEdge(cell.nodeArcs[index])] > cell.level) return true;
  }
  return false;
}

/** Finds the first nodes, from `startNodes` outwards, where a road of a higher level passes. */
async function findAccessNodes(graph, startNodes, direction) {
  const accessNodes = [];
  let visitedCount = 0;
  await traverseNodes(graph, startNodes, direction, (cell, node) => {
    visitedCount += 1;
    if (meetsHigherLevel(cell, node)) accessNodes.push({ cell, node });
    return accessNodes.length >= MIN_ACCESS_NODE_COUNT || visitedCount >= MAX_PROBED_NODE_COUNT;
  });
  return accessNodes;
}

/** Returns the radii that let a search leave one end, even from the top of a remote valley. */
async function probeRadii(graph, snaps, direction) {
  const startNodes = snaps.flatMap((snap) => listAdjacentNodes(snap, direction));
  const regionalAccess = await findAccessNodes(graph, startNodes, direction);
  const regionalNodes = await Promise.all(
    regionalAccess.map(({ cell, node }) => graph.locateNode(REGIONAL_LEVEL, cell, node)),
  );
  const nationalAccess = await findAccessNodes(graph, regionalNodes.filter(Boolean), direction);
  return [regionalAccess, nationalAccess].map((accessNodes, level) => {
    const distancesM = accessNodes.map(({ cell, node }) =>
      computeDistanceM(snaps[0].coordinate, getNodeCoordinate(cell, node)),
    );
    return Math.max(DEFAULT_RADII_M[level], RADIUS_MARGIN * Math.max(0, ...distancesM));
  });
}

function listCorridorKeys(origin, destination) {
  const stepCount = Math.ceil(computeDistanceM(origin, destination) / 1000 / CORRIDOR_STEP_KM);
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    lat: origin.lat + ((destination.lat - origin.lat) * step) / stepCount,
    lon: origin.lon + ((destination.lon - origin.lon) * step) / stepCount,
  })).flatMap((center) =>
    listLevelCellKeys(NATIONAL_LEVEL, computeCircleBounds(center, CORRIDOR_RADIUS_KM)),
  );
}

/** Lists the cells that a drive is sure to read, so that they load concurrently. */
function listPrefetchKeys(origin, destination) {
  const distanceM = computeDistanceM(origin, destination);
  const listKeysAroundEnds = (level) =>
    [origin, destination].flatMap((end) =>
      listLevelCellKeys(level, computeCircleBounds(end, DEFAULT_RADII_M[level] / 1000)),
    );
  if (distanceM <= 2 * DEFAULT_RADII_M[LOCAL_LEVEL]) {
    return listLevelCellKeys(LOCAL_LEVEL, computeBounds([origin, destination]));
  }
  const upperKeys =
    distanceM <= 2 * DEFAULT_RADII_M[REGIONAL_LEVEL]
      ? listLevelCellKeys(REGIONAL_LEVEL, computeBounds([origin, destination]))
      : [...listKeysAroundEnds(REGIONAL_LEVEL), ...listCorridorKeys(origin, destination)];
  return [...listKeysAroundEnds(LOCAL_LEVEL), ...upperKeys];
}

/** Like `searchPath`, but a drive follows minor roads only near its two ends. */
export async function searchHierarchy(graph, query) {
  const { origins, destinations, mode } = query;
  if (!mode.hasHierarchy) return searchPath(graph, { ...query, levelRadiiM: LOCAL_ONLY_RADII_M });

  await graph.getCells(listPrefetchKeys(origins[0].coordinate, destinations[0].coordinate));
  const [originRadiiM, destinationRadiiM] = await Promise.all([
    probeRadii(graph, origins, { mode, isInbound: false }),
    probeRadii(graph, destinations, { mode, isInbound: true }),
  ]);
  const radiiM = originRadiiM.map((radiusM, level) => Math.max(radiusM, destinationRadiiM[level]));
  const retryRadiiM = radiiM.map((radiusM) => radiusM * RETRY_RADIUS_FACTOR);
  return (
    (await searchPath(graph, { ...query, levelRadiiM: radiiM })) ??
    searchPath(graph, { ...query, levelRadiiM: retryRadiiM })
  );
}
