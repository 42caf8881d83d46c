import { computeDistanceM, METRES_PER_DEGREE } from '@embellie/domain/geo';
import { createDisplacement, METRES_PER_LON_DEGREE } from './noise.js';

const MAX_STEPS_PER_SEGMENT = 48;
const MAX_MEANDER_M = 900;
const displaceShortSegment = createDisplacement({ seed: 'bend', wavelengthM: 900, octaveCount: 3 });
const displaceLongSegment = createDisplacement({ seed: 'bend', wavelengthM: 9000, octaveCount: 2 });
const LONG_SEGMENT_M = 8000;

export function interpolateCoordinate(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns the nearest of `candidates` on a plane, which is exact enough to rank them. */
export function findNearest(candidates, { lat, lon }) {
  let nearest;
  let minSquaredDistance = Infinity;
  for (const candidate of candidates) {
    const northM = (candidate.lat - lat) * METRES_PER_DEGREE;
    const eastM = (candidate.lon - lon) * METRES_PER_LON_DEGREE;
    const squaredDistance = northM * northM + eastM * eastM;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearest = candidate;
    }
  }
  return nearest;
}

/** Returns the Bézier handle of `point`: `lengthM` along the direction from `before` to `after`. */
function computeHandle(point, before, after, lengthM) {
  const scale = lengthM / computeDistanceM(before, after);
  return {
    lat: point.lat + (after.lat - before.lat) * scale,
    lon: point.lon + (after.lon - before.lon) * scale,
  };
}

function evaluateBezier(points, fraction) {
  if (points.length === 1) return points[0];
  const reduced = points
    .slice(1)
    .map((to, index) => interpolateCoordinate(points[index], to, fraction));
  return evaluateBezier(reduced, fraction);
}

/** Lists the points of the curve from `from` (included) to `to` (excluded). */
function sampleSegment([before, from, to, after], { stepM, sinuosity }) {
  const lengthM = computeDistanceM(from, to);
  const startHandle = computeHandle(from, before, to, lengthM / 3);
  const endHandle = computeHandle(to, after, from, lengthM / 3);
  const stepCount = Math.min(MAX_STEPS_PER_SEGMENT, Math.ceil(lengthM / stepM));
  const meanderM = Math.min(MAX_MEANDER_M, lengthM * sinuosity);
  const displace = lengthM > LONG_SEGMENT_M ? displaceLongSegment : displaceShortSegment;

  return Array.from({ length: stepCount }, (_, step) => {
    const fraction = step / stepCount;
    const point = evaluateBezier([from, startHandle, endHandle, to], fraction);
    const ele = from.ele + (to.ele - from.ele) * fraction;
    return displace({ ...point, ele }, meanderM * Math.sin(Math.PI * fraction));
  });
}

/**
 * Returns a smooth line through every waypoint, with a point about every `stepM`. Between two
 * waypoints it meanders by up to `sinuosity` times their distance, and `ele` is interpolated.
 */
export function interpolateCurve(waypoints, options) {
  const padded = [waypoints[0], ...waypoints, waypoints.at(-1)];
  const segments = waypoints.slice(1).map((_, index) => padded.slice(index, index + 4));
  return [...segments.flatMap((segment) => sampleSegment(segment, options)), waypoints.at(-1)];
}

export function interpolateRing(waypoints, options) {
  return interpolateCurve([...waypoints, waypoints[0]], options);
}

/** Rounds the corners of a line by one pass of Chaikin's algorithm. The end points stay. */
export function roundCorners(line) {
  const cuts = line
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map((fraction) => interpolateCoordinate(line[index], to, fraction)),
    );
  return [line[0], ...cuts.slice(1, -1), line.at(-1)];
}

/** Splits a line into the runs of consecutive segments for which `isKept(from, to)` holds. */
export function filterSegments(line, isKept) {
  const runs = [[line[0]]];
  line.slice(1).forEach((to, index) => {
    if (isKept(line[index], to)) runs.at(-1).push(to);
    else runs.push([to]);
  });
  return runs.filter((run) => run.length > 1);
}
