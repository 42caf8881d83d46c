import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '../../map/MapMarker.js';
import { Icon } from '../../ui/Icon.js';
import { colors, radii, shadows, spacing } from '../../ui/theme.js';

// Each step redraws the marker, which is a bitmap on Android.
const ROTATION_STEP_DEGREES = 15;

/** The user, as an arrow turned by `rotation` degrees clockwise from the top of the screen. */
export function HeadingMarker({ coordinate, rotation }) {
  const { t } = useTranslation();
  const rotate = `${Math.round(rotation / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES}deg`;

  return (
    <MapMarker
      coordinate={coordinate}
      appearanceKey={rotate}
      zIndex={5}
      accessibilityLabel={t('map.userPosition')}
    >
      <View style={styles.halo}>
        <View style={styles.disc}>
          <View style={{ transform: [{ rotate }] }}>
            <Icon name="navigation" size={26} color={colors.primary} />
          </View>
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
