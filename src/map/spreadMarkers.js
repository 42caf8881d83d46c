import { projectToWorld, TILE_POINT_SIZE, unprojectFromWorld } from '@embellie/domain/tiles';

const SHIFT_DISTANCES = [12, 24, 36];
const DIRECTION_COUNT = 8;

/** The shifts that a marker can take, in points, shortest first. */
const SHIFTS = SHIFT_DISTANCES.flatMap((distance) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { dx: distance * Math.cos(angle), dy: distance * Math.sin(angle) };
  }),
);

const areOverlapping = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y) < (first.size + second.size) / 2;

/**
 * Returns the coordinate at which to draw each of `markers` (`{ coordinate, size }`, a disc of `size`
 * points) at `zoom`. One that would cover an earlier marker moves aside, if there is room nearby.
 */
export function spreadMarkers(markers, zoom) {
  const worldSize = TILE_POINT_SIZE * 2 ** zoom;
  const placedDiscs = [];
  const isFree = (disc) => !placedDiscs.some((placedDisc) => areOverlapping(placedDisc, disc));

  return markers.map(({ coordinate, size }) => {
    const { x, y } = projectToWorld(coordinate);
    const disc = { x: x * worldSize, y: y * worldSize, size };
    const shiftDisc = ({ dx, dy }) => ({ x: disc.x + dx, y: disc.y + dy, size });
    const shiftedDisc = isFree(disc) ? undefined : SHIFTS.map(shiftDisc).find(isFree);
    placedDiscs.push(shiftedDisc ?? disc);
    if (!shiftedDisc) return coordinate;
    return unprojectFromWorld({ x: shiftedDisc.x / worldSize, y: shiftedDisc.y / worldSize });
  });
}
