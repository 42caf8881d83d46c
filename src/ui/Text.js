import { Text as NativeText } from 'react-native';

import { typography } from './theme.js';

const MAX_FONT_SCALE = 2;

/** Text in one of the `typography` variants. */
export function Text({ variant = 'body', color, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], color && { color }, align && { textAlign: align }, style]}
      {...props}
    />
  );
}
