import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { radii, tones, TOUCH_TARGET } from '../../ui/theme.js';

export function StatusIcon({ name, tone }) {
  const { color, surface } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: surface }]}>
      <Icon name={name} size={24} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
