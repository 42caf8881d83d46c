import { toCalendarDate } from '@embellie/domain/calendar';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext.js';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the device's calendar date, which is read again when the app returns to the foreground. */
export function useToday() {
  const { clock } = useServices();
  const getToday = useCallback(() => toCalendarDate(clock.now()), [clock]);
  return useSyncExternalStore(subscribeToAppState, getToday);
}
