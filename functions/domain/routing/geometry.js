import polyline from '@mapbox/polyline';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo.js';

const POLYLINE_PRECISION = 6;
export const MICRODEGREES_PER_DEGREE = 1e6;

export function toMicrodegrees(degrees) {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

export function isSameCoordinate(first, second) {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Returns the metres per microdegree of latitude and of longitude at the latitude `lat`. */
export function computePlanarScale(lat) {
  const latScale = METRES_PER_DEGREE / MICRODEGREES_PER_DEGREE;
  return { latScale, lonScale: latScale * Math.cos(lat * RADIANS_PER_DEGREE) };
}

export function encodeRouteGeometry(coordinates) {
  const pairs = coordinates.map(({ lat, lon }) => [lat, lon]);
  return polyline.encode(pairs, POLYLINE_PRECISION);
}

export function decodeRouteGeometry(encodedPolyline) {
  return polyline.decode(encodedPolyline, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

/**
 * Finds the point of the line `coordinates` that is nearest to `position`.
 *
 * @returns `{ coordinate, distanceM, segmentIndex, fraction }`, where `fraction` is the share of
 *   the line's length that precedes the point.
 */
export function projectOntoLine(position, coordinates) {
  const lonRatio = Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearest = { distance: Infinity };
  let lineLength = 0;
  for (let index = 0; index < coordinates.length - 1; index += 1) {
    const from = coordinates[index];
    const to = coordinates[index + 1];
    const segmentX = (to.lon - from.lon) * lonRatio;
    const segmentY = to.lat - from.lat;
    const positionX = (position.lon - from.lon) * lonRatio;
    const positionY = position.lat - from.lat;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const projection = (positionX * segmentX + positionY * segmentY) / (squaredLength || 1);
    const ratio = Math.min(1, Math.max(0, projection));
    const distance = Math.sqrt(
      (positionX - ratio * segmentX) ** 2 + (positionY - ratio * segmentY) ** 2,
    );
    const segmentLength = Math.sqrt(squaredLength);
    if (distance < nearest.distance) {
      nearest = { distance, index, ratio, offset: lineLength + ratio * segmentLength };
    }
    lineLength += segmentLength;
  }
  const from = coordinates[nearest.index];
  const to = coordinates[nearest.index + 1];
  return {
    coordinate: {
      lat: from.lat + (to.lat - from.lat) * nearest.ratio,
      lon: from.lon + (to.lon - from.lon) * nearest.ratio,
    },
    distanceM: nearest.distance * METRES_PER_DEGREE,
    segmentIndex: nearest.index,
    fraction: nearest.offset / (lineLength || 1),
  };
}
