import { computeDistanceM, METRES_PER_DEGREE } from '@embellie/domain/geo';
import { filterSegments, interpolateCoordinate, interpolateCurve } from './lines.js';
import { METRES_PER_LON_DEGREE } from './noise.js';
import { traceTerrainPath } from './terrainPath.js';

export const TYPICAL_ROAD_SLOPE = 0.1;

const ROUNDABOUT_RADIUS_M = 22;
const ROUNDABOUT_SIDE_COUNT = 16;

export function buildMainRoad({ name, highway, maxspeed, course, waypoints }, terrain) {
  const line =
    course === 'terrain'
      ? traceTerrainPath(terrain, waypoints, TYPICAL_ROAD_SLOPE)
      : interpolateCurve(waypoints, { stepM: 70, sinuosity: 0.035 });
  return { line, tags: { highway, name, maxspeed } };
}

/** Returns a one-way ring that runs anticlockwise, as traffic does in France. */
export function buildRoundabout({ name, lat, lon }) {
  const points = Array.from({ length: ROUNDABOUT_SIDE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ROUNDABOUT_SIDE_COUNT;
    return {
      lat: lat + (Math.sin(angle) * ROUNDABOUT_RADIUS_M) / METRES_PER_DEGREE,
      lon: lon + (Math.cos(angle) * ROUNDABOUT_RADIUS_M) / METRES_PER_LON_DEGREE,
    };
  });
  const tags = { highway: 'primary', junction: 'roundabout', name };
  return { line: [...points, points[0]], tags };
}

/** Removes the segments inside the roundabouts at `centers`, once junctions are inserted. */
export function cutAtRoundabouts(way, centers) {
  if (way.tags.junction) return [way];
  function isOutside(from, to) {
    const midpoint = interpolateCoordinate(from, to, 0.5);
    return centers.every((center) => computeDistanceM(center, midpoint) > ROUNDABOUT_RADIUS_M);
  }
  return filterSegments(way.line, isOutside).map((line) => ({ ...way, line }));
}
