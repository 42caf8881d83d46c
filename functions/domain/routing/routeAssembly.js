import { computeBearing } from '../geo.js';
import { encodeRouteGeometry, isSameCoordinate } from './geometry.js';
import { listManoeuvres } from './manoeuvres.js';
import { readSectionCoordinates, sumDistanceM, sumDurationS } from './sections.js';
import { FOOT_MODE } from './travelModes.js';

const STRAIGHT_LEG = 'straight';

/** Appends `coordinates` to `points`, and returns the index of the point where they start. */
function appendPoints(points, coordinates) {
  const startIndex = Math.max(0, points.length - 1);
  for (const coordinate of coordinates) {
    if (points.length === 0 || !isSameCoordinate(points[points.length - 1], coordinate)) {
      points.push(coordinate);
    }
  }
  return startIndex;
}

/** Creates a step over `parts`; `finishSteps` rounds its figures and sets its bearing. */
function createStep({ type, direction = 'straight', streetName = '' }, legType, pointIndex, parts) {
  const distanceM = sumDistanceM(parts);
  const durationS = sumDurationS(parts);
  return { type, direction, streetName, bearing: 0, legType, pointIndex, distanceM, durationS };
}

function appendStraightLeg(points, leg) {
  const pointIndex = appendPoints(points, [leg.from, leg.to]);
  return [createStep({ type: 'straightLine' }, STRAIGHT_LEG, pointIndex, [leg])];
}

function appendNetworkLeg(points, { mode, sections }, isFinalWalk) {
  const pointIndexes = sections.map((section) =>
    appendPoints(points, readSectionCoordinates(section)),
  );
  const manoeuvres = listManoeuvres(sections, mode);
  manoeuvres[0].type = isFinalWalk ? 'walk' : 'continue';
  return manoeuvres.map((manoeuvre, index) => {
    const { sectionIndex, exitNumber, exitSectionIndex } = manoeuvre;
    const stepSections = sections.slice(sectionIndex, manoeuvres[index + 1]?.sectionIndex);
    const step = createStep(manoeuvre, mode.name, pointIndexes[sectionIndex], stepSections);
    if (exitNumber === undefined) return step;
    return Object.assign(step, { exitNumber, exitPointIndex: pointIndexes[exitSectionIndex] });
  });
}

function computeStepBearing(points, pointIndex) {
  const fromIndex = Math.min(pointIndex, points.length - 2);
  return Math.round(computeBearing(points[fromIndex], points[fromIndex + 1])) % 360;
}

/** Rounds the running totals, so that the steps add up to the rounded totals of the route. */
function finishSteps(steps, points) {
  let distanceM = 0;
  let durationS = 0;
  for (const step of steps) {
    const startDistanceM = Math.round(distanceM);
    const startDurationS = Math.round(durationS);
    distanceM += step.distanceM;
    durationS += step.durationS;
    step.distanceM = Math.round(distanceM) - startDistanceM;
    step.durationS = Math.round(durationS) - startDurationS;
    step.bearing = computeStepBearing(points, step.pointIndex);
  }
}

/** Builds the geometry, steps and legs of a route from the result of `planLegs`. */
export function assembleRoute(plannedLegs, travelMode) {
  const points = [];
  const stepsByLeg = plannedLegs.map((leg) =>
    leg.sections
      ? appendNetworkLeg(points, leg, leg.mode === FOOT_MODE && travelMode !== FOOT_MODE.name)
      : appendStraightLeg(points, leg),
  );
  if (points.length === 1) points.push(points[0]);
  const lastIndex = points.length - 1;

  const steps = stepsByLeg.flat();
  steps[0].type = 'depart';
  const { streetName, legType } = steps.at(-1);
  steps.push(createStep({ type: 'arrive', streetName }, legType, lastIndex, []));
  finishSteps(steps, points);

  return {
    travelMode,
    distanceM: sumDistanceM(steps),
    durationS: sumDurationS(steps),
    polyline: encodeRouteGeometry(points),
    steps,
    legs: stepsByLeg.map((legSteps, index) => ({
      type: legSteps[0].legType,
      startIndex: legSteps[0].pointIndex,
      endIndex: stepsByLeg[index + 1]?.[0].pointIndex ?? lastIndex,
      distanceM: sumDistanceM(legSteps),
      durationS: sumDurationS(legSteps),
    })),
  };
}
