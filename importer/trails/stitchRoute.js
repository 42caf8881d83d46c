import { computeDistanceM } from '@embellie/domain/geo';
import { buildRouteGraph, coverWithPaths, listEdges } from './routeGraph.js';

// A shorter side branch is an overshooting way, half a roundabout or a second carriageway.
const MIN_BRANCH_M = 500;
// A shorter gap is a crossing or a square that the relation omits, not a break in the trail.
const MAX_BRIDGED_GAP_M = 30;

const getEnds = (line) => [line[0], line.at(-1)];

/** Follows the ways in member order from `startId`. Returns null at the first discontinuity. */
function walkInOrder(ways, startId) {
  const walk = [startId];
  for (const { nodeIds } of ways) {
    const isRoundabout = nodeIds[0] === nodeIds.at(-1) && ways.length > 1;
    if (isRoundabout || !getEnds(nodeIds).includes(walk.at(-1))) return null;
    walk.push(...(nodeIds[0] === walk.at(-1) ? nodeIds : nodeIds.toReversed()).slice(1));
  }
  return walk;
}

/** Keeps separate stretches, continuations of a kept line and long branches. */
function dropShortBranches(paths) {
  const keptVertices = new Set();
  const keptEnds = new Set();
  const lines = [];
  for (const { vertices, lengthM } of paths) {
    const isBranch = vertices.some((vertex) => keptVertices.has(vertex));
    const closesLoop = getEnds(vertices).every((vertex) => keptEnds.has(vertex));
    if (isBranch && !closesLoop && lengthM < MIN_BRANCH_M) continue;
    for (const vertex of vertices) keptVertices.add(vertex);
    for (const vertex of getEnds(vertices)) keptEnds.add(vertex);
    lines.push(vertices);
  }
  return lines;
}

function reverseLines(lines) {
  return lines.map((line) => line.toReversed()).reverse();
}

/** Orders and orients lines by attaching, at either end of the chain, the nearest remaining one. */
function chainLines([firstLine, ...otherLines]) {
  const chain = [firstLine];
  const remainingLines = new Set(otherLines);
  while (remainingLines.size > 0) {
    const tips = [chain[0][0], chain.at(-1).at(-1)];
    const { line, end, isAtTail } = [...remainingLines]
      .flatMap((candidate) => getEnds(candidate).map((vertex) => [candidate, vertex]))
      .flatMap(([candidate, vertex]) =>
        tips.map((tip, index) => ({
          line: candidate,
          end: vertex,
          isAtTail: index === 1,
          gapM: computeDistanceM(tip, vertex),
        })),
      )
      .reduce((nearest, option) => (option.gapM < nearest.gapM ? option : nearest));
    remainingLines.delete(line);
    const outwardLine = line[0] === end ? line : line.toReversed();
    if (isAtTail) chain.push(outwardLine);
    else chain.unshift(outwardLine.toReversed());
  }
  return chain;
}

function bridgeSmallGaps(lines) {
  const segments = [];
  for (const line of lines) {
    const lastVertex = segments.at(-1)?.at(-1);
    if (lastVertex && computeDistanceM(lastVertex, line[0]) <= MAX_BRIDGED_GAP_M) {
      segments.push(segments.pop().concat(lastVertex === line[0] ? line.slice(1) : line));
    } else {
      segments.push(line);
    }
  }
  return segments;
}

/** Starts a loop at `origin`, and any other route from its end nearest to `origin`. */
function startNear(segments, origin) {
  const [firstSegment] = segments;
  const start = firstSegment[0];
  const end = segments.at(-1).at(-1);
  const originIndex = firstSegment.indexOf(origin);
  if (segments.length === 1 && start === end && originIndex > 0) {
    return [[...firstSegment.slice(originIndex), ...firstSegment.slice(1, originIndex + 1)]];
  }
  const isReversed = computeDistanceM(end, origin) < computeDistanceM(start, origin);
  return isReversed ? reverseLines(segments) : segments;
}

function listSegments(ways, graph) {
  const walk = getEnds(ways[0].nodeIds)
    .map((startId) => walkInOrder(ways, startId))
    .find(Boolean);
  if (walk) return [walk.map((nodeId) => graph.get(nodeId))];
  const lines = dropShortBranches(coverWithPaths(graph));
  if (lines.length === 0) return [];
  return startNear(bridgeSmallGaps(chainLines(lines)), graph.get(ways[0].nodeIds[0]));
}

/**
 * Joins the member ways of a route relation into a track. Members that form a continuous walk are
 * followed in their order; otherwise the order and direction are rebuilt from the shared nodes.
 *
 * @returns `{ segments, edges }`: lists of `{ lat, lon }` separated by the real gaps, and the
 *   `{ lengthM, tags }` of each step along them.
 */
export function stitchRoute(ways) {
  const segments = listSegments(ways, buildRouteGraph(ways));
  return {
    segments: segments.map((vertices) => vertices.map(({ lat, lon }) => ({ lat, lon }))),
    // A bridged gap has no edge.
    edges: segments.flatMap(listEdges).filter(Boolean),
  };
}
