import { computeBearing, computeDistanceM } from '@embellie/domain/geo';
import { BEARING_UNITS, DEGREES_PER_BEARING_UNIT } from '@embellie/domain/routing/arcs';
import { DECISECONDS_PER_SECOND, EDGE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { computeTravelTimeS } from '@embellie/domain/routing/travelModes';
import { ASCENT_M_PER_HOUR } from '@embellie/domain/trail';
import { FERRY_CLASS } from './roadClasses.js';

const SECONDS_PER_HOUR = 3600;

/** Shorter intervals would turn the noise of the elevation model into ascent. */
const ELEVATION_INTERVAL_M = 150;

/** A turn is judged on the first metres of a road, not on its very first segment. */
const BEARING_DISTANCE_M = 15;

/** A car slows for bends: a hairpin costs about 2 s. */
const BEND_DELAY_S_PER_DEGREE = 0.01;

function measureDepartureBearing(coordinates) {
  const [start] = coordinates;
  const target =
    coordinates.find((point) => computeDistanceM(start, point) >= BEARING_DISTANCE_M) ??
    coordinates.at(-1);
  return Math.round(computeBearing(start, target) / DEGREES_PER_BEARING_UNIT) % BEARING_UNITS;
}

function sumBendDegrees(coordinates) {
  const bearings = coordinates.slice(1).map((to, index) => computeBearing(coordinates[index], to));
  return bearings
    .slice(1)
    .reduce((sum, to, index) => sum + Math.abs(((to - bearings[index] + 540) % 360) - 180), 0);
}

function listElevationPoints(coordinates) {
  const points = [coordinates[0]];
  for (const point of coordinates.slice(1, -1)) {
    if (computeDistanceM(points.at(-1), point) >= ELEVATION_INTERVAL_M) points.push(point);
  }
  return [...points, coordinates.at(-1)];
}

/** Returns the ascent `[forwards, backwards]`, in metres. */
function measureAscentsM(coordinates, sampleElevation) {
  const elevations = listElevationPoints(coordinates)
    .map((point) => sampleElevation(point))
    .filter((elevation) => elevation !== null);
  const ascentsM = [0, 0];
  for (let index = 1; index < elevations.length; index += 1) {
    const deltaM = elevations[index] - elevations[index - 1];
    ascentsM[deltaM > 0 ? 0 : 1] += Math.abs(deltaM);
  }
  return ascentsM;
}

/** Returns `{ costs, durations }` in deciseconds for `durationsS`, where null means no access. */
function createWeights(durationsS, costFactor) {
  const convert = (factor) =>
    durationsS.map((durationS) =>
      durationS === null ? 0 : Math.max(1, Math.round(durationS * factor * DECISECONDS_PER_SECOND)),
    );
  return { costs: convert(costFactor), durations: convert(1) };
}

const NO_ACCESS = createWeights([null, null], 1);

function measureCarWeights({ coordinates, lengthM, delayS }, { car }) {
  if (!car) return NO_ACCESS;
  const bendDelayS = sumBendDegrees(coordinates) * BEND_DELAY_S_PER_DEGREE;
  const durationS = computeTravelTimeS(lengthM, car.speedKmh) + bendDelayS + delayS;
  const durationsS = car.directions.map((isOpen) => (isOpen ? durationS : null));
  return createWeights(durationsS, car.costFactor);
}

/** A crossing costs no less than walking it would, which keeps the A* estimate a lower bound. */
function measureFerryPassengerWeights({ lengthM, delayS }, foot) {
  const durationS = computeTravelTimeS(lengthM, FERRY_CLASS.speedKmh) + delayS;
  const costS = computeTravelTimeS(lengthM, foot.speedKmh) + delayS;
  return createWeights([durationS, durationS], costS / durationS);
}

function measureFootWeights(span, { foot, followsTerrain, flags }, sampleElevation) {
  if (!foot) return NO_ACCESS;
  if (flags & EDGE_FLAGS.ferry) return measureFerryPassengerWeights(span, foot);
  const flatDurationS = computeTravelTimeS(span.lengthM, foot.speedKmh);
  const ascentsM = followsTerrain ? measureAscentsM(span.coordinates, sampleElevation) : [0, 0];
  const durationsS = ascentsM.map(
    (ascentM) => flatDurationS + (ascentM / ASCENT_M_PER_HOUR) * SECONDS_PER_HOUR,
  );
  return createWeights(durationsS, foot.costFactor);
}

/**
 * Turns a span of a way into an edge. `bearings` and the `costs` and
 * `durations` of `car` and `foot` are pairs: `[forwards, backwards]`.
 */
export function measureEdge(span, profile, sampleElevation) {
  const { coordinates, lengthM, barrierFlags } = span;
  return {
    coordinates,
    lengthM,
    barrierFlags,
    name: profile.name,
    level: profile.level,
    flags: profile.flags,
    bearings: [coordinates, coordinates.toReversed()].map(measureDepartureBearing),
    car: measureCarWeights(span, profile),
    foot: measureFootWeights(span, profile, sampleElevation),
  };
}
