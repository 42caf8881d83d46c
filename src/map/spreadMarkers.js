import { projectToWorld, TILE_POINT_SIZE, unprojectFromWorld } from '@embellie/domain/tiles';
import { listBoundsCorners } from './regions.js';

const SHIFT_DISTANCES = [12, 24, 36];
const DIRECTION_COUNT = 8;
// Keeps a moved marker clear of the map's edges and its attribution.
const EDGE_MARGIN = 28;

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
 * points). One that would cover an earlier marker moves aside, if the viewport has room nearby.
 */
export function spreadMarkers(markers, { zoom, bounds }) {
  const worldSize = TILE_POINT_SIZE * 2 ** zoom;
  function toPoint(coordinate) {
    const { x, y } = projectToWorld(coordinate);
    return { x: x * worldSize, y: y * worldSize };
  }
  const [southWest, northEast] = listBoundsCorners(bounds).map(toPoint);
  const isInView = ({ x, y }) =>
    Math.min(x - southWest.x, northEast.x - x, y - northEast.y, southWest.y - y) >= EDGE_MARGIN;
  const placedDiscs = [];
  const isFree = (disc) => !placedDiscs.some((placedDisc) => areOverlapping(placedDisc, disc));

  return markers.map(({ coordinate, size }) => {
    const disc = { ...toPoint(coordinate), size };
    const shiftDisc = ({ dx, dy }) => ({ x: disc.x + dx, y: disc.y + dy, size });
    const shiftedDisc = isFree(disc)
      ? undefined
      : SHIFTS.map(shiftDisc).filter(isInView).find(isFree);
    placedDiscs.push(shiftedDisc ?? disc);
    if (!shiftedDisc) return coordinate;
    return unprojectFromWorld({ x: shiftedDisc.x / worldSize, y: shiftedDisc.y / worldSize });
  });
}
