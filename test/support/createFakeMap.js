import { computeBounds } from '@embellie/domain/geo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { fromLatLng, toRegion } from '../../src/map/regions.js';

const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

const createLayer = (testID) =>
  function FakeLayer(props) {
    return <View testID={testID} {...props} />;
  };

/**
 * A `map` service whose components keep their props on views with the test ids `map`,
 * `map-marker`, `map-polyline`, `map-polygon` and `map-tiles`. It records each camera command in
 * `cameraCommands` and the label of each marker render in `markerRenders`.
 */
export function createFakeMap({ isAvailable = true } = {}) {
  const cameraCommands = [];
  const markerRenders = [];

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      setCamera: (camera) => cameraCommands.push({ camera }),
      animateCamera: (camera) => cameraCommands.push({ camera }),
      fitToCoordinates(coordinates) {
        cameraCommands.push({ coordinates });
        props.onRegionChangeComplete(toRegion(computeBounds(coordinates.map(fromLatLng))));
      },
    }));

    const loadMap = useEffectEvent(() => {
      props.onLayout({ nativeEvent: { layout: LAYOUT } });
      props.onMapReady();
    });
    useEffect(() => loadMap(), []);

    return <View testID="map" {...props} />;
  }

  function Marker(props) {
    useEffect(() => {
      markerRenders.push(props.accessibilityLabel);
    });
    return <Pressable testID="map-marker" {...props} />;
  }

  return {
    isAvailable,
    MapView,
    Marker,
    Polyline: createLayer('map-polyline'),
    Polygon: createLayer('map-polygon'),
    UrlTile: createLayer('map-tiles'),
    cameraCommands,
    markerRenders,
  };
}
