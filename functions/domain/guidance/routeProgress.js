import { computeDistanceM } from '../geo.js';
import { decodeRouteGeometry } from '../routing/geometry.js';
import { sumDistanceM, sumDurationS } from '../routing/sections.js';
import { findFloorIndex } from '../sortedSearch.js';
import { createLine } from './line.js';
import {
  ARRIVAL_DISTANCE_M,
  computeToleranceM,
  isPreciseFix,
  isReversing,
  matchFix,
  START_MATCH,
} from './matching.js';

/** Adds its `line` to a result of the router, and `stepStartsM`: where each step starts on it. */
export function prepareRoute(route) {
  const line = createLine(decodeRouteGeometry(route.polyline));
  const stepStartsM = route.steps.map(({ pointIndex }) => line.distances[pointIndex]);
  return { ...route, line, stepStartsM };
}

/** Returns the step being travelled, which is never the final `arrive`. */
function findStepIndex({ steps, stepStartsM }, alongM) {
  return Math.min(findFloorIndex(stepStartsM, alongM), steps.length - 2);
}

/** A straight leg has no path to follow: the user leaves it only by moving away from its end. */
function matchRoute(route, fix, previous) {
  const match = matchFix(route.line, fix, previous);
  const stepIndex = findStepIndex(route, match.alongM);
  if (match.isOnLine || !isPreciseFix(fix) || route.steps[stepIndex].legType !== 'straight') {
    return match;
  }
  const [startM, endM] = route.stepStartsM.slice(stepIndex, stepIndex + 2);
  const legEnd = route.line.points[route.steps[stepIndex + 1].pointIndex];
  const alongM = endM - computeDistanceM(fix, legEnd);
  if (alongM < startM - computeToleranceM(fix)) return match;
  const clampedM = Math.max(alongM, startM);
  return { ...match, alongM: clampedM, furthestM: clampedM, isOnLine: true };
}

/** A roundabout remains the upcoming manoeuvre until its exit. */
function findUpcomingManoeuvre({ steps, stepStartsM, line }, stepIndex, alongM) {
  const { exitPointIndex } = steps[stepIndex];
  const exitM = exitPointIndex === undefined ? 0 : line.distances[exitPointIndex];
  if (alongM < exitM) return { stepIndex, distanceM: exitM - alongM };
  return { stepIndex: stepIndex + 1, distanceM: stepStartsM[stepIndex + 1] - alongM };
}

function computeRemainder({ steps, stepStartsM }, stepIndex, alongM) {
  const [startM, endM] = stepStartsM.slice(stepIndex, stepIndex + 2);
  const stepShare = endM > startM ? (endM - alongM) / (endM - startM) : 0;
  const laterSteps = steps.slice(stepIndex + 1);
  return {
    remainingM: stepShare * steps[stepIndex].distanceM + sumDistanceM(laterSteps),
    remainingS: stepShare * steps[stepIndex].durationS + sumDurationS(laterSteps),
  };
}

/**
 * Locates `fix` on a result of `prepareRoute`, continuing from the `previous` progress.
 *
 * @returns `{ match, stepIndex, manoeuvre, remainingM, remainingS, isOffRoute, hasArrived }`, where
 *   `manoeuvre` is the `{ stepIndex, distanceM }` of the next instruction.
 */
export function computeRouteProgress(route, fix, previous) {
  const match = matchRoute(route, fix, previous?.match ?? START_MATCH);
  const stepIndex = findStepIndex(route, match.alongM);
  const remainder = computeRemainder(route, stepIndex, match.alongM);
  return {
    match,
    stepIndex,
    manoeuvre: findUpcomingManoeuvre(route, stepIndex, match.alongM),
    ...remainder,
    isOffRoute: !match.isOnLine || isReversing(match),
    hasArrived: match.isOnLine && isPreciseFix(fix) && remainder.remainingM <= ARRIVAL_DISTANCE_M,
  };
}

/** The arrival test that applies without a route. */
export function isAtDestination(fix, destination) {
  return isPreciseFix(fix) && computeDistanceM(fix, destination) <= ARRIVAL_DISTANCE_M;
}

export function computeStepSpeedMps({ distanceM, durationS }) {
  return durationS > 0 ? distanceM / durationS : 0;
}
