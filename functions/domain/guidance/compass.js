import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo.js';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];

export function getCompassPoint(bearing) {
  const sectorAngle = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearing / sectorAngle) % COMPASS_POINTS.length];
}

/** Returns the clockwise angle from `fromBearing` to `toBearing`, from -180 to 180 degrees. */
export function computeRelativeBearing(fromBearing, toBearing) {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

/** Moves `origin` along `bearing`. The approximation is planar, for up to a few kilometres. */
export function offsetCoordinate(origin, bearing, distanceM) {
  const angle = bearing * RADIANS_PER_DEGREE;
  const degrees = distanceM / METRES_PER_DEGREE;
  return {
    lat: origin.lat + degrees * Math.cos(angle),
    lon: origin.lon + (degrees * Math.sin(angle)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}
