import { groupStopsByDay } from '@embellie/domain/tripStops';
import { useContext, useMemo } from 'react';
import { MapContext } from '../../../map/MapContext.js';
import { spreadMarkers } from '../../../map/spreadMarkers.js';
import { DayRoute } from './DayRoute.js';
import { StopMarker } from './StopMarker.js';

const SELECTED_DAY_SIZE = 26;
const OTHER_DAY_SIZE = 20;

/** Lists the props of each StopMarker. The selected day's markers stay nearest to their places. */
function layOutStops(trip, selectedIndex, viewport) {
  const markers = groupStopsByDay(trip).flatMap((stops, dayIndex) => {
    const isDaySelected = dayIndex === selectedIndex;
    const size = isDaySelected ? SELECTED_DAY_SIZE : OTHER_DAY_SIZE;
    return stops.map(({ place }, index) => ({
      place,
      dayIndex,
      number: index + 1,
      isDaySelected,
      size,
    }));
  });
  const markersByPriority = [...markers].sort((first, second) => second.size - first.size);
  const coordinates = spreadMarkers(
    markersByPriority.map(({ place, size }) => ({ coordinate: place, size })),
    viewport,
  );
  const coordinateByMarker = new Map(
    markersByPriority.map((marker, index) => [marker, coordinates[index]]),
  );
  return markers.map((marker) => {
    const { lat, lon } = coordinateByMarker.get(marker);
    return { ...marker, lat, lon };
  });
}

/** Every stop in its day's colour, and the route of the selected `day` (from `useSelectedDay`). */
export function TripLayer({ trip, day, onPressStop }) {
  const { viewport } = useContext(MapContext);
  const markers = useMemo(
    () => layOutStops(trip, day.dayIndex, viewport),
    [trip, day.dayIndex, viewport],
  );

  return (
    <>
      <DayRoute places={day.places} dayIndex={day.dayIndex} />
      {markers.map((marker) => (
        <StopMarker key={marker.place.id} {...marker} onPress={onPressStop} />
      ))}
    </>
  );
}
