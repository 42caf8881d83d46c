import { convertScreenToLatLng, transformCamera } from './projection.js';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM = 300;
const WHEEL_IDLE_MS = 150;

const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

/** Returns the midpoint of one or two pointers, and the distance between them (1 for one). */
function summarizePointers([first, second = first]) {
  const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { center, spread: Math.max(1, measureDistance(first, second)) };
}

/**
 * Pans by drag and zooms by pinch, wheel or double click. `getProps` returns the MapView's current
 * props. Returns a function that removes the listeners.
 */
export function attachGestures(element, controller, getProps) {
  const pointers = new Map();
  let isDragging = false;
  let wheelTimer = null;

  function getPoint({ clientX, clientY }) {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function createMapEvent(point) {
    const { camera, frame } = controller.getState();
    return { nativeEvent: { coordinate: convertScreenToLatLng(camera, frame, point) } };
  }

  function computeCamera(from, to, zoomDelta) {
    const { camera, frame } = controller.getState();
    return transformCamera(camera, frame, { from, to, zoom: camera.zoom + zoomDelta });
  }

  function handlePointerDown(event) {
    if (event.target.closest('[data-draggable]')) return;
    if (pointers.size === 0) isDragging = false;
    pointers.set(event.pointerId, getPoint(event));
  }

  function handlePointerMove(event) {
    if (!pointers.has(event.pointerId) || !getProps().scrollEnabled) return;
    const point = getPoint(event);
    isDragging ||= measureDistance(point, pointers.get(event.pointerId)) > DRAG_THRESHOLD_PX;
    if (!isDragging) return;

    element.setPointerCapture(event.pointerId);
    const before = summarizePointers([...pointers.values()]);
    pointers.set(event.pointerId, point);
    const after = summarizePointers([...pointers.values()]);
    const zoomDelta = Math.log2(after.spread / before.spread);
    controller.moveCamera(computeCamera(before.center, after.center, zoomDelta));
    getProps().onPanDrag?.(createMapEvent(point));
  }

  function handlePointerEnd(event) {
    const wasTracked = pointers.delete(event.pointerId);
    if (wasTracked && isDragging && pointers.size === 0) controller.stopCamera();
  }

  function handleClick(event) {
    if (isDragging || event.target.closest('[data-marker]')) return;
    getProps().onPress?.(createMapEvent(getPoint(event)));
  }

  function handleDoubleClick(event) {
    if (!getProps().zoomEnabled) return;
    controller.animateCamera(computeCamera(getPoint(event), getPoint(event), 1));
  }

  function handleWheel(event) {
    if (!getProps().zoomEnabled) return;
    event.preventDefault();
    const point = getPoint(event);
    controller.moveCamera(computeCamera(point, point, -event.deltaY / WHEEL_PX_PER_ZOOM));
    clearTimeout(wheelTimer);
    wheelTimer = setTimeout(controller.stopCamera, WHEEL_IDLE_MS);
  }

  const listeners = {
    pointerdown: handlePointerDown,
    pointermove: handlePointerMove,
    pointerup: handlePointerEnd,
    pointercancel: handlePointerEnd,
    pointerleave: handlePointerEnd,
    click: handleClick,
    dblclick: handleDoubleClick,
    wheel: handleWheel,
  };
  const abortController = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    element.addEventListener(type, listener, { signal: abortController.signal, passive: false });
  }
  return () => abortController.abort();
}
