import { StyleSheet } from 'react-native';

import { spacing } from './theme.js';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  // Buttons in a row share the spare width, so that the longer label does not wrap first.
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  // A button that does not fit beside the previous one goes below it.
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  page: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page,
  },
});
