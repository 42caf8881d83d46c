import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { colors, radii, shadows, TOUCH_TARGET } from './theme.js';
import { Touchable } from './Touchable.js';

/** An icon-only button. The `floating` variant is a dark disc for use over maps and covers. */
export function IconButton({ icon, variant = 'plain', color, style, ...props }) {
  return (
    <Touchable style={[styles.button, variant === 'floating' && styles.floating, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: { backgroundColor: colors.bar, ...shadows.floating },
});
