// A track is a list of segments. A segment is `[{ lat, lon, ele }]`, with `ele` in metres or null.
import polyline from '@mapbox/polyline';
import { computeDistanceM } from './geo.js';

const COORDINATE_PRECISION = 6;
// Keeps a stored track near 250 KB, well within one Firestore document and one storage row.
const MAX_STORED_POINT_COUNT = 20_000;

export const MAX_ELEVATION_M = 9000;

export function roundTo(value, decimalCount) {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Returns the distance of each point from the first, along the line, in metres. */
export function listCumulativeDistances(points) {
  let distanceM = 0;
  return points.map((point, index) => {
    if (index > 0) distanceM += computeDistanceM(points[index - 1], point);
    return distanceM;
  });
}

/** Keeps every `stride`-th point, and the last. */
export function thinPoints(points, stride) {
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** Encodes segments for storage, thinning a track of more than `MAX_STORED_POINT_COUNT` points. */
export function encodeTrack(segments) {
  const pointCount = segments.reduce((count, segment) => count + segment.length, 0);
  const stride = Math.ceil(pointCount / MAX_STORED_POINT_COUNT);
  return segments.map((segment) => {
    const points = thinPoints(segment, stride);
    const pairs = points.map(({ lat, lon }) => [lat, lon]);
    return {
      polyline: polyline.encode(pairs, COORDINATE_PRECISION),
      elevations: points.map(({ ele }) => (Number.isFinite(ele) ? roundTo(ele, 1) : '')).join(),
    };
  });
}

export function decodeTrack(geometry) {
  return geometry.map((segment) => {
    const elevations = segment.elevations.split(',');
    return polyline.decode(segment.polyline, COORDINATE_PRECISION).map(([lat, lon], index) => ({
      lat,
      lon,
      ele: elevations[index] ? Number(elevations[index]) : null,
    }));
  });
}
