// A way is `{ line, tags }`. Ways connect where their lines contain the same coordinate.
import { computeBounds } from '@embellie/domain/geo';
import Flatbush from 'flatbush';
import { getCoordinateKey } from '../../osm/createExtractBuilder.js';
import { interpolateCoordinate } from './lines.js';

const END_TOLERANCE = 1e-4;

const subtract = (to, from) => ({ lat: to.lat - from.lat, lon: to.lon - from.lon });
const computeCrossProduct = (first, second) => first.lon * second.lat - first.lat * second.lon;
const isInterior = (fraction) => fraction > END_TOLERANCE && fraction < 1 - END_TOLERANCE;

function recordCrossing(first, second) {
  const firstVector = subtract(first.to, first.from);
  const secondVector = subtract(second.to, second.from);
  const offset = subtract(second.from, first.from);
  const determinant = computeCrossProduct(firstVector, secondVector);
  const firstFraction = computeCrossProduct(offset, secondVector) / determinant;
  const secondFraction = computeCrossProduct(offset, firstVector) / determinant;
  if (!isInterior(firstFraction) || !isInterior(secondFraction)) return;

  const coordinate = interpolateCoordinate(first.from, first.to, firstFraction);
  first.crossings.push({ coordinate, fraction: firstFraction });
  second.crossings.push({ coordinate, fraction: secondFraction });
}

function listSegmentPoints({ crossings, to }) {
  crossings.sort((first, second) => first.fraction - second.fraction);
  return [...crossings.map(({ coordinate }) => coordinate), to];
}

/** Returns the ways with a shared coordinate inserted wherever two segments cross. */
export function insertJunctions(ways) {
  const segmentsByWay = ways.map(({ line }) =>
    line.slice(1).map((to, index) => ({ from: line[index], to, crossings: [] })),
  );
  const segments = segmentsByWay.flat();
  const boxes = segments.map(({ from, to }) => computeBounds([from, to]));
  const spatialIndex = new Flatbush(segments.length);
  for (const box of boxes) spatialIndex.add(...box);
  spatialIndex.finish();

  segments.forEach((segment, index) => {
    const laterIndexes = spatialIndex.search(...boxes[index], (otherIndex) => otherIndex > index);
    for (const otherIndex of laterIndexes) recordCrossing(segment, segments[otherIndex]);
  });
  return ways.map((way, index) => ({
    ...way,
    line: [way.line[0], ...segmentsByWay[index].flatMap(listSegmentPoints)],
  }));
}

/** Returns the ways that can be reached from `startWays`, which are among `ways`. */
export function listConnectedWays(ways, startWays) {
  const waysByKey = new Map();
  for (const way of ways) {
    for (const key of way.line.map(getCoordinateKey)) {
      waysByKey.set(key, [...(waysByKey.get(key) ?? []), way]);
    }
  }
  const reachedWays = new Set(startWays);
  for (const way of reachedWays) {
    const neighbours = way.line.flatMap((coordinate) =>
      waysByKey.get(getCoordinateKey(coordinate)),
    );
    for (const neighbour of neighbours) reachedWays.add(neighbour);
  }
  return ways.filter((way) => reachedWays.has(way));
}
