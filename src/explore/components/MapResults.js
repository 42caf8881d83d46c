import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/Banner.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { TextLink } from '../../ui/TextLink.js';
import { spacing } from '../../ui/theme.js';
import { ResultCarousel } from './ResultCarousel.js';

function ResultsState({ results }) {
  const { t } = useTranslation();
  const { error, isFetching, canLoadMore, loadMore, refetch } = results;

  if (isFetching) return <LoadingState rowCount={1} />;
  if (error) return <ErrorState isCompact isOffline={error.code === 'offline'} onRetry={refetch} />;
  return (
    <Banner
      icon="map-search-outline"
      message={t('explore.noPlaces')}
      action={canLoadMore && <TextLink label={t('explore.more')} onPress={loadMore} />}
    />
  );
}

/** The bottom of the full map: the result cards, or the reason why there are none. */
export function MapResults({ explore, selectedPlace, onSelect }) {
  const { results, openPlace } = explore;

  if (!selectedPlace) {
    return (
      <View style={styles.state}>
        <ResultsState results={results} />
      </View>
    );
  }
  return (
    <ResultCarousel
      places={results.places}
      selectedPlace={selectedPlace}
      onSelect={onSelect}
      onOpen={openPlace}
      onEndReached={() => !results.error && results.loadMore()}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.page },
});
