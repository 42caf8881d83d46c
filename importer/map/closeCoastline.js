import { computeRingArea, isSamePoint, listCorners } from './geometry.js';

const SIDE_COUNT = 4;

export function isRing(line) {
  return isSamePoint(line[0], line.at(-1));
}

/**
 * Projects a point on the nearest side of `box`. `position` runs clockwise along the boundary,
 * from 0 at the top left corner, and grows by 1 on each side.
 */
export function projectOnBoundary({ x, y }, [minX, minY, maxX, maxY]) {
  const fractionX = (x - minX) / (maxX - minX);
  const fractionY = (y - minY) / (maxY - minY);
  return [
    { distance: y - minY, position: fractionX, point: { x, y: minY } },
    { distance: maxX - x, position: 1 + fractionY, point: { x: maxX, y } },
    { distance: maxY - y, position: 3 - fractionX, point: { x, y: maxY } },
    { distance: x - minX, position: 4 - fractionY, point: { x: minX, y } },
  ].reduce((nearest, side) => (side.distance < nearest.distance ? side : nearest));
}

function measureClockwise(fromPosition, toPosition) {
  return (toPosition - fromPosition + SIDE_COUNT) % SIDE_COUNT;
}

function listCornersBetween(fromPosition, toPosition, box) {
  const corners = listCorners(box);
  const endPosition = fromPosition + measureClockwise(fromPosition, toPosition);
  const passedCorners = [];
  for (let corner = Math.floor(fromPosition) + 1; corner <= endPosition; corner += 1) {
    passedCorners.push(corners[corner % SIDE_COUNT]);
  }
  return passedCorners;
}

/** Follows each line to its exit, then the boundary clockwise to the next line's entry. */
function closeOpenLines(lines, box) {
  const unusedCrossings = new Set(
    lines.map((line) => ({
      line,
      entry: projectOnBoundary(line[0], box),
      exit: projectOnBoundary(line.at(-1), box),
    })),
  );
  const rings = [];
  for (const first of unusedCrossings) {
    const pieces = [];
    let crossing = first;
    do {
      const { line, entry, exit } = crossing;
      const measureGap = (other) => measureClockwise(exit.position, other.entry.position);
      unusedCrossings.delete(crossing);
      crossing = [...unusedCrossings].reduce(
        (nearest, other) => (measureGap(other) < measureGap(nearest) ? other : nearest),
        first,
      );
      const corners = listCornersBetween(exit.position, crossing.entry.position, box);
      pieces.push(entry.point, line, exit.point, corners);
    } while (crossing !== first);
    rings.push([...pieces.flat(), first.entry.point]);
  }
  return rings;
}

/**
 * Returns the rings of the part of `box` that lies on the right of `lines`, which is the sea for
 * OpenStreetMap coastlines. Outer rings run clockwise and holes anticlockwise.
 *
 * @param lines at least one line within `box`. An end inside the box continues to the nearest side.
 */
export function closeCoastline(lines, box) {
  const rings = lines.filter(isRing);
  const openLines = lines.filter((line) => !isRing(line));
  if (openLines.length > 0) return [...closeOpenLines(openLines, box), ...rings];
  // The largest ring is inside no other, so its direction tells what surrounds the rings.
  const largestArea = rings
    .map(computeRingArea)
    .reduce((largest, area) => (Math.abs(area) > Math.abs(largest) ? area : largest));
  const corners = listCorners(box);
  return largestArea < 0 ? [[...corners, corners[0]], ...rings] : rings;
}
