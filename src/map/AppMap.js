import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext.js';
import { IconText } from '../ui/IconText.js';
import { colors, spacing } from '../ui/theme.js';
import { MapAttribution } from './MapAttribution.js';
import { MapCanvas } from './MapCanvas.js';

/**
 * The app's map. It fills its parent unless `style` sizes it; MapCanvas documents the other props.
 *
 * @param padding `{ top, right, bottom, left }`, the edges that other views cover.
 * @param attributionSide `left` or `right`.
 * @param overlay a view drawn over the map and under its attribution.
 */
export function AppMap({ style, padding, attributionSide = 'right', overlay, ...canvasProps }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const mapPadding = { top: 0, right: 0, bottom: 0, left: 0, ...padding };

  if (!map.isAvailable) {
    return (
      <View style={[style ?? styles.fill, styles.unavailable]}>
        <IconText icon="map-marker-off-outline">{t('map.unavailable')}</IconText>
      </View>
    );
  }
  return (
    <View style={[style ?? styles.fill, styles.map]}>
      <MapCanvas mapPadding={mapPadding} {...canvasProps} />
      {overlay}
      <MapAttribution style={{ bottom: mapPadding.bottom, [attributionSide]: spacing.sm }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.section,
    backgroundColor: colors.card,
  },
});
