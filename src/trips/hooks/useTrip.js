import { useSelector } from 'react-redux';
import { selectTrip } from '../store/tripsSlice.js';

/** Returns the stored trip, or undefined once it has been deleted. */
export function useTrip(tripId) {
  return useSelector((state) => selectTrip(state, tripId));
}
