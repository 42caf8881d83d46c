import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitPlaceButton } from '../../community/components/submissions/SubmitPlaceButton.js';
import { PlaceRow } from '../../places/components/PlaceRow.js';
import { Button } from '../../ui/Button.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { spacing } from '../../ui/theme.js';
import { WeatherCredit } from '../../weather/components/WeatherCredit.js';
import { NoResults } from './NoResults.js';

function PagingState({ explore, hasOtherMatches }) {
  const { t } = useTranslation();
  const { places, error, isFetching, canLoadMore, loadMore, refetch } = explore.results;
  const hasPlaces = places.length > 0;

  if (isFetching) return <LoadingState rowCount={hasPlaces ? 1 : 4} />;
  if (error) {
    return (
      <ErrorState
        isCompact={hasPlaces || hasOtherMatches}
        error={error}
        onRetry={canLoadMore ? loadMore : refetch}
      />
    );
  }
  if (canLoadMore)
    return <Button variant="secondary" label={t('explore.more')} onPress={loadMore} />;
  if (hasPlaces) return <WeatherCredit />;
  return (
    !hasOtherMatches && (
      <NoResults
        filters={explore.filters}
        center={explore.origin.center}
        onChange={explore.updateFilters}
      />
    )
  );
}

/** What follows the results: their loading, error or empty state, then matches beyond the radius. */
export function ResultListFooter({ explore, hasTowns }) {
  const { t } = useTranslation();
  const distantPlaces = (explore.query && explore.results.firstPage?.outOfRadiusPlaces) || [];
  const hasDistantPlaces = distantPlaces.length > 0;
  const isAfterResults = explore.results.places.length > 0 || hasTowns || hasDistantPlaces;

  return (
    <View style={styles.footer}>
      <PagingState explore={explore} hasOtherMatches={hasTowns || hasDistantPlaces} />
      {hasDistantPlaces && <SectionTitle title={t('explore.furtherAway')} />}
      {distantPlaces.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={explore.openPlace} />
      ))}
      {isAfterResults && <SubmitPlaceButton center={explore.origin.center} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
