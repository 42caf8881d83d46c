import { usePullSchedule } from '../../store/usePullSchedule.js';
import { useTripPull } from './useTripPull.js';

/** Keeps the stored trips up to date with the account's other devices. */
export function useTripSync() {
  usePullSchedule(useTripPull());
}
