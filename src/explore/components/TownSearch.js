import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../../ui/ErrorState.js';
import { IconText } from '../../ui/IconText.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { SearchField } from '../../ui/SearchField.js';
import { colors, spacing } from '../../ui/theme.js';
import { useSearchQuery } from '../hooks/useSearchQuery.js';
import { useTownSearch } from '../hooks/useTownSearch.js';
import { TownRow } from './TownRow.js';

function TownResults({ query, biasPosition, onSelect }) {
  const { t } = useTranslation();
  const { towns, isFetching, error, refetch } = useTownSearch(query, biasPosition);

  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (towns.length > 0) {
    return (
      <ListGroup>
        {towns.map((town) => (
          <TownRow key={town.id} town={town} onPress={onSelect} />
        ))}
      </ListGroup>
    );
  }
  if (isFetching) {
    return <ActivityIndicator color={colors.link} accessibilityLabel={t('common.loading')} />;
  }
  return <IconText icon="map-search-outline">{t('explore.noTowns', { query })}</IconText>;
}

/**
 * A field that finds a town. `children` show in place of results until a search starts, and
 * `renderOtherResults(query)` follows the towns.
 */
export function TownSearch({
  onSelect,
  biasPosition,
  placeholder,
  autoFocus,
  renderOtherResults,
  children,
}) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useSearchQuery(text);

  return (
    <View style={styles.search}>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={placeholder ?? t('explore.searchTown')}
        autoFocus={autoFocus}
      />
      {query ? (
        <TownResults query={query} biasPosition={biasPosition} onSelect={onSelect} />
      ) : (
        children
      )}
      {Boolean(query) && renderOtherResults?.(query)}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.gap },
});
