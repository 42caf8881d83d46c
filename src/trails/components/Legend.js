import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text.js';
import { radii, spacing } from '../../ui/theme.js';

/** A wrapping row of `{ label, color }` items. */
export function Legend({ items }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.xxs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
