import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { layout } from './layout.js';
import { Text } from './Text.js';
import { colors, TOUCH_TARGET } from './theme.js';
import { Touchable } from './Touchable.js';

/** A checkbox beside its `label`, or beside `children` when it needs more than one line. */
export function CheckboxRow({ label, isChecked, onChange, style, children }) {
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
      <View style={layout.fill}>{children ?? <Text>{label}</Text>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
});
