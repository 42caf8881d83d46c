import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoverArt } from './CoverArt.js';
import { colors, radii, spacing } from './theme.js';

// With less room, the full size would push the main action out of view.
const MIN_HEIGHT_FOR_FULL_SIZE = 720;

/** Three overlapping covers, the illustration of welcoming empty states. */
export function CoverFan() {
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;

  return (
    <View style={[styles.fan, isShortScreen && styles.reduced]}>
      <CoverArt category="lake" palette="morning" style={[styles.side, styles.left]} />
      <CoverArt category="other" palette="goldenHour" style={styles.center} />
      <CoverArt category="village" palette="dusk" style={[styles.side, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.section },
  reduced: { marginTop: -44, marginBottom: -24, transform: [{ scale: 0.7 }] },
  center: {
    zIndex: 1,
    width: 168,
    height: 212,
    marginHorizontal: -56,
    borderRadius: radii.map,
    borderWidth: 4,
    borderColor: colors.background,
  },
  side: { width: 124, height: 162, marginTop: spacing.section, borderRadius: radii.card },
  left: { transform: [{ rotate: '-9deg' }] },
  right: { transform: [{ rotate: '9deg' }] },
});
