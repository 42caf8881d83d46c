import { usePullSchedule } from '../../store/usePullSchedule.js';
import { useTripPull } from './useTripPull.js';

/** Keeps the stored trips up to date with the account's other devices. */
export function useTripSync() {
  // Signing out erases the stored trips, so every sign-in pulls, however recent the last pull is.
  usePullSchedule(useTripPull({ isForced: true }));
}
