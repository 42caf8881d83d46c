import { findWiderRadiusKm } from '@embellie/domain/trip';
import { planTrip } from '@embellie/domain/tripPlanning';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../ui/Button.js';
import { EmptyState } from '../../../ui/EmptyState.js';
import { spacing } from '../../../ui/theme.js';
import { useLoadPlanningInput } from '../../hooks/useLoadPlanningInput.js';
import { editTrip } from '../../store/tripActions.js';

/** Shown when the radius holds no place left to add. Widening it also plans a trip with no stops. */
export function WiderRadiusOffer({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const loadPlanningInput = useLoadPlanningInput();
  const [isWidening, setIsWidening] = useState(false);
  const radiusKm = findWiderRadiusKm(trip.radiusKm);
  const area = { radius: trip.radiusKm, destination: trip.destName };

  async function widenRadius() {
    setIsWidening(true);
    const { candidates = [], ...conditions } = await loadPlanningInput({ ...trip, radiusKm });
    const planIfEmpty = (current) =>
      current.stops.length === 0 ? planTrip(current, { candidates, ...conditions }) : current;
    dispatch(editTrip(trip.id, (current) => planIfEmpty({ ...current, radiusKm })));
    setIsWidening(false);
  }

  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={trip.stops.length === 0 ? t('trips.nearby.none') : t('trips.nearby.noMore')}
      message={t('trips.nearby.searched', area)}
    >
      {radiusKm && (
        <Button
          label={t('trips.nearby.widen', { radius: radiusKm })}
          isLoading={isWidening}
          onPress={widenRadius}
          style={styles.button}
        />
      )}
      {trip.categories.length > 0 && (
        <Button
          variant="text"
          label={t('trips.nearby.changeInterests')}
          onPress={() => navigation.navigate('EditTrip', { tripId: trip.id })}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.gap },
});
