import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, iconColor, isSelected = false, hasMenu, style, ...props }) {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant="label">{label}</Text>
      {hasMenu && <Icon name="chevron-down" size={16} color={colors.muted} style={styles.arrow} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    minHeight: 36,
    paddingHorizontal: spacing.gap - 1,
    borderRadius: radii.map,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  arrow: { marginHorizontal: -spacing.xxs - 1 },
});
