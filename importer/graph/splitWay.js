import { computeDistanceM } from '@embellie/domain/geo';
import { EDGE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { MAX_LOCAL_EDGE_LENGTH_M } from '@embellie/domain/routing/cellGrid';
import { MICRODEGREES_PER_DEGREE, toMicrodegrees } from '@embellie/domain/routing/geometry';
import { getBarrierFlags } from './access.js';

/** Keeps a segment under the edge length limit, and its deltas within 16 bits. */
const MAX_SEGMENT_MICRODEGREES = 5000;

const TRAFFIC_SIGNAL_DELAY_S = 8;
const BARRIER_DELAY_S = 15;
const FERRY_TERMINAL_DELAY_S = 600;

function interpolateDegrees(from, to, step, stepCount) {
  // This form gives the same result in both directions, which turn restrictions rely on.
  const sum = toMicrodegrees(from) * (stepCount - step) + toMicrodegrees(to) * step;
  return Math.round(sum / stepCount) / MICRODEGREES_PER_DEGREE;
}

/** Lists the points after `from` up to `to`, rounded to microdegrees; none if the two coincide. */
export function subdivideSegment(from, to) {
  const span = Math.max(
    Math.abs(toMicrodegrees(to.lat) - toMicrodegrees(from.lat)),
    Math.abs(toMicrodegrees(to.lon) - toMicrodegrees(from.lon)),
  );
  const stepCount = Math.ceil(span / MAX_SEGMENT_MICRODEGREES);
  const points = [];
  for (let step = 1; step <= stepCount; step += 1) {
    points.push({
      lat: interpolateDegrees(from.lat, to.lat, step, stepCount),
      lon: interpolateDegrees(from.lon, to.lon, step, stepCount),
    });
  }
  return points;
}

export function roundCoordinate({ lat, lon }) {
  return {
    lat: toMicrodegrees(lat) / MICRODEGREES_PER_DEGREE,
    lon: toMicrodegrees(lon) / MICRODEGREES_PER_DEGREE,
  };
}

function getNodeDelayS(tags) {
  if (tags?.highway === 'traffic_signals') return TRAFFIC_SIGNAL_DELAY_S;
  return tags?.barrier && tags.barrier !== 'kerb' ? BARRIER_DELAY_S : 0;
}

function createVertex(coordinate) {
  return { coordinate, isNode: false, barrierFlags: 0, delayS: 0 };
}

function listVertices({ coordinates, isJunction, nodeTags }) {
  const vertices = [createVertex(roundCoordinate(coordinates[0]))];
  coordinates.forEach((coordinate, index) => {
    if (index > 0) {
      vertices.push(...subdivideSegment(coordinates[index - 1], coordinate).map(createVertex));
    }
    const vertex = vertices.at(-1);
    vertex.barrierFlags |= getBarrierFlags(nodeTags[index]);
    vertex.delayS += getNodeDelayS(nodeTags[index]);
    vertex.isNode ||= isJunction[index] || vertex.barrierFlags !== 0;
  });
  return vertices;
}

function createSpan(vertices, lengthM) {
  const first = vertices[0];
  const last = vertices.at(-1);
  const totalDelayS = vertices.reduce((sum, { delayS }) => sum + delayS, 0);
  return {
    coordinates: vertices.map(({ coordinate }) => coordinate),
    lengthM,
    barrierFlags: [first.barrierFlags, last.barrierFlags],
    // The edges on either side of a node share its delay.
    delayS: totalDelayS - (first.delayS + last.delayS) / 2,
  };
}

/**
 * Cuts a way at its junctions and barriers, and wherever a part would grow too long.
 *
 * @returns `[{ coordinates, lengthM, barrierFlags: [first, last], delayS }]`.
 */
export function splitWay(way, profile) {
  const vertices = listVertices(way);
  const segmentLengthsM = vertices
    .slice(1)
    .map(({ coordinate }, index) => computeDistanceM(vertices[index].coordinate, coordinate));
  const spans = [];
  let startIndex = 0;
  let lengthM = 0;
  for (let index = 1; index < vertices.length; index += 1) {
    lengthM += segmentLengthsM[index - 1];
    const nextLengthM = lengthM + (segmentLengthsM[index] ?? Infinity);
    if (vertices[index].isNode || nextLengthM > MAX_LOCAL_EDGE_LENGTH_M) {
      spans.push(createSpan(vertices.slice(startIndex, index + 1), lengthM));
      startIndex = index;
      lengthM = 0;
    }
  }
  if (profile.flags & EDGE_FLAGS.ferry && spans.length > 0) {
    spans[0].delayS += FERRY_TERMINAL_DELAY_S;
    spans.at(-1).delayS += FERRY_TERMINAL_DELAY_S;
  }
  return spans;
}
