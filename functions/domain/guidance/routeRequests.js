import { computeDistanceM } from '../geo.js';
import { computeToleranceM, isPreciseFix } from './matching.js';

const MAX_DEFAULT_WALK_M = 1000;
const MIN_REQUEST_INTERVAL_MS = 5000;
const FAILURE_RETRY_INTERVAL_MS = 30_000;
const MIN_DRIVING_SPEED_MPS = 4;

export function chooseDefaultTravelMode(origin, destination) {
  return computeDistanceM(origin, destination) <= MAX_DEFAULT_WALK_M ? 'foot' : 'car';
}

/** Returns whether the user is moving too fast to be on foot. */
export function isDriving({ speedMps }) {
  return speedMps >= MIN_DRIVING_SPEED_MPS;
}

/**
 * Returns whether a user who is off route needs a new request. Each one requires both movement and
 * time since the last, so a position that no route reaches cannot cause a loop.
 *
 * @param lastRequest `{ origin, time, hasFailed }`.
 */
export function shouldRecalculate({ fix, lastRequest, now }) {
  const intervalMs = lastRequest.hasFailed ? FAILURE_RETRY_INTERVAL_MS : MIN_REQUEST_INTERVAL_MS;
  return (
    isPreciseFix(fix) &&
    computeDistanceM(lastRequest.origin, fix) > computeToleranceM(fix) &&
    now - lastRequest.time >= intervalMs
  );
}

/** Returns the router's request from `fix`. A driver who has parked continues on foot. */
export function buildRecalculationRequest({ fix, destination, travelMode, route, progress }) {
  const hasParked =
    route !== null &&
    !isDriving(fix) &&
    route.steps.slice(progress.stepIndex).every(({ legType }) => legType !== 'car');
  return {
    origin: fix,
    destination,
    travelMode: hasParked ? 'foot' : travelMode,
    headingDegrees: isDriving(fix) ? fix.heading : null,
  };
}
