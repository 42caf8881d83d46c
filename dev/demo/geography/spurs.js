// A spur joins a village or a place to the nearest road.
import { computeDistanceM, isInBounds } from '@embellie/domain/geo';
import { minIndex } from 'd3-array';
import { getCellIndex, REGION_BOUNDS } from './grid.js';
import { findNearest, interpolateCurve } from './lines.js';
import { TYPICAL_ROAD_SLOPE } from './roads.js';
import { traceTerrainPath } from './terrainPath.js';

const MIN_TERRAIN_PATH_LENGTH_M = 300;
const MAX_DRIVEN_CLIMB_M = 120;
const FINAL_WALK_M = 250;

const isInRegion = (coordinate) => isInBounds(coordinate, REGION_BOUNDS);

function planSpur(roadPoints, target) {
  const start = findNearest(roadPoints, target);
  return { start, target, lengthM: computeDistanceM(start, target) };
}

function traceSpur(terrain, ends) {
  return ends.every(isInRegion) && computeDistanceM(...ends) > MIN_TERRAIN_PATH_LENGTH_M
    ? traceTerrainPath(terrain, ends, TYPICAL_ROAD_SLOPE)
    : interpolateCurve(ends, { stepM: 120, sinuosity: 0.08 });
}

/** Splits a spur into a road and a footpath. Either may have a single point. */
function splitSpur(terrain, line, target) {
  const getElevation = (point) => (isInRegion(point) ? terrain.elevations[getCellIndex(point)] : 0);
  const isFootOnly = (point) =>
    getElevation(point) - getElevation(line[0]) > MAX_DRIVEN_CLIMB_M ||
    computeDistanceM(point, target) < FINAL_WALK_M;
  const pathIndex = target.isReachedOnFoot ? line.findIndex(isFootOnly) : -1;
  const splitIndex = pathIndex === -1 ? line.length - 1 : pathIndex;
  return [
    { line: line.slice(0, splitIndex + 1), tags: target.tags },
    { line: line.slice(splitIndex), tags: { highway: 'path' } },
  ];
}

/**
 * Returns the ways that join each of `targets`, `{ lat, lon, tags, isReachedOnFoot? }`, to `roads`.
 * The nearest target is joined first, so that farther ones branch off its spur.
 */
export function buildSpurs(terrain, roads, targets) {
  const roadPoints = roads.flatMap(({ line }) => line.map(({ lat, lon }) => ({ lat, lon })));
  let pending = targets.map((target) => planSpur(roadPoints, target));
  const ways = [];

  while (pending.length > 0) {
    const shortestIndex = minIndex(pending, (spur) => spur.lengthM);
    const [{ start, target, lengthM }] = pending.splice(shortestIndex, 1);
    if (lengthM === 0) continue;

    const [road, path] = splitSpur(terrain, traceSpur(terrain, [start, target]), target);
    ways.push(road, path);
    pending = pending.map((spur) => planSpur([spur.start, ...road.line], spur.target));
  }
  return ways.filter(({ line }) => line.length > 1);
}
