import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { useTripPull } from '../hooks/useTripPull.js';
import { selectTrip } from '../store/tripsSlice.js';

/** Renders `children(trip)`, or a whole screen that says why this device does not have the trip. */
export function TripLoader({ tripId, children }) {
  const trip = useSelector((state) => selectTrip(state, tripId));

  return trip ? children(trip) : <MissingTrip />;
}

function MissingTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pull = useTripPull();

  function renderReason() {
    if (pull.isFetching) return <LoadingState />;
    if (pull.isError) {
      return <ErrorState error={pull.error} onRetry={pull.refetch} />;
    }
    return (
      <EmptyState
        icon="bag-suitcase-off-outline"
        title={t('trips.missing.title')}
        message={t('trips.missing.message')}
        actionLabel={t('places.goBack')}
        onAction={() => navigation.popToTop()}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('trips.title')} onBack={navigation.goBack} />}
    >
      {renderReason()}
    </Screen>
  );
}
