import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '../../map/MapMarker.js';
import { Icon } from '../../ui/Icon.js';
import { colors, radii, shadows, spacing } from '../../ui/theme.js';

/** The user on a heading-up map. The map turns, so the arrow always points up. */
export function HeadingMarker({ coordinate }) {
  const { t } = useTranslation();

  return (
    <MapMarker coordinate={coordinate} zIndex={5} accessibilityLabel={t('map.userPosition')}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name="navigation" size={26} color={colors.primary} />
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.gap, borderRadius: radii.round, backgroundColor: colors.positionHalo },
  disc: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    ...shadows.marker,
  },
});
