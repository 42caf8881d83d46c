import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../ui/layout.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { spacing } from '../../ui/theme.js';
import { ListStatus } from './ListStatus.js';

/** Fills a screen with a live `list`, between `header` and `footer`. `empty` is its empty state. */
export function LiveList({ list, renderItem, header, footer, empty, ...listProps }) {
  const paddingBottom = spacing.page + useSafeAreaInsets().bottom;
  const isEmpty = list.isLoaded && list.items.length === 0 && !list.error && !list.hasMore;

  return (
    <FlatList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          {list.staleSince && <OfflineNotice storedAt={list.staleSince} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.section, styles.footer]}>
          {isEmpty ? empty : <ListStatus list={list} />}
          {footer}
        </View>
      }
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, { paddingBottom }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
  footer: { flexGrow: 1 },
});
