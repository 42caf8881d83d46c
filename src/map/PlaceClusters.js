import { memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../ui/theme.js';
import { createClusterIndex, listMarkers } from './clusters.js';
import { DiscMarker } from './DiscMarker.js';
import { MapContext } from './MapContext.js';
import { PlaceMarker } from './PlaceMarker.js';

/**
 * The clustered markers of `places`. The selected place is never inside a cluster. Pressing a
 * cluster zooms in until it splits, unless `onClusterPress` is given.
 */
export const PlaceClusters = memo(function PlaceClusters(props) {
  const { places, selectedPlace, onPlacePress, onClusterPress } = props;
  const { t } = useTranslation();
  const { viewport, camera } = useContext(MapContext);
  const selectedId = selectedPlace?.id;
  const index = useMemo(
    () => createClusterIndex(places.filter(({ id }) => id !== selectedId)),
    [places, selectedId],
  );

  function expandCluster({ clusterId, coordinate }) {
    const zoom = Math.max(index.getClusterExpansionZoom(clusterId), viewport.zoom + 1);
    camera.moveCamera({ center: coordinate, zoom });
  }

  return (
    <>
      {listMarkers(index, viewport).map((marker) =>
        marker.place ? (
          <PlaceMarker key={marker.key} place={marker.place} onPress={onPlacePress} />
        ) : (
          <DiscMarker
            key={marker.key}
            coordinate={marker.coordinate}
            text={marker.placeCount}
            color={colors.card}
            haloColor={colors.clusterHalo}
            size={34}
            zIndex={1}
            accessibilityLabel={t('map.cluster', { count: marker.placeCount })}
            onPress={onClusterPress ?? (() => expandCluster(marker))}
          />
        ),
      )}
      {selectedPlace && <PlaceMarker isSelected place={selectedPlace} onPress={onPlacePress} />}
    </>
  );
});
