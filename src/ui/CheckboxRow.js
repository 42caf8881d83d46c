import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { colors, TOUCH_TARGET } from './theme.js';
import { Touchable } from './Touchable.js';

export function CheckboxRow({ label, isChecked, onChange, style }) {
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layout.row, styles.row, style]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? colors.success : colors.muted}
      />
      <Text style={layout.fill}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
});
