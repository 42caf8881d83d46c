// A fix is `{ lat, lon, accuracyM, heading, speedMps }`; its last three fields may be null.
import { computeRelativeBearing } from './compass.js';
import { computeLineBearing, listApproaches, sampleLine } from './line.js';

const OFF_ROUTE_DISTANCE_M = 50;
export const ARRIVAL_DISTANCE_M = 25;
const MAX_ACCURACY_M = 100;
const MAX_SNAP_DISTANCE_M = 20;

// The cost of moving along the line, in metres of offset per metre. The maximum exceeds
// OFF_ROUTE_DISTANCE_M, so that the start of a loop is preferred to its end.
const FORWARD_COST = 0.1;
const BACKWARD_COST = 0.5;
const MAX_MOVEMENT_COST = 60;
// Above rounding errors, so that the outward half of an out-and-back track wins a tie.
const MIN_COST_DIFFERENCE = 0.2;

const REVERSAL_DISTANCE_M = 100;
const MIN_OPPOSITE_ANGLE = 135;
const MAX_OPPOSITE_GAP_M = 20;

/** The match before the first fix. */
export const START_MATCH = { alongM: 0, furthestM: 0, offsetM: 0, isOnLine: true };

/** An imprecise fix, such as an approximate location, neither advances nor leaves a route. */
export function isPreciseFix({ accuracyM }) {
  return (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

export function computeToleranceM({ accuracyM }) {
  return OFF_ROUTE_DISTANCE_M + (accuracyM ?? 0);
}

/** Returns whether the user has gone back along the line for longer than GPS noise explains. */
export function isReversing({ alongM, furthestM }) {
  return furthestM - alongM > REVERSAL_DISTANCE_M;
}

function selectBestApproach(approaches, previousM) {
  function computeCost({ alongM, offsetM }) {
    const movementM = alongM - previousM;
    const movementCost = movementM >= 0 ? movementM * FORWARD_COST : -movementM * BACKWARD_COST;
    return offsetM + Math.min(movementCost, MAX_MOVEMENT_COST);
  }
  return approaches.reduce((best, approach) =>
    computeCost(approach) < computeCost(best) - MIN_COST_DIFFERENCE ? approach : best,
  );
}

/** Finds where the line runs over the same ground as `current`, in the opposite direction. */
function findOppositeApproach(line, approaches, current) {
  const bearing = computeLineBearing(line, current.alongM);
  return approaches.find(({ alongM, offsetM }) => {
    const angle = computeRelativeBearing(bearing, computeLineBearing(line, alongM));
    return Math.abs(angle) >= MIN_OPPOSITE_ANGLE && offsetM <= current.offsetM + MAX_OPPOSITE_GAP_M;
  });
}

function createMatch({ alongM, offsetM }, furthestM = alongM) {
  return { alongM, offsetM, furthestM: Math.max(alongM, furthestM), isOnLine: true };
}

/**
 * Locates `fix` on `line`. Where the line passes several times, it continues from `previous`.
 *
 * @returns `{ alongM, furthestM, offsetM, isOnLine }`. Off the line, `alongM` keeps its value.
 */
export function matchFix(line, fix, previous = START_MATCH) {
  if (!isPreciseFix(fix)) return { ...previous, offsetM: Infinity };
  const approaches = listApproaches(line, fix, computeToleranceM(fix));
  if (approaches.length === 0) return { ...previous, offsetM: Infinity, isOnLine: false };

  const best = selectBestApproach(approaches, previous.alongM);
  const match = createMatch(best, previous.isOnLine ? previous.furthestM : best.alongM);
  const opposite = isReversing(match) && findOppositeApproach(line, approaches, best);
  return opposite ? createMatch(opposite) : match;
}

/** Returns the `{ coordinate, heading }` to draw: on the line when the fix is close to it. */
export function computeDisplayPose(line, fix, { alongM, offsetM }) {
  const lineBearing = computeLineBearing(line, alongM);
  if (offsetM > MAX_SNAP_DISTANCE_M)
    return { coordinate: fix, heading: fix.heading ?? lineBearing };
  return { coordinate: sampleLine(line, alongM), heading: lineBearing };
}
