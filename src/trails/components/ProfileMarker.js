import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon.js';
import { colors, radii } from '../../ui/theme.js';

const SIZE = 18;

/** A disc centred on `x`, `y` of the profile. */
export function ProfileMarker({ x, y, color, borderColor = colors.white, icon }) {
  const position = { left: x - SIZE / 2, top: y - SIZE / 2 };

  return (
    <View
      style={[
        styles.disc,
        icon && styles.iconDisc,
        position,
        { backgroundColor: color, borderColor },
      ]}
    >
      {icon && <Icon name={icon} size={11} color={colors.white} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderWidth: 3,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  iconDisc: { borderWidth: 1.5 },
});
