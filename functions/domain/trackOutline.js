// An outline is a track's shape in a square of OUTLINE_SIZE units, with y pointing south. It is
// short enough to travel with every search result.
import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { computeBounds, RADIANS_PER_DEGREE } from './geo.js';

export const OUTLINE_SIZE = 100;
const TOLERANCE = 1;
const MAX_LINE_COUNT = 12;
const MAX_POINT_COUNT = 80;
// Encoded polylines contain no space.
const LINE_SEPARATOR = ' ';

function projectIntoSquare(segments) {
  const [west, south, east, north] = computeBounds(segments.flat());
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const scale = OUTLINE_SIZE / (Math.max((east - west) * lonScale, north - south) || 1);
  return segments.map((segment) =>
    segment.map(({ lat, lon }) => ({
      x: OUTLINE_SIZE / 2 + (lon - (west + east) / 2) * lonScale * scale,
      y: OUTLINE_SIZE / 2 - (lat - (south + north) / 2) * scale,
    })),
  );
}

function keepLargestLines(lines) {
  const largestLines = [...lines].sort((a, b) => b.length - a.length).slice(0, MAX_LINE_COUNT);
  return lines.filter((line) => largestLines.includes(line));
}

export function encodeOutline(segments) {
  let lines = keepLargestLines(projectIntoSquare(segments));
  let tolerance = TOLERANCE;
  do {
    const currentTolerance = tolerance;
    lines = lines.map((line) => simplify(line, currentTolerance));
    tolerance *= 1.5;
  } while (lines.flat().length > MAX_POINT_COUNT);
  const toPairs = (line) => line.map(({ x, y }) => [x, y]);
  return lines.map((line) => polyline.encode(toPairs(line), 0)).join(LINE_SEPARATOR);
}

/** Returns the outline's lines, each a list of `[x, y]`. */
export function decodeOutline(outline) {
  return outline.split(LINE_SEPARATOR).map((line) => polyline.decode(line, 0));
}
