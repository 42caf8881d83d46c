import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../ui/layout.js';
import { SearchField } from '../../ui/SearchField.js';
import { TextLink } from '../../ui/TextLink.js';
import { spacing } from '../../ui/theme.js';
import { FilterChips } from './FilterChips.js';

/** The search field over the filter chips. `trailing` sits beside the field while it is closed. */
export function SearchControls({ explore, inputRef, trailing }) {
  const { t } = useTranslation();
  const { searchField, filters, updateFilters } = explore;

  return (
    <View style={styles.controls}>
      <View style={[layout.row, styles.fieldRow]}>
        <SearchField
          ref={inputRef}
          value={searchField.text}
          accessibilityLabel={t('explore.search')}
          placeholder={
            trailing || searchField.isOpen ? t('explore.searchShort') : t('explore.search')
          }
          onChangeText={searchField.setText}
          onFocus={searchField.open}
          onSubmitEditing={searchField.close}
          style={layout.fill}
        />
        {searchField.isOpen ? (
          <TextLink label={t('common.cancel')} onPress={searchField.cancel} />
        ) : (
          trailing
        )}
      </View>
      <FilterChips filters={filters} onChange={updateFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm + 2, paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  fieldRow: { gap: spacing.sm },
});
