import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text.js';
import { colors, radii, spacing } from '../ui/theme.js';
import { MapMarker } from './MapMarker.js';

const LEFT_ANCHOR = { x: 0, y: 0.5 };

/** A name on a dark label, to the right of `coordinate`. */
export function LabelMarker({ text, ...markerProps }) {
  return (
    <MapMarker anchor={LEFT_ANCHOR} zIndex={3} appearanceKey={text} {...markerProps}>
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
    marginLeft: spacing.card,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.badge,
    backgroundColor: colors.bar,
  },
  text: { fontSize: 12 },
});
