import { computeBearing, computeDistanceM } from '../geo.js';
import { encodeRouteGeometry, isSameCoordinate } from './geometry.js';
import { listManoeuvres } from './manoeuvres.js';
import { readSectionCoordinates, sumDistanceM, sumDurationS } from './sections.js';
import { computeTravelTimeS, FOOT_MODE, WALKING_SPEED_KMH } from './travelModes.js';

const STRAIGHT_LEG = 'straight';

function measureStraightLeg({ from, to }) {
  const distanceM = computeDistanceM(from, to);
  return { distanceM, durationS: computeTravelTimeS(distanceM, WALKING_SPEED_KMH) };
}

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

function appendStraightLeg(points, leg) {
  return [
    {
      type: 'straightLine',
      direction: 'straight',
      streetName: '',
      legType: STRAIGHT_LEG,
      pointIndex: appendPoints(points, [leg.from, leg.to]),
      ...measureStraightLeg(leg),
    },
  ];
}

function appendNetworkLeg(points, { mode, sections }, isFinalWalk) {
  const pointIndexes = sections.map((section) =>
    appendPoints(points, readSectionCoordinates(section)),
  );
  const manoeuvres = listManoeuvres(sections, mode);
  manoeuvres[0].type = isFinalWalk ? 'walk' : 'continue';
  return manoeuvres.map(({ sectionIndex, exitSectionIndex, ...manoeuvre }, index) => {
    const stepSections = sections.slice(sectionIndex, manoeuvres[index + 1]?.sectionIndex);
    return {
      ...manoeuvre,
      ...(exitSectionIndex && { exitPointIndex: pointIndexes[exitSectionIndex] }),
      legType: mode.name,
      pointIndex: pointIndexes[sectionIndex],
      distanceM: sumDistanceM(stepSections),
      durationS: sumDurationS(stepSections),
    };
  });
}

/** Rounds the running totals, so that the steps add up to the rounded totals of the route. */
function roundSteps(steps) {
  let distanceM = 0;
  let durationS = 0;
  for (const step of steps) {
    const [startDistanceM, startDurationS] = [distanceM, durationS];
    distanceM += step.distanceM;
    durationS += step.durationS;
    step.distanceM = Math.round(distanceM) - Math.round(startDistanceM);
    step.durationS = Math.round(durationS) - Math.round(startDurationS);
  }
}

function computeStepBearing(points, pointIndex) {
  const fromIndex = Math.min(pointIndex, points.length - 2);
  return Math.round(computeBearing(points[fromIndex], points[fromIndex + 1])) % 360;
}

/** Returns the `{ distanceM, durationS }` of the result of `planLegs`. */
export function computeTotals(plannedLegs) {
  const parts = plannedLegs.flatMap((leg) => leg.sections ?? measureStraightLeg(leg));
  return {
    distanceM: Math.round(sumDistanceM(parts)),
    durationS: Math.round(sumDurationS(parts)),
  };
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
  steps.push({
    type: 'arrive',
    direction: 'straight',
    streetName: steps.at(-1).streetName,
    legType: steps.at(-1).legType,
    pointIndex: lastIndex,
    distanceM: 0,
    durationS: 0,
  });
  roundSteps(steps);
  for (const step of steps) step.bearing = computeStepBearing(points, step.pointIndex);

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
