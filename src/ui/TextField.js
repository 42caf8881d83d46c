import { StyleSheet, View } from 'react-native';

import { InputBox } from './InputBox.js';
import { Text } from './Text.js';
import { colors, spacing } from './theme.js';

/** A labelled text input, with its `error` or else its `hint` below. */
export function TextField({ label, error, hint, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text aria-hidden variant="label" color={colors.muted}>
          {label}
        </Text>
      )}
      <InputBox accessibilityLabel={label} hasError={Boolean(error)} {...inputProps} />
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color={colors.dangerText}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
});
