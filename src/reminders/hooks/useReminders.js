import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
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

  // The permission and the time zone can both change while the app is in the background.
  useEffect(() => {
    const runSync = () => dispatch(syncReminders(t)).catch(errorReporter.report);
    runSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runSync();
    });
    return () => subscription.remove();
  }, [trips, settings, t, dispatch, errorReporter]);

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
