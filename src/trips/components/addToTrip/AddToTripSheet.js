import { computeDistanceM } from '@embellie/domain/geo';
import { getTripDestination, getTripPhase } from '@embellie/domain/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { useToday } from '../../../services/useToday.js';
import { ErrorState } from '../../../ui/ErrorState.js';
import { Icon } from '../../../ui/Icon.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { LoadingState } from '../../../ui/LoadingState.js';
import { Sheet } from '../../../ui/Sheet.js';
import { colors, radii } from '../../../ui/theme.js';
import { useStopActions } from '../../hooks/useStopActions.js';
import { useTripPull } from '../../hooks/useTripPull.js';
import { selectTrips } from '../../store/tripsSlice.js';
import { TripCover } from '../TripCover.js';
import { DayPicker } from './DayPicker.js';

/** Lists the trips that are not over, nearest to `place` first, then the chosen trip's days. */
export function AddToTripSheet({ place, onNewTrip, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange, formatLength } = useFormatters();
  const today = useToday();
  const pull = useTripPull();
  const measureDistanceM = (trip) => computeDistanceM(getTripDestination(trip), place);
  const trips = useSelector(selectTrips)
    .filter((trip) => getTripPhase(trip, today) !== 'past')
    .sort((a, b) => measureDistanceM(a) - measureDistanceM(b));
  const [chosenId, setChosenId] = useState(null);
  const selectedTrip = trips.find((trip) => trip.id === chosenId) ?? trips[0];
  // The toast context that this hook needs does not reach inside the sheet's portal.
  const stopActions = useStopActions(selectedTrip ?? {});

  return (
    <Sheet isOpen title={t('trips.add.title')} onClose={onClose}>
      {!selectedTrip && pull.isFetching && <LoadingState rowCount={1} />}
      {!selectedTrip && pull.isError && (
        <ErrorState isCompact error={pull.error} onRetry={pull.refetch} />
      )}
      <ListGroup>
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            role="radio"
            aria-checked={trip === selectedTrip}
            leading={<TripCover trip={trip} style={styles.cover} />}
            title={trip.name}
            subtitle={t('trips.add.tripDetails', {
              dates: formatDateRange(trip.startDate, trip.endDate),
              distance: formatLength(measureDistanceM(trip)),
            })}
            trailing={
              trip === selectedTrip ? (
                <Icon name="radiobox-marked" color={colors.link} />
              ) : (
                <Icon name="radiobox-blank" color={colors.muted} />
              )
            }
            onPress={() => setChosenId(trip.id)}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('trips.newTrip')}
          subtitle={t('trips.add.newTripHint')}
          onPress={onNewTrip}
        />
      </ListGroup>
      {selectedTrip && (
        <DayPicker
          key={selectedTrip.id}
          trip={selectedTrip}
          place={place}
          stopActions={stopActions}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { width: 44, height: 44, borderRadius: radii.badge },
});
