import { countElapsedDays, countTripDays, getTripPhase } from '@embellie/domain/trip';
import { listDayPlaces } from '@embellie/domain/tripStops';
import { useState } from 'react';
import { useToday } from '../../services/useToday.js';
import { useStableArray } from './useStableArray.js';

/** Holds the selected day tab, which starts on today during the trip, and lists its places. */
export function useSelectedDay(trip, initialDayIndex) {
  const today = useToday();
  const [chosenIndex, selectDay] = useState(
    initialDayIndex ?? (getTripPhase(trip, today) === 'past' ? 0 : countElapsedDays(trip, today)),
  );
  const dayIndex = Math.min(chosenIndex, countTripDays(trip) - 1);
  const places = useStableArray(listDayPlaces(trip, dayIndex));

  return { dayIndex, places, selectDay };
}
