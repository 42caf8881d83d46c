import { computeDistanceM } from '../geo.js';
import { getEdge, listEdgeArcs } from './arcs.js';
import { RouteError } from './errors.js';
import { searchHierarchy } from './hierarchy.js';
import { createSections, getFirstCoordinate, getLastCoordinate, sumDistanceM } from './sections.js';
import { MAX_SNAP_DISTANCE_M, isSharedIsland, snapPosition } from './snapping.js';
import {
  CAR_MODE,
  computeTravelTimeS,
  FOOT_MODE,
  isTooFarToWalk,
  MAX_WALK_DISTANCE_KM,
  WALKING_SPEED_KMH,
} from './travelModes.js';

/** A smaller gap between a requested position and the network needs no leg of its own. */
const MIN_LEG_GAP_M = 30;

/** A drive that ends farther than this from the destination continues on foot where it can. */
const MIN_WALK_GAP_M = 100;

/** A longer final walk circles an obstacle that the traveller can judge better on site. */
const MAX_WALK_DETOUR_RATIO = 5;
const WALK_DETOUR_ALLOWANCE_M = 1000;

function snapOrigin(graph, position, mode) {
  return snapPosition(graph, position, { mode, isInbound: false });
}

function snapDestination(graph, position, mode) {
  return snapPosition(graph, position, { mode, isInbound: true });
}

/** Returns the sections between two results of `snapPosition`, or null. */
async function findSections(graph, start, end, options) {
  const searchBetween = (origins, destinations) =>
    searchHierarchy(graph, { origins, destinations, ...options });
  const islandPath = isSharedIsland(start, end)
    ? await searchBetween(start.nearest, end.nearest)
    : null;
  const path = islandPath ?? (await searchBetween(start.connected, end.connected));
  return path && createSections(path, options.mode);
}

async function findWalk(graph, origin, end) {
  const start = await snapOrigin(graph, origin, FOOT_MODE);
  return start && findSections(graph, start, end, { mode: FOOT_MODE });
}

function isDrivable({ cell, arc }) {
  return listEdgeArcs(getEdge(arc)).some((edgeArc) => cell.carCosts[edgeArc] > 0);
}

/**
 * Plans the end of a drive to a place away from the road. The nearest road may be across a
 * ridge, so the car parks where the walk from that road last leaves a drivable one.
 *
 * @returns `{ parking, walk }`, a result of `snapPosition` and sections, or null.
 */
async function planFinalWalk(graph, roadEnd, destination) {
  const { coordinate, distanceM: gapM } = roadEnd.connected[0];
  if (gapM < MIN_WALK_GAP_M) return null;
  const pathEnd = await snapDestination(graph, destination, FOOT_MODE);
  if (!pathEnd || pathEnd.connected[0].distanceM > gapM - MIN_LEG_GAP_M) return null;
  const approach = await findWalk(graph, coordinate, pathEnd);
  if (!approach) return null;

  const lastRoad = approach.filter(isDrivable).at(-1);
  const trailhead = lastRoad ? getLastCoordinate([lastRoad]) : getFirstCoordinate(approach);
  const parking = await snapDestination(graph, trailhead, CAR_MODE);
  const walk = parking && (await findWalk(graph, parking.connected[0].coordinate, pathEnd));
  return isReasonableWalk(walk, gapM) ? { parking, walk } : null;
}

function isReasonableWalk(walk, gapM) {
  const maxDistanceM = gapM * MAX_WALK_DETOUR_RATIO + WALK_DETOUR_ALLOWANCE_M;
  return walk !== null && sumDistanceM(walk) <= maxDistanceM;
}

function createOffNetworkError(name, { lat, lon }, mode) {
  const message = `No ${mode.name} way within ${MAX_SNAP_DISTANCE_M} m of ${name} ${lat},${lon}`;
  return new RouteError(`${name}OffNetwork`, message);
}

async function planNetworkLegs(graph, { origin, destination, headingDegrees }, mode) {
  const [start, end] = await Promise.all([
    snapOrigin(graph, origin, mode),
    snapDestination(graph, destination, mode),
  ]);
  if (!start) throw createOffNetworkError('origin', origin, mode);
  if (!end) throw createOffNetworkError('destination', destination, mode);

  const isDrive = mode === CAR_MODE;
  const finalWalk = isDrive ? await planFinalWalk(graph, end, destination) : null;
  const sections = await findSections(graph, start, finalWalk?.parking ?? end, {
    mode,
    headingDegrees: isDrive ? headingDegrees : undefined,
  });
  if (!sections) throw new RouteError('noRoute', `No ${mode.name} route joins the two positions`);
  const mainLeg = { mode, sections };
  return finalWalk ? [mainLeg, { mode: FOOT_MODE, sections: finalWalk.walk }] : [mainLeg];
}

function createStraightLeg(from, to) {
  const distanceM = computeDistanceM(from, to);
  return { from, to, distanceM, durationS: computeTravelTimeS(distanceM, WALKING_SPEED_KMH) };
}

/** Joins `networkLegs` to the requested positions with straight legs where they fall short. */
function addStraightLegs(networkLegs, { origin, destination }) {
  const [firstLegs, lastLegs] = [
    createStraightLeg(origin, getFirstCoordinate(networkLegs[0].sections)),
    createStraightLeg(getLastCoordinate(networkLegs.at(-1).sections), destination),
  ].map((leg) => (leg.distanceM < MIN_LEG_GAP_M ? [] : [leg]));
  // Someone already on the last, pathless stretch must not be sent back to the network.
  const directLeg = createStraightLeg(origin, destination);
  if (directLeg.distanceM < sumDistanceM([...firstLegs, ...lastLegs])) return [directLeg];
  return [...firstLegs, ...networkLegs, ...lastLegs];
}

/**
 * Plans the legs of a route: `{ mode, sections }` on the network, and
 * `{ from, to, distanceM, durationS }` for a straight line between the network and a requested position.
 */
export async function planLegs(graph, request) {
  const { origin, destination, travelMode } = request;
  const mode = travelMode === CAR_MODE.name ? CAR_MODE : FOOT_MODE;
  if (mode === FOOT_MODE && isTooFarToWalk(origin, destination)) {
    const message = `origin and destination are over ${MAX_WALK_DISTANCE_KM} km apart`;
    throw new RouteError('tooFarToWalk', message);
  }
  return addStraightLegs(await planNetworkLegs(graph, request, mode), request);
}
