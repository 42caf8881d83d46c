import { computeCircleBounds } from '@embellie/domain/geo';
import { countElapsedDays, countTripDays, getTripPhase } from '@embellie/domain/trip';
import { listDayPlaces } from '@embellie/domain/tripStops';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { listBoundsCorners } from '../../map/regions.js';
import { useToday } from '../../services/useToday.js';

/** Returns `items`, or the array returned before while it has the same elements. */
function useStableArray(items) {
  const [stableItems, setStableItems] = useState(items);
  if (shallowEqual(items, stableItems)) return stableItems;
  setStableItems(items);
  return items;
}

/**
 * Holds the selected day tab, which starts on today during the trip. `mapCoordinates` is what a map
 * should show: the day's `places`, or the trip's area when it has none.
 */
export function useSelectedDay(trip, initialDayIndex) {
  const today = useToday();
  const [chosenIndex, selectDay] = useState(
    initialDayIndex ?? (getTripPhase(trip, today) === 'past' ? 0 : countElapsedDays(trip, today)),
  );
  const dayIndex = Math.min(chosenIndex, countTripDays(trip) - 1);
  const places = useStableArray(listDayPlaces(trip, dayIndex));

  const { destLat: lat, destLon: lon, radiusKm } = trip;
  const areaCorners = useMemo(
    () => listBoundsCorners(computeCircleBounds({ lat, lon }, radiusKm)),
    [lat, lon, radiusKm],
  );

  return { dayIndex, places, mapCoordinates: places.length > 0 ? places : areaCorners, selectDay };
}
