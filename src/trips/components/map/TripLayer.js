import { groupStopsByDay } from '@embellie/domain/tripStops';
import { DayRoute } from './DayRoute.js';
import { StopMarker } from './StopMarker.js';

/** Every stop in its day's colour, and the route of the selected `day` (from `useSelectedDay`). */
export function TripLayer({ trip, day, onPressStop }) {
  return (
    <>
      <DayRoute places={day.places} dayIndex={day.dayIndex} />
      {groupStopsByDay(trip).flatMap((stops, dayIndex) =>
        stops.map(({ place }, index) => (
          <StopMarker
            key={place.id}
            place={place}
            dayIndex={dayIndex}
            number={index + 1}
            isDaySelected={dayIndex === day.dayIndex}
            onPress={onPressStop}
          />
        )),
      )}
    </>
  );
}
