import { StyleSheet, View } from 'react-native';

import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { colors, radii, spacing, tones } from './theme.js';

const BORDER_COLORS = { neutral: colors.border, danger: colors.danger };

/** A tinted notice. It is a button with `onPress`, or holds one as `action`. */
export function Banner({ tone = 'neutral', icon, iconColor, title, message, action, ...props }) {
  const { color, surface } = tones[tone];
  const surfaceStyle = { backgroundColor: surface, borderColor: BORDER_COLORS[tone] ?? surface };

  return (
    <Card {...props} style={[layout.row, styles.banner, surfaceStyle, props.style]}>
      {icon && <Icon name={icon} size={24} color={iconColor ?? color} />}
      <View style={layout.fill}>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={tone === 'danger' ? colors.text : color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={colors.cloud}>
            {message}
          </Text>
        )}
      </View>
      {action}
      {props.onPress && <Icon name="chevron-right" color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 54, paddingVertical: spacing.sm, borderRadius: radii.row },
});
