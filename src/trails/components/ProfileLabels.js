import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text.js';
import { colors, typography } from '../../ui/theme.js';
import { useTrailFormatters } from '../hooks/useTrailFormatters.js';

export const DISTANCE_AXIS_HEIGHT = 20;
const DISTANCE_LABEL_WIDTH = 40;

/** The axis labels of a `chart`, over a box that includes the distance axis. */
export const ProfileLabels = memo(function ProfileLabels({ chart, distanceM }) {
  const { formatElevation, formatNumber, formatTrailKm } = useTrailFormatters();
  const renderLabel = (text, style) => (
    <Text key={text} allowFontScaling={false} variant="caption" style={[styles.label, style]}>
      {text}
    </Text>
  );

  return (
    <View aria-hidden style={styles.overlay}>
      {chart.labelledElevations.map((ele) =>
        renderLabel(formatElevation(ele), [
          styles.elevation,
          { top: chart.toY(ele) - typography.caption.lineHeight },
        ]),
      )}
      {chart.distanceTicks.map((tickM) =>
        renderLabel(formatNumber(tickM / 1000, 2), [
          styles.distance,
          tickM > 0 && [styles.centered, { left: chart.toX(tickM) - DISTANCE_LABEL_WIDTH / 2 }],
        ]),
      )}
      {renderLabel(formatTrailKm(distanceM / 1000), [styles.distance, styles.total])}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute' },
  elevation: { left: 0, borderRadius: 4, backgroundColor: colors.cardVeil },
  distance: { bottom: 0 },
  centered: { width: DISTANCE_LABEL_WIDTH, textAlign: 'center' },
  total: { right: 0 },
});
