import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** A bordered surface, which becomes a button when it has `onPress`. */
export function Card({ isPadded = true, isSelected, style, ...props }) {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      aria-selected={isSelected}
      style={[styles.card, isPadded && styles.padded, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.card },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
});
