import { isFavourableDay } from '@embellie/domain/weather';
import { useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, RefreshControl, StyleSheet } from 'react-native';

import { layout } from '../../ui/layout.js';
import { colors, spacing } from '../../ui/theme.js';
import { useTownSearch } from '../hooks/useTownSearch.js';
import { ResultListFooter } from './ResultListFooter.js';
import { ResultListHeader } from './ResultListHeader.js';
import { ResultRow } from './ResultRow.js';

const MAX_TOWN_COUNT = 3;

// The weather filter checks each place's exact forecast, so its rows show that one.
const FAVOURABLE_WEATHER_PROPS = {
  isExactForecast: true,
  selectDay: (days) => days.find(isFavourableDay),
};

export function ResultList({ explore }) {
  const { origin, filters, parameters, query, results, openPlace } = explore;
  const towns = useTownSearch(query, origin.center).towns.slice(0, MAX_TOWN_COUNT);
  const listRef = useRef(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const searchKey = JSON.stringify(parameters);
  const weatherProps = filters.favourableWeatherOnly && FAVOURABLE_WEATHER_PROPS;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  async function refreshResults() {
    setIsRefreshing(true);
    await results.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      ref={listRef}
      testID="explore-results"
      data={results.places}
      renderItem={({ item }) => <ResultRow place={item} {...weatherProps} onPress={openPlace} />}
      ListHeaderComponent={<ResultListHeader explore={explore} towns={towns} />}
      ListFooterComponent={<ResultListFooter explore={explore} hasTowns={towns.length > 0} />}
      initialNumToRender={8}
      windowSize={5}
      // Android would detach and reload the header's map each time it scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => !results.error && results.loadMore()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.muted}
          onRefresh={refreshResults}
        />
      }
      contentContainerStyle={[layout.page, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
