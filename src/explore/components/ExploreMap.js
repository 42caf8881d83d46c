import { computeCircleBounds } from '@embellie/domain/geo';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '../../map/AppMap.js';
import { MapLayerButton } from '../../map/MapLayerButton.js';
import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { colors, radii, shadows, spacing } from '../../ui/theme.js';
import { useResultCoordinates } from '../hooks/useResultCoordinates.js';
import { MapResults } from './MapResults.js';
import { ResultMarkers } from './ResultMarkers.js';
import { SearchControls } from './SearchControls.js';
import { SearchResults } from './SearchResults.js';

const FRAMED_PLACE_COUNT = 30;
const CONTROLS_HEIGHT = 112;
const CAROUSEL_HEIGHT = 144;

export function ExploreMap({ explore }) {
  const { t } = useTranslation();
  const { origin, filters, results, searchField } = explore;
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const viewportRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const [hasPanned, setHasPanned] = useState(false);
  const resultCoordinates = useResultCoordinates(explore, FRAMED_PLACE_COUNT);
  const selectedPlace = results.places.find(({ id }) => id === selectedId) ?? results.places[0];
  const selectMarker = useCallback((place) => setSelectedId(place.id), []);

  function selectCard(place) {
    setSelectedId(place.id);
    mapRef.current?.moveCamera({ center: place });
  }

  function searchViewport() {
    setHasPanned(false);
    explore.chooseViewport(viewportRef.current);
  }

  async function recenterMap() {
    const position = await explore.choosePosition();
    if (!position) return;
    setHasPanned(false);
    mapRef.current?.moveCamera({ center: position });
  }

  return (
    <View style={layout.fill}>
      <View aria-hidden={searchField.isOpen} style={layout.fill}>
        <AppMap
          ref={mapRef}
          initialBounds={computeCircleBounds(origin.center, filters.radiusKm)}
          fitCoordinates={origin.type === 'area' ? undefined : resultCoordinates}
          padding={{ top: insets.top + CONTROLS_HEIGHT, bottom: CAROUSEL_HEIGHT }}
          onPan={() => setHasPanned(true)}
          onViewportChange={(viewport) => (viewportRef.current = viewport)}
        >
          <ResultMarkers
            explore={explore}
            selectedPlace={selectedPlace}
            onPlacePress={selectMarker}
          />
        </AppMap>
        <StatusBarShade />
        <View style={styles.buttons}>
          <MapLayerButton />
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            accessibilityLabel={t('explore.recenter')}
            onPress={recenterMap}
          />
        </View>
        <View style={styles.results}>
          <MapResults explore={explore} selectedPlace={selectedPlace} onSelect={selectCard} />
        </View>
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          searchField.isOpen ? styles.searchPanel : styles.controls,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        <SearchControls
          explore={explore}
          trailing={
            <Button
              variant="secondary"
              icon="format-list-bulleted"
              label={t('explore.list')}
              onPress={() => explore.setIsMapShown(false)}
            />
          }
        />
        {searchField.isOpen && <SearchResults explore={explore} />}
        {!searchField.isOpen && hasPanned && (
          <Button
            icon="refresh"
            label={t('explore.searchArea')}
            onPress={searchViewport}
            style={styles.searchArea}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  searchPanel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  searchArea: { alignSelf: 'center', borderRadius: radii.round, ...shadows.floating },
  buttons: {
    position: 'absolute',
    right: spacing.page,
    bottom: CAROUSEL_HEIGHT + spacing.section + spacing.sm,
    gap: spacing.sm,
  },
  results: { position: 'absolute', right: 0, bottom: spacing.gap, left: 0 },
});
