import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text.js';
import { colors, radii, spacing } from '../ui/theme.js';
import { MapMarker } from './MapMarker.js';

const ANCHOR_BY_SIDE = { right: { x: 0, y: 0.5 }, left: { x: 1, y: 0.5 } };

/** A name on a dark label, to the `left` or `right` of `coordinate`. */
export function LabelMarker({ text, side = 'right', ...markerProps }) {
  return (
    <MapMarker
      anchor={ANCHOR_BY_SIDE[side]}
      zIndex={3}
      appearanceKey={`${side}/${text}`}
      {...markerProps}
    >
      <View style={styles.label}>
        <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: 168,
    marginHorizontal: spacing.card,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.badge,
    backgroundColor: colors.bar,
  },
  text: { fontSize: 12 },
});
