import { useContext, useState } from 'react';

import { convertScreenToLatLng, convertWorldToScreen, toWorld } from './projection.js';
import { ViewContext } from './ViewContext.js';

const MARKER_Z_INDEX = 100;

/** Returns the marker's screen point, which follows the pointer during a drag, and its handlers. */
function useMarkerDrag({ coordinate, onDrag, onDragEnd }) {
  const { camera, frame } = useContext(ViewContext);
  const [drag, setDrag] = useState(null);
  const point = drag?.point ?? convertWorldToScreen(camera, frame, toWorld(coordinate));

  const createDragEvent = (target) => ({
    nativeEvent: { coordinate: convertScreenToLatLng(camera, frame, target) },
  });

  function onPointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ point, offset: { x: point.x - event.clientX, y: point.y - event.clientY } });
  }

  function onPointerMove(event) {
    if (!drag) return;
    const target = { x: event.clientX + drag.offset.x, y: event.clientY + drag.offset.y };
    setDrag({ ...drag, point: target });
    onDrag?.(createDragEvent(target));
  }

  function onLostPointerCapture() {
    onDragEnd?.(createDragEvent(point));
    setDrag(null);
  }

  const dragProps = { 'data-draggable': true, onPointerDown, onPointerMove, onLostPointerCapture };
  return { point, dragProps };
}

export function Marker({ anchor, zIndex = 0, rotation = 0, flat, draggable, ...props }) {
  const { camera } = useContext(ViewContext);
  const { point, dragProps } = useMarkerDrag(props);
  const [anchorX, anchorY] = [anchor.x * 100, anchor.y * 100];
  const angle = flat ? rotation - camera.heading : rotation;

  return (
    <div
      data-marker
      role={props.onPress ? 'button' : 'img'}
      aria-label={props.accessibilityLabel}
      aria-hidden={props['aria-hidden']}
      onClick={props.onPress}
      {...(draggable && dragProps)}
      style={{
        position: 'absolute',
        left: point.x,
        top: point.y,
        width: 'max-content',
        zIndex: MARKER_Z_INDEX + zIndex,
        cursor: 'pointer',
        touchAction: 'none',
        transformOrigin: `${anchorX}% ${anchorY}%`,
        transform: `translate(${-anchorX}%, ${-anchorY}%) rotate(${angle}deg)`,
      }}
    >
      {props.children}
    </div>
  );
}
