import { projectToWorld, TILE_POINT_SIZE } from '@embellie/domain/tiles';
import { clipPolygon, clipPolyline } from 'lineclip';
import { joinWays } from '../osm/joinWays.js';

// A point is `{ x, y }` in world units, with y growing southwards. A box is
// `[minX, minY, maxX, maxY]`. A ring repeats its first point at the end.

/** Returns the length in world units of one screen point at `zoom`. */
export function getPointSize(zoom) {
  return 1 / (2 ** zoom * TILE_POINT_SIZE);
}

export function getTileBox({ z, x, y }, margin = 0) {
  const size = 2 ** -z;
  return [x * size - margin, y * size - margin, (x + 1) * size + margin, (y + 1) * size + margin];
}

export function computeBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

export function projectBounds([west, south, east, north]) {
  return computeBox([
    projectToWorld({ lat: north, lon: west }),
    projectToWorld({ lat: south, lon: east }),
  ]);
}

/** Returns the box common to both, or null if they do not overlap. */
export function intersectBoxes(first, second) {
  const [minX, minY] = [Math.max(first[0], second[0]), Math.max(first[1], second[1])];
  const [maxX, maxY] = [Math.min(first[2], second[2]), Math.min(first[3], second[3])];
  return minX < maxX && minY < maxY ? [minX, minY, maxX, maxY] : null;
}

/** Lists the corners of a box clockwise on screen, from the top left. */
export function listCorners([minX, minY, maxX, maxY]) {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** Returns the range of tiles at `zoom` that come within `margin` of `box`. */
export function computeBoxRange([minX, minY, maxX, maxY], zoom, margin = 0) {
  const toIndex = (position) =>
    Math.max(0, Math.min(2 ** zoom - 1, Math.floor(position * 2 ** zoom)));
  return {
    z: zoom,
    minX: toIndex(minX - margin),
    minY: toIndex(minY - margin),
    maxX: toIndex(maxX + margin),
    maxY: toIndex(maxY + margin),
  };
}

/** Returns the area of a ring, positive when it runs clockwise on screen. */
export function computeRingArea(ring) {
  const [origin] = ring;
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const [from, to] = [ring[index - 1], ring[index]];
    doubleArea += (from.x - origin.x) * (to.y - origin.y) - (to.x - origin.x) * (from.y - origin.y);
  }
  return doubleArea / 2;
}

export function isSamePoint(first, second) {
  return first.x === second.x && first.y === second.y;
}

export const toPairs = (points) => points.map(({ x, y }) => [x, y]);
export const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));

export function clipLines(lines, box) {
  return lines.flatMap((line) => clipPolyline(toPairs(line), box)).map(toPoints);
}

export function clipRings(rings, box) {
  return rings
    .map((ring) => clipPolygon(toPairs(ring.slice(1)), box))
    .filter((pairs) => pairs.length >= 3)
    .map((pairs) => toPoints([...pairs, pairs[0]]));
}

/** Joins lines whose end points coincide; `options` are those of `joinWays`. */
export function joinLines(lines, options) {
  const ways = lines.map((line) => ({
    nodeIds: line.map(({ x, y }) => `${x},${y}`),
    coordinates: line,
  }));
  return joinWays(ways, options).map(({ coordinates }) => coordinates);
}

function splitRange(range) {
  const [minKey, maxKey] =
    range.maxX - range.minX >= range.maxY - range.minY ? ['minX', 'maxX'] : ['minY', 'maxY'];
  const middle = Math.floor((range[minKey] + range[maxKey]) / 2);
  return [
    { ...range, [maxKey]: middle },
    { ...range, [minKey]: middle + 1 },
  ];
}

/**
 * Yields `{ tile, parts }` for each tile of `range` that `parts` come within `margin` of. Halving
 * the range keeps the work near linear for a long road or a large forest.
 *
 * @param clip `clipLines` or `clipRings`.
 */
export function* sliceIntoTiles(parts, range, margin, clip) {
  const { z, minX, minY, maxX, maxY } = range;
  if (minX === maxX && minY === maxY) {
    yield { tile: { z, x: minX, y: minY }, parts };
    return;
  }
  for (const half of splitRange(range)) {
    const [left, top] = getTileBox({ z, x: half.minX, y: half.minY }, margin);
    const [, , right, bottom] = getTileBox({ z, x: half.maxX, y: half.maxY }, margin);
    const clippedParts = clip(parts, [left, top, right, bottom]);
    if (clippedParts.length > 0) yield* sliceIntoTiles(clippedParts, half, margin, clip);
  }
}
