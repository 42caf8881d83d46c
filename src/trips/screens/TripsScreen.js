import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';
import { useSignedInAction } from '../../account/hooks/useSignedInAction.js';
import { useToday } from '../../services/useToday.js';
import { Button } from '../../ui/Button.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { layout } from '../../ui/layout.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { colors } from '../../ui/theme.js';
import { buildTripListRows } from '../buildTripListRows.js';
import { TripListRow } from '../components/TripListRow.js';
import { TripsEmptyState } from '../components/TripsEmptyState.js';
import { TripSyncStatus } from '../components/TripSyncStatus.js';
import { useTripPull } from '../hooks/useTripPull.js';
import { selectTrips } from '../store/tripsSlice.js';

export function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const trips = useSelector(selectTrips);
  const pull = useTripPull();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const openWizard = useSignedInAction(() => navigation.navigate('NewTrip'));
  const openTrip = useCallback(
    (tripId) => navigation.navigate('TripDetail', { tripId }),
    [navigation],
  );
  // Until a pull succeeds, a device without trips cannot tell that the account has none.
  const isKnownEmpty = trips.length === 0 && (pull.isUninitialized || Boolean(pull.currentData));
  // Shown during the first pull, the button would vanish under a finger when the list is empty.
  const hasHeaderAction = trips.length > 0 || (pull.isError && !isKnownEmpty);

  async function refresh() {
    if (pull.isUninitialized) return;
    setIsRefreshing(true);
    await pull.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (isKnownEmpty) return <TripsEmptyState onNewTrip={openWizard} />;
    if (pull.isFetching) return <LoadingState rowCount={3} />;
    return <ErrorState error={pull.error} onRetry={pull.refetch} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('trips.title')}>
          {hasHeaderAction && (
            <Button
              icon="plus"
              label={t('trips.newTripShort')}
              accessibilityLabel={t('trips.newTrip')}
              onPress={() => openWizard()}
            />
          )}
        </ScreenHeader>
      }
    >
      {trips.length > 0 && <TripSyncStatus pull={pull} />}
      <FlatList
        data={buildTripListRows(trips, today)}
        renderItem={({ item }) => <TripListRow row={item} today={today} onOpenTrip={openTrip} />}
        ListEmptyComponent={renderEmptyList()}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={layout.page}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.muted} />
        }
      />
    </Screen>
  );
}
