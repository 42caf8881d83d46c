import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { useTrip } from '../hooks/useTrip.js';
import { useTripPull } from '../hooks/useTripPull.js';

/** Renders `children(trip)`, or a whole screen that says why this device does not have the trip. */
export function TripLoader({ tripId, children }) {
  const trip = useTrip(tripId);

  return trip ? children(trip) : <MissingTrip />;
}

function MissingTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pull = useTripPull();

  function renderReason() {
    if (pull.isFetching) return <LoadingState />;
    if (pull.isError) {
      return <ErrorState isOffline={pull.error.code === 'offline'} onRetry={pull.refetch} />;
    }
    return (
      <EmptyState
        icon="bag-suitcase-off-outline"
        title={t('trips.missing.title')}
        message={t('trips.missing.message')}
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
