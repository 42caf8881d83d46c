import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, spacing, typography } from './theme.js';

/** A line of text after a small icon. */
export function IconText({ icon, iconColor, variant = 'secondary', color, style, ...textProps }) {
  const size = typography[variant].fontSize + 2;

  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={size} color={iconColor ?? color ?? colors.muted} />
      <Text variant={variant} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  text: { flexShrink: 1 },
});
