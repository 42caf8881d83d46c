// A frame is `{ left, top, right, bottom }`, each edge as a fraction of the map's width or height.
import { projectToWorld, unprojectFromWorld } from '@embellie/domain/tiles';

export const DEFAULT_FRAME = { left: 0.15, top: 0.12, right: 0.85, bottom: 0.85 };
/** The largest frame, which leaves room for its handles. */
export const FULL_FRAME = { left: 0.045, top: 0.06, right: 0.955, bottom: 0.94 };

export const CORNERS = {
  topLeft: { xEdge: 'left', yEdge: 'top' },
  topRight: { xEdge: 'right', yEdge: 'top' },
  bottomLeft: { xEdge: 'left', yEdge: 'bottom' },
  bottomRight: { xEdge: 'right', yEdge: 'bottom' },
};

const MIN_SIDE = 0.2;
// About 10 m, which keeps the pack paths short.
const BOUNDS_DECIMAL_COUNT = 4;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns `frame` with a corner moved by the fractions `{ x, y }`, within its limits. */
export function moveCorner(frame, cornerName, { x, y }) {
  const { xEdge, yEdge } = CORNERS[cornerName];
  const limits = {
    left: [FULL_FRAME.left, frame.right - MIN_SIDE],
    right: [frame.left + MIN_SIDE, FULL_FRAME.right],
    top: [FULL_FRAME.top, frame.bottom - MIN_SIDE],
    bottom: [frame.top + MIN_SIDE, FULL_FRAME.bottom],
  };
  return {
    ...frame,
    [xEdge]: clamp(frame[xEdge] + x, ...limits[xEdge]),
    [yEdge]: clamp(frame[yEdge] + y, ...limits[yEdge]),
  };
}

/** Returns the bounds under `frame` on a map that shows `[west, south, east, north]`. */
export function computeFrameBounds(frame, [west, south, east, north]) {
  const start = projectToWorld({ lat: north, lon: west });
  const end = projectToWorld({ lat: south, lon: east });
  const toCoordinate = (x, y) =>
    unprojectFromWorld({ x: start.x + x * (end.x - start.x), y: start.y + y * (end.y - start.y) });
  const northWest = toCoordinate(frame.left, frame.top);
  const southEast = toCoordinate(frame.right, frame.bottom);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat].map((degrees) =>
    Number(degrees.toFixed(BOUNDS_DECIMAL_COUNT)),
  );
}
