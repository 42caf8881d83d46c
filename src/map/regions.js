// Conversions between the app's `{ lat, lon }` and `[west, south, east, north]` and the shapes of
// react-native-maps, which appear nowhere outside this directory.
import {
  computeBounds,
  computeCircleBounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@embellie/domain/geo';
import { TILE_POINT_SIZE } from '@embellie/domain/tiles';

const MIN_FIT_RADIUS_KM = 0.3;
const APPLE_CAMERA_FIELD_OF_VIEW_DEGREES = 30;

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const fromLatLng = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

export function listBoundsCorners([west, south, east, north]) {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export function toRegion([west, south, east, north]) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** Returns the `{ center, bounds, zoom }` of a region shown `width` points wide. */
export function toViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, width) {
  return {
    center: { lat: latitude, lon: longitude },
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((360 * width) / (TILE_POINT_SIZE * longitudeDelta)),
  };
}

/** Returns the bounds of `coordinates`, enlarged so that a single point keeps its surroundings. */
export function computeFitBounds(coordinates) {
  const bounds = computeBounds(coordinates);
  const minBounds = computeCircleBounds(fromLatLng(toRegion(bounds)), MIN_FIT_RADIUS_KM);
  return computeBounds([...listBoundsCorners(bounds), ...listBoundsCorners(minBounds)]);
}

export function computeMetresPerPoint(lat, zoom) {
  const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_POINT_SIZE * 2 ** zoom);
}

/** Returns a camera for a map `height` points high. Apple Maps reads `altitude`, not `zoom`. */
export function toCamera({ center, zoom, ...orientation }, height) {
  const camera = { center: toLatLng(center), ...orientation };
  if (zoom === undefined) return camera;

  const visibleHeightM = height * computeMetresPerPoint(center.lat, zoom);
  const halfAngle = (APPLE_CAMERA_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE;
  return { ...camera, zoom, altitude: visibleHeightM / 2 / Math.tan(halfAngle) };
}
