import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubmitPlaceButton } from '../../community/components/submissions/SubmitPlaceButton.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { IconText } from '../../ui/IconText.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { colors, spacing } from '../../ui/theme.js';
import { ResultCarousel } from './ResultCarousel.js';

function ResultsState({ results, center }) {
  const { t } = useTranslation();
  const { error, isFetching, canLoadMore, loadMore, refetch } = results;

  if (isFetching) return <LoadingState rowCount={1} />;
  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  return (
    <Card style={styles.empty}>
      <IconText icon="map-search-outline" color={colors.cloud}>
        {t('explore.noPlaces')}
      </IconText>
      {canLoadMore ? (
        <Button variant="text" label={t('explore.more')} onPress={loadMore} />
      ) : (
        <SubmitPlaceButton center={center} />
      )}
    </Card>
  );
}

/** The bottom of the full map: the result cards, or the reason why there are none. */
export function MapResults({ explore, selectedPlace, onSelect }) {
  const { origin, results, openPlace } = explore;

  if (!selectedPlace) {
    return (
      <View style={styles.state}>
        <ResultsState results={results} center={origin.center} />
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
  empty: { paddingBottom: spacing.xxs },
});
