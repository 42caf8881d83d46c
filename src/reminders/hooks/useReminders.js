import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { useForegroundEffect } from '../../services/useForegroundEffect.js';
import { selectTripsById } from '../../trips/store/tripsSlice.js';
import { syncReminders } from '../reminderActions.js';
import { selectReminderSettings } from '../remindersSlice.js';

/** Keeps a reminder scheduled for each upcoming trip, and opens the trip when one is tapped. */
export function useReminders() {
  const { t } = useTranslation();
  const { notifications, errorReporter } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const trips = useSelector(selectTripsById);
  const settings = useSelector(selectReminderSettings);

  const runSync = useCallback(() => {
    dispatch(syncReminders(t)).catch(errorReporter.report);
  }, [t, dispatch, errorReporter]);

  useEffect(runSync, [runSync, trips, settings]);
  // The permission and the time zone can both change while the app is in the background.
  useForegroundEffect(runSync);

  useEffect(
    () =>
      notifications.subscribeToTaps((tripId) =>
        navigation.navigate('TripsTab', {
          screen: 'TripDetail',
          params: { tripId },
          initial: false,
        }),
      ),
    [notifications, navigation],
  );
}
