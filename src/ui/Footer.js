import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout.js';
import { colors, spacing } from './theme.js';

/** A row of actions fixed above the home indicator. */
export function Footer({ children, style }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gap);

  return <View style={[layout.row, styles.footer, { paddingBottom }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
});
