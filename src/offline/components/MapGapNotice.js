import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../ui/IconText.js';
import { colors, radii, spacing } from '../../ui/theme.js';

// Clears the map's attribution below, and its round buttons on either side.
const BOTTOM_MARGIN = 28;
const SIDE_MARGIN = 60;

/** Says why a map is empty without a connection. `gap` comes from `describeCoverage`. */
export function MapGapNotice({ gap, mapPadding }) {
  const { t } = useTranslation();
  if (!gap) return null;

  return (
    <View style={[styles.container, { bottom: mapPadding.bottom + BOTTOM_MARGIN }]}>
      <IconText icon="cloud-off-outline" variant="caption" color={colors.text} style={styles.pill}>
        {t(`offline.gaps.${gap}`)}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.row,
    backgroundColor: colors.overlay,
  },
});
