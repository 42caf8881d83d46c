import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from './theme.js';

/** A horizontal list of chips that scrolls to the screen edges, through its parent's padding. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps the chips' hit slop inside the scroll view.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.page,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm - 2, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
});
