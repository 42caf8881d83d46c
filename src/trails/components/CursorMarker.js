import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapMarker } from '../../map/MapMarker.js';
import { colors, radii } from '../../ui/theme.js';

/** The point of the track under the profile's cursor. */
export function CursorMarker({ coordinate }) {
  const { t } = useTranslation();

  return (
    <MapMarker coordinate={coordinate} zIndex={2} accessibilityLabel={t('trails.profile.cursor')}>
      <View style={styles.halo}>
        <View style={styles.disc} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 6, borderRadius: radii.round, backgroundColor: colors.positionHalo },
  disc: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.primary,
    backgroundColor: colors.white,
  },
});
