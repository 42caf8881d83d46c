import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../ui/theme.js';

/** How much of the map above it the panel covers. */
export const PANEL_OVERLAP = radii.card;

export function BottomPanel({ children }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.page);

  return <View style={[styles.panel, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    marginTop: -PANEL_OVERLAP,
    padding: spacing.page,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.bar,
  },
});
