import {
  BEARING_UNITS,
  computeTurnAngle,
  getOppositeArc,
  listOutgoingArcs,
  readArcCoordinates,
  U_TURN_ANGLE,
} from './arcs.js';
import { DECISECONDS_PER_SECOND, NODE_FLAGS } from './cellFormat.js';
import { isSameCoordinate } from './geometry.js';

export const U_TURN_COST = 120 * DECISECONDS_PER_SECOND;
/** An integer, unlike Infinity, keeps the search's costs out of floating point. */
export const FORBIDDEN_TURN = -1;
const RIGHT_ANGLE_TURN_COST = 5 * DECISECONDS_PER_SECOND;
const MAX_FREE_TURN_ANGLE = 25;
const MAX_ARCS_BEFORE_U_TURN = 4;

/** Returns the deciseconds that a car takes to turn by `angle` at a node; Infinity if it cannot. */
export function computeTurnCost(angle, nodeFlags) {
  const isJunction = (nodeFlags & NODE_FLAGS.carJunction) !== 0;
  if (angle === U_TURN_ANGLE) return isJunction ? U_TURN_COST : Infinity;
  if (!isJunction || Math.abs(angle) <= MAX_FREE_TURN_ANGLE) return 0;
  return Math.round((Math.abs(angle) / 90) * RIGHT_ANGLE_TURN_COST);
}

/** The cost of each turn at a junction, indexed by the difference of the two bearings. */
const JUNCTION_TURN_COSTS = Int32Array.from({ length: BEARING_UNITS }, (_, bearing) =>
  computeTurnCost(computeTurnAngle(0, bearing), NODE_FLAGS.carJunction),
);

/** Returns the turn from one `{ cell, arc }` to the next; they may be in different cells. */
export function measureTurn(arrival, departure) {
  return computeTurnAngle(
    arrival.cell.arcBearings[getOppositeArc(arrival.arc)],
    departure.cell.arcBearings[departure.arc],
  );
}

/**
 * Returns the `uTurnArcCount` of the labels that extend `label` from a node with `nodeFlags`: for
 * how many more arcs a U-turn is allowed. Its only use is to get around a restriction.
 */
export function countUTurnArcs(label, nodeFlags) {
  if (nodeFlags & NODE_FLAGS.turnRestriction) return MAX_ARCS_BEFORE_U_TURN;
  return label.uTurnArcCount > 0 ? label.uTurnArcCount - 1 : 0;
}

/** Returns whether the path up to `label` ends with the coordinates `approach`. */
function endsWithApproach(label, approach) {
  let index = approach.length - 1;
  for (let current = label; current !== null; current = current.parent) {
    const coordinates = readArcCoordinates(current.cell, current.arc);
    for (let position = coordinates.length - 2; position >= 0; position -= 1) {
      if (!isSameCoordinate(coordinates[position], approach[index])) return false;
      if (index === 0) return true;
      index -= 1;
    }
  }
  return false;
}

/**
 * Lists the arcs from `node` that its restrictions forbid after the path up to `label`.
 *
 * A restriction is `{ approach, exit, isMandatory }`: the points that precede the node, back to
 * the "from" way, and the point that follows it. Points hold in every cell and on every level.
 */
export function listRestrictedArcs(label, cell, node) {
  const restrictions = cell.restrictions[node].filter(({ approach }) =>
    endsWithApproach(label, approach),
  );
  if (restrictions.length === 0) return [];
  return listOutgoingArcs(cell, node).filter((arc) => {
    const nextPoint = readArcCoordinates(cell, arc)[1];
    const match = restrictions.find(({ exit }) => isSameCoordinate(exit, nextPoint));
    return match ? !match.isMandatory : restrictions.some(({ isMandatory }) => isMandatory);
  });
}

/**
 * Returns the cost of a turn after the path up to `label`, or `FORBIDDEN_TURN`.
 *
 * @param bearingDifference the departure's bearing minus that of the arc opposing the arrival.
 */
export function getTurnCost(label, nodeFlags, bearingDifference) {
  const isUTurn = bearingDifference === 0;
  if ((nodeFlags & NODE_FLAGS.carJunction) === 0) return isUTurn ? FORBIDDEN_TURN : 0;
  if (isUTurn && label.uTurnArcCount === 0) return FORBIDDEN_TURN;
  return JUNCTION_TURN_COSTS[bearingDifference & (BEARING_UNITS - 1)];
}
