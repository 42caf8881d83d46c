import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { colors, radii, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

export function SegmentedControl({ options, value, onChange, accessibilityLabel, style }) {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.accessibilityLabel}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? colors.text : colors.muted} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
});
