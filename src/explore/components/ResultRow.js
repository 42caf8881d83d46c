import { memo } from 'react';

import { PlaceRow } from '../../places/components/PlaceRow.js';
import { DayWeather } from '../../weather/components/DayWeather.js';
import { useAreaForecast } from '../../weather/hooks/useForecast.js';

/**
 * A place with the weather of its area: today's, or that of the day which `selectDay(days, place)`
 * returns.
 */
export const ResultRow = memo(function ResultRow({ place, selectDay, onPress }) {
  const { days } = useAreaForecast(place);
  const day = selectDay?.(days, place) ?? days[0];

  return (
    <PlaceRow
      place={place}
      onPress={onPress}
      trailing={<DayWeather day={day} hasWeekday={Boolean(selectDay)} />}
    />
  );
});
