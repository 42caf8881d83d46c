import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radii, spacing, tones } from './theme.js';

export function Badge({ label, tone = 'neutral', icon, iconColor, style }) {
  const { color, surface } = tones[tone];
  const backgroundColor = tone === 'neutral' ? colors.track : surface;

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={iconColor ?? color} />}
      <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
