import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { color: colors.white, backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { color: colors.text, backgroundColor: colors.card, borderColor: colors.border },
  danger: { color: colors.text, backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  text: { color: colors.link, borderColor: colors.transparent },
  dangerText: { color: colors.dangerText, borderColor: colors.transparent },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const { color, ...surface } = VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      isDisabled={Boolean(isDisabled || isLoading)}
      style={[styles.button, surface, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
