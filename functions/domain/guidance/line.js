import { computeBearing, computeBounds, computeCircleBounds, doBoundsIntersect } from '../geo.js';
import { projectOntoLine } from '../routing/geometry.js';
import { findFloorIndex, interpolateAt } from '../sortedSearch.js';
import { listCumulativeDistances } from '../track.js';

const CHUNK_EDGE_COUNT = 64;
const BEARING_BASE_M = 20;

/**
 * Indexes a polyline in chunks with bounding boxes, so that a lookup reads only the nearby edges.
 *
 * @param distances the distance of each point from the start of the line, in metres.
 */
export function createLine(points, distances = listCumulativeDistances(points)) {
  const chunks = [];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += CHUNK_EDGE_COUNT) {
    const endIndex = Math.min(startIndex + CHUNK_EDGE_COUNT, points.length - 1);
    const bounds = computeBounds(points.slice(startIndex, endIndex + 1));
    chunks.push({ startIndex, endIndex, bounds });
  }
  return { points, distances, chunks, lengthM: distances.at(-1) };
}

/** Returns the coordinate `alongM` metres from the start of the line. */
export function sampleLine({ points, distances }, alongM) {
  return {
    lat: interpolateAt(distances, (index) => points[index].lat, alongM),
    lon: interpolateAt(distances, (index) => points[index].lon, alongM),
  };
}

/** Returns the direction of the line over the next few metres, which smooths out short edges. */
export function computeLineBearing(line, alongM) {
  const startM = Math.min(alongM, line.lengthM - BEARING_BASE_M);
  return computeBearing(sampleLine(line, startM), sampleLine(line, startM + BEARING_BASE_M));
}

/** Returns the index of the last point at or before `alongM`. */
export function findPointIndex(line, alongM) {
  return findFloorIndex(line.distances, alongM);
}

function projectOntoEdge({ points, distances }, position, index) {
  const { distanceM, fraction } = projectOntoLine(position, [points[index], points[index + 1]]);
  const alongM = distances[index] + fraction * (distances[index + 1] - distances[index]);
  return { index, fraction, alongM, offsetM: distanceM };
}

/** A projection onto the end of an edge is not a minimum when the adjoining edge is nearer. */
function isLocalMinimum({ index, fraction, offsetM }, listIndex, projections) {
  if (fraction > 0 && fraction < 1) return true;
  const side = fraction === 0 ? -1 : 1;
  const neighbour = projections[listIndex + side];
  return neighbour?.index !== index + side || neighbour.offsetM >= offsetM;
}

/**
 * Lists each closest approach of the line within `radiusM` of `position`, in the line's order, as
 * `{ alongM, offsetM }`. An out-and-back track has two, as does the start of a loop.
 */
export function listApproaches(line, position, radiusM) {
  const searchBounds = computeCircleBounds(position, radiusM / 1000);
  return line.chunks
    .filter(({ bounds }) => doBoundsIntersect(bounds, searchBounds))
    .flatMap(({ startIndex, endIndex }) =>
      Array.from({ length: endIndex - startIndex }, (_, edgeOffset) =>
        projectOntoEdge(line, position, startIndex + edgeOffset),
      ),
    )
    .filter(isLocalMinimum)
    .filter(({ offsetM }) => offsetM <= radiusM);
}
