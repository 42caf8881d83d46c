import { computeCircleBounds } from '@embellie/domain/geo';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '../../map/AppMap.js';
import { MapLayerButton } from '../../map/MapLayerButton.js';
import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { spacing } from '../../ui/theme.js';
import { useResultCoordinates } from '../hooks/useResultCoordinates.js';
import { MapResults } from './MapResults.js';
import { MapSearchOverlay } from './MapSearchOverlay.js';
import { ResultMarkers } from './ResultMarkers.js';

const FRAMED_PLACE_COUNT = 30;
const CONTROLS_HEIGHT = 112;
const MIN_RESULTS_HEIGHT = 144;

export function ExploreMap({ explore }) {
  const { t } = useTranslation();
  const { origin, filters, results, searchField } = explore;
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [resultsHeight, setResultsHeight] = useState(0);
  const [selectedId, setSelectedId] = useState(null);
  // A pan counts only until the search moves to another centre.
  const [pannedCenterKey, setPannedCenterKey] = useState(null);
  const centerKey = JSON.stringify(origin.center);
  const hasPanned = pannedCenterKey === centerKey && viewport !== null;
  const bottomPadding = Math.max(MIN_RESULTS_HEIGHT, resultsHeight);
  const resultCoordinates = useResultCoordinates(explore, FRAMED_PLACE_COUNT);
  const selectedPlace = results.places.find(({ id }) => id === selectedId) ?? results.places[0];
  const selectMarker = useCallback((place) => setSelectedId(place.id), []);

  function selectCard(place) {
    setSelectedId(place.id);
    mapRef.current?.moveCamera({ center: place });
  }

  async function recenterMap() {
    const position = await explore.choosePosition();
    if (!position) return;
    setPannedCenterKey(null);
    mapRef.current?.moveCamera({ center: position });
  }

  return (
    <View style={layout.fill}>
      {/* A collapsable view would reparent the native map when `aria-hidden` changes. */}
      <View aria-hidden={searchField.isOpen} collapsable={false} style={layout.fill}>
        <AppMap
          ref={mapRef}
          initialBounds={computeCircleBounds(origin.center, filters.radiusKm)}
          fitCoordinates={origin.type === 'area' ? undefined : resultCoordinates}
          padding={{ top: insets.top + CONTROLS_HEIGHT, bottom: bottomPadding }}
          onPan={() => setPannedCenterKey(centerKey)}
          onViewportChange={setViewport}
        >
          <ResultMarkers
            explore={explore}
            selectedPlace={selectedPlace}
            onPlacePress={selectMarker}
          />
        </AppMap>
        <StatusBarShade />
        <View style={[styles.buttons, { bottom: bottomPadding }]}>
          <MapLayerButton />
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            accessibilityLabel={t('explore.recenter')}
            onPress={recenterMap}
          />
        </View>
        <View
          style={styles.results}
          onLayout={({ nativeEvent }) => setResultsHeight(nativeEvent.layout.height)}
        >
          <MapResults explore={explore} selectedPlace={selectedPlace} onSelect={selectCard} />
        </View>
      </View>
      <MapSearchOverlay
        explore={explore}
        onSearchArea={hasPanned && (() => explore.chooseViewport(viewport))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.page,
    marginBottom: spacing.section + spacing.sm,
    gap: spacing.sm,
  },
  results: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingBottom: spacing.gap },
});
