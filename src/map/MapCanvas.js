import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MapGapNotice } from '../offline/components/MapGapNotice.js';
import { useOfflineCoverage } from '../offline/hooks/useOfflineCoverage.js';
import { useServices } from '../services/ServicesContext.js';
import { getBaseMapProps } from './baseMapProps.js';
import { MapContext } from './MapContext.js';
import { computeFitBounds, fromLatLng, toRegion, toViewport } from './regions.js';
import { useMapCamera } from './useMapCamera.js';
import { useTileLayer } from './useTileLayer.js';

const FRANCE_BOUNDS = [-5.2, 41.3, 9.6, 51.1];

/** Fits the camera to `coordinates` when the map becomes ready, then whenever the array changes. */
function useAutomaticFit(camera, coordinates, isReady) {
  const hasFittedRef = useRef(false);
  const fitCamera = useEffectEvent(() => {
    camera.fitCoordinates(coordinates, { isAnimated: hasFittedRef.current });
    hasFittedRef.current = true;
  });

  useEffect(() => {
    if (isReady && coordinates) fitCamera();
  }, [isReady, coordinates]);
}

/**
 * The injected MapView with its tile layer.
 *
 * @param ref receives `fitBounds`, `fitCoordinates` and `moveCamera`.
 * @param fitCoordinates a memoised array that the map keeps in view; else `initialBounds` applies.
 * @param isOutdoor shows our tiles whatever the user's preference.
 * @param isRotatable is required for a camera `heading`, which Apple Maps otherwise ignores.
 * @param onViewportChange receives `{ center, bounds, zoom }` when the camera stops.
 * @param onPan is called while the user drags the map.
 * @param onPress receives the pressed coordinate.
 */
export function MapCanvas({ ref, initialBounds, fitCoordinates, mapPadding, children, ...props }) {
  const { isInteractive = true, isOutdoor, isRotatable } = props;
  const { onReady, onViewportChange, onPan, onPress } = props;
  const { MapView, UrlTile } = useServices().map;
  const mapRef = useRef(null);
  const [initialRegion] = useState(() =>
    toRegion(
      fitCoordinates?.length ? computeFitBounds(fitCoordinates) : (initialBounds ?? FRANCE_BOUNDS),
    ),
  );
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  // Android loses children added before `onMapReady`, and cannot fit a map that has no size.
  const isReady = isMapLoaded && size.width > 0;
  const camera = useMapCamera(mapRef, size.height);
  const context = useMemo(
    () => ({ camera, viewport: toViewport(region, size.width) }),
    [camera, region, size.width],
  );
  const { maxZoom: offlineMaxZoom, gap } = useOfflineCoverage(context.viewport);
  const { key: tileLayerKey, tileProps } = useTileLayer({ isOutdoor, offlineMaxZoom });

  useImperativeHandle(ref, () => camera, [camera]);
  useAutomaticFit(camera, fitCoordinates, isReady);

  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (isReady) notifyReady();
  }, [isReady]);

  function handleRegionChange(nextRegion) {
    setRegion(nextRegion);
    onViewportChange?.(toViewport(nextRegion, size.width));
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <>
      <MapView
        ref={mapRef}
        {...getBaseMapProps({ hasTileLayer: tileProps !== null, isInteractive, isRotatable })}
        initialRegion={initialRegion}
        mapPadding={isReady ? mapPadding : undefined}
        onMapReady={() => setIsMapLoaded(true)}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        onRegionChangeComplete={handleRegionChange}
        onPanDrag={onPan && (() => onPan())}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {isReady && (
          // iOS stacks later overlays on top, so lines remount together with the tile layer.
          <MapContext key={tileLayerKey} value={context}>
            {tileProps && <UrlTile {...tileProps} />}
            {children}
          </MapContext>
        )}
      </MapView>
      {isReady && <MapGapNotice gap={gap} mapPadding={mapPadding} />}
    </>
  );
}
