import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, spacing } from './theme.js';

/** True inside a Sheet, which moves above the keyboard only for its own text input. */
export const IsInSheetContext = createContext(false);

/** The bordered text input behind TextField and SearchField. */
export function InputBox({ leading, trailing, hasError, onFocus, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <Input
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.bar,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: spacing.gap,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
