// A camera is `{ x, y, zoom, heading }`, with its centre in world units (0 to 1). A frame is the
// `{ width, height, padding }` of the map view; the camera's centre shows in its unpadded middle.
import { computeBounds, RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { projectToWorld, TILE_POINT_SIZE, unprojectFromWorld } from '@embellie/domain/tiles';

import { fromLatLng, toLatLng, toRegion } from '../../../src/map/regions.js';

export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export const clampZoom = (zoom) => Math.max(3, Math.min(19, zoom));

export const toWorld = (latLng) => projectToWorld(fromLatLng(latLng));

const getScale = (zoom) => TILE_POINT_SIZE * 2 ** zoom;

function rotatePoint({ x, y }, degrees) {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getFrameCenter({ width, height, padding }) {
  return {
    x: (padding.left + width - padding.right) / 2,
    y: (padding.top + height - padding.bottom) / 2,
  };
}

export function convertWorldToScreen(camera, frame, world) {
  const scale = getScale(camera.zoom);
  const center = getFrameCenter(frame);
  const offset = { x: (world.x - camera.x) * scale, y: (world.y - camera.y) * scale };
  const { x, y } = rotatePoint(offset, -camera.heading);
  return { x: center.x + x, y: center.y + y };
}

export function convertScreenToWorld(camera, frame, point) {
  const scale = getScale(camera.zoom);
  const center = getFrameCenter(frame);
  const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, camera.heading);
  return { x: camera.x + x / scale, y: camera.y + y / scale };
}

export function convertScreenToLatLng(camera, frame, point) {
  return toLatLng(unprojectFromWorld(convertScreenToWorld(camera, frame, point)));
}

/** Returns the camera at `zoom` that shows at the screen point `to` what is now at `from`. */
export function transformCamera(camera, frame, { from, to, zoom }) {
  const zoomedCamera = { ...camera, zoom: clampZoom(zoom) };
  const source = convertScreenToWorld(camera, frame, from);
  const target = convertScreenToWorld(zoomedCamera, frame, to);
  return { ...zoomedCamera, x: camera.x + source.x - target.x, y: camera.y + source.y - target.y };
}

/** Returns the bounds of the frame, less `inset` on each side. */
export function computeVisibleBounds(camera, frame, inset = NO_PADDING) {
  const corners = [inset.left, frame.width - inset.right].flatMap((x) =>
    [inset.top, frame.height - inset.bottom].map((y) => ({ x, y })),
  );
  return computeBounds(
    corners.map((corner) => unprojectFromWorld(convertScreenToWorld(camera, frame, corner))),
  );
}

export function computeRegion(camera, frame) {
  const region = toRegion(computeVisibleBounds(camera, frame, frame.padding));
  return { ...region, ...toLatLng(unprojectFromWorld(camera)) };
}

export function fitCameraToCoordinates(frame, coordinates, margin = NO_PADDING) {
  const [west, south, east, north] = computeBounds(coordinates.map(fromLatLng));
  const topLeft = projectToWorld({ lat: north, lon: west });
  const bottomRight = projectToWorld({ lat: south, lon: east });
  const getInset = (side) => frame.padding[side] + margin[side];
  const scale = Math.min(
    Math.max(1, frame.width - getInset('left') - getInset('right')) / (bottomRight.x - topLeft.x),
    Math.max(1, frame.height - getInset('top') - getInset('bottom')) / (bottomRight.y - topLeft.y),
  );
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    zoom: clampZoom(Math.log2(scale / TILE_POINT_SIZE)),
    heading: 0,
  };
}

export function interpolateCamera(from, to, progress) {
  const interpolate = (name) => from[name] + (to[name] - from[name]) * progress;
  const shortestTurn = ((((to.heading - from.heading) % 360) + 540) % 360) - 180;
  return {
    x: interpolate('x'),
    y: interpolate('y'),
    zoom: interpolate('zoom'),
    heading: from.heading + shortestTurn * progress,
  };
}
