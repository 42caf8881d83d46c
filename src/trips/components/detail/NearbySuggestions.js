import { listTripDays, rankSuggestions } from '@embellie/domain/tripPlanning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button.js';
import { ErrorState } from '../../../ui/ErrorState.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { LoadingState } from '../../../ui/LoadingState.js';
import { SectionTitle } from '../../../ui/SectionTitle.js';
import { spacing } from '../../../ui/theme.js';
import { useTripCandidates } from '../../hooks/useTripCandidates.js';
import { SuggestionRow } from './SuggestionRow.js';
import { WiderRadiusOffer } from './WiderRadiusOffer.js';

const PAGE_SIZE = 3;

/** The best places near a day's stops that the trip does not have yet. */
export function NearbySuggestions({ trip, dayIndex, forecastDays, onAdd }) {
  const { t } = useTranslation();
  const { places, isFetching, error, refetch, isPast } = useTripCandidates(trip);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (isPast) return null;

  const title = <SectionTitle title={t('trips.nearby.title')} style={styles.title} />;
  if (!places) {
    return (
      <>
        {title}
        {isFetching || !error ? (
          <LoadingState rowCount={1} />
        ) : (
          <ErrorState isCompact error={error} onRetry={refetch} />
        )}
      </>
    );
  }

  const suggestions = rankSuggestions(trip, listTripDays(trip, forecastDays)[dayIndex], places);
  if (suggestions.length === 0) return <WiderRadiusOffer trip={trip} />;
  return (
    <>
      {title}
      <ListGroup>
        {suggestions.slice(0, shownCount).map((suggestion) => (
          <SuggestionRow
            key={suggestion.place.id}
            {...suggestion}
            dayIndex={dayIndex}
            onAdd={onAdd}
          />
        ))}
        {suggestions.length > shownCount && (
          <Button
            variant="text"
            label={t('trips.nearby.more')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.section },
});
