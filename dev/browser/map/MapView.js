import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';

import { attachGestures } from './attachGestures.js';
import { createCameraController } from './createCameraController.js';
import { computeRegion, NO_PADDING } from './projection.js';
import { TileLayer } from './TileLayer.js';
import { ViewContext } from './ViewContext.js';

const SURFACE_STYLE = { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' };
const INTERACTIVE_STYLE = { ...SURFACE_STYLE, touchAction: 'none', cursor: 'grab' };

export function MapView({ ref, baseUrlTemplate, initialRegion, style, children, ...props }) {
  const [controller] = useState(() => createCameraController(initialRegion));
  const [isBaseReplaced, setIsBaseReplaced] = useState(false);
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const { camera, frame, stopCount } = state;
  const { top, right, bottom, left } = props.mapPadding ?? NO_PADDING;
  const surfaceRef = useRef(null);

  const getProps = useEffectEvent(() => props);
  const reportRegion = useEffectEvent(() =>
    props.onRegionChangeComplete?.(computeRegion(camera, frame)),
  );

  useImperativeHandle(ref, () => controller.commands, [controller]);
  useEffect(() => attachGestures(surfaceRef.current, controller, () => getProps()), [controller]);
  useLayoutEffect(() => {
    controller.updateFrame({ padding: { top, right, bottom, left } });
  }, [controller, top, right, bottom, left]);
  useEffect(() => {
    if (stopCount > 0) reportRegion();
  }, [stopCount]);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A screen under another one in the stack is hidden and measures 0.
    if (width === 0) return;
    controller.updateFrame({ width, height });
    props.onLayout?.(event);
    if (!camera) props.onMapReady?.();
  }

  return (
    <View testID="map" style={style} onLayout={handleLayout}>
      <div ref={surfaceRef} style={props.scrollEnabled ? INTERACTIVE_STYLE : SURFACE_STYLE}>
        {camera && (
          <ViewContext value={{ camera, frame, setIsBaseReplaced }}>
            {!isBaseReplaced && <TileLayer urlTemplate={baseUrlTemplate} />}
            {children}
          </ViewContext>
        )}
      </div>
    </View>
  );
}
