import { Text } from './Text.js';
import { colors, TOUCH_TARGET, typography } from './theme.js';
import { Touchable } from './Touchable.js';

export const TEXT_HIT_SLOP = (TOUCH_TARGET - typography.label.lineHeight) / 2;

export function TextLink({ label, ...props }) {
  return (
    <Touchable accessibilityLabel={label} hitSlop={TEXT_HIT_SLOP} {...props}>
      <Text variant="label" color={colors.link}>
        {label}
      </Text>
    </Touchable>
  );
}
