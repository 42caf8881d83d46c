import { listBoundsCorners, toLatLng, toViewport } from '../../../src/map/regions.js';
import {
  clampZoom,
  fitCameraToCoordinates,
  interpolateCamera,
  NO_PADDING,
  toWorld,
} from './projection.js';

const DEFAULT_DURATION_MS = 400;

const listRegionCorners = (region) => listBoundsCorners(toViewport(region).bounds).map(toLatLng);

/**
 * Holds the `{ camera, frame, stopCount }` of one map as an external store. `stopCount` increases
 * each time the camera comes to rest. `commands` are the methods of a react-native-maps MapView.
 */
export function createCameraController(initialRegion) {
  const listeners = new Set();
  let state = { camera: null, frame: { width: 0, height: 0, padding: NO_PADDING }, stopCount: 0 };
  let animationId = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  const stopCamera = () => updateState({ stopCount: state.stopCount + 1 });

  function moveCamera(camera) {
    cancelAnimationFrame(animationId);
    updateState({ camera });
  }

  function animateCamera(target, durationMs = DEFAULT_DURATION_MS) {
    const source = state.camera;
    if (!source) return;
    const startTime = performance.now();

    function drawFrame() {
      const progress = durationMs ? Math.min(1, (performance.now() - startTime) / durationMs) : 1;
      moveCamera(interpolateCamera(source, target, 1 - (1 - progress) ** 2));
      if (progress < 1) animationId = requestAnimationFrame(drawFrame);
      else stopCamera();
    }
    drawFrame();
  }

  function mergeCamera({ center, ...changes }) {
    const { x, y, zoom, heading } = { ...state.camera, ...(center && toWorld(center)), ...changes };
    return { x, y, zoom: clampZoom(zoom), heading: heading ?? 0 };
  }

  function updateFrame(changes) {
    const frame = { ...state.frame, ...changes };
    updateState({ frame });
    if (state.camera || frame.width === 0) return;
    moveCamera(fitCameraToCoordinates(frame, listRegionCorners(initialRegion)));
    stopCamera();
  }

  function fitToCoordinates(coordinates, { edgePadding, animated = true } = {}) {
    const target = fitCameraToCoordinates(state.frame, coordinates, edgePadding);
    animateCamera(target, animated ? DEFAULT_DURATION_MS : 0);
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateFrame,
    moveCamera,
    animateCamera,
    stopCamera,
    commands: {
      fitToCoordinates,
      setCamera: (camera) => animateCamera(mergeCamera(camera), 0),
      animateCamera: (camera, options) => animateCamera(mergeCamera(camera), options?.duration),
      animateToRegion: (region, durationMs) =>
        animateCamera(fitCameraToCoordinates(state.frame, listRegionCorners(region)), durationMs),
    },
  };
}
