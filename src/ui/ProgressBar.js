import { StyleSheet, View } from 'react-native';

import { colors, radii } from './theme.js';

/** A horizontal bar filled to `progress`, from 0 to 1. */
export function ProgressBar({ progress, color = colors.primary, accessibilityLabel, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { height: '100%' },
});
