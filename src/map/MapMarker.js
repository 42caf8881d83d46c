import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext.js';
import { fromLatLng, toLatLng } from './regions.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toDragHandler(onMove) {
  return onMove && (({ nativeEvent }) => onMove(fromLatLng(nativeEvent.coordinate)));
}

/**
 * Shows `children` at `coordinate`. Android draws them as a bitmap, so `appearanceKey` must change
 * whenever their appearance does. `anchor` is the fraction of their size that marks the coordinate.
 */
export function MapMarker({ coordinate, anchor = CENTER_ANCHOR, appearanceKey, ...markerProps }) {
  const { isDraggable, onDrag, onDragEnd, onPress, children, ...props } = markerProps;
  const { Marker } = useServices().map;
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Apple Maps ignores `anchor` and takes an offset in points.
  const centerOffset = { x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height };
  const measureChildren = ({ nativeEvent }) => setSize(nativeEvent.layout);

  return (
    <Marker
      key={appearanceKey}
      coordinate={toLatLng(coordinate)}
      anchor={anchor}
      centerOffset={centerOffset}
      draggable={isDraggable}
      stopPropagation
      onPress={onPress && (() => onPress())}
      onDrag={toDragHandler(onDrag)}
      onDragEnd={toDragHandler(onDragEnd)}
      {...props}
    >
      <View collapsable={false} onLayout={anchor === CENTER_ANCHOR ? undefined : measureChildren}>
        {children}
      </View>
    </Marker>
  );
}
