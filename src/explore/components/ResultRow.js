import { snapToForecastArea } from '@embellie/domain/weather';
import { memo } from 'react';

import { PlaceRow } from '../../places/components/PlaceRow.js';
import { DayWeather } from '../../weather/components/DayWeather.js';
import { useForecast } from '../../weather/hooks/useForecast.js';

/**
 * A place with the weather of its area: today's, or that of the day which `selectDay(days, place)`
 * returns. With `isExactForecast`, it shows the forecast of Place Detail instead.
 */
export const ResultRow = memo(function ResultRow({ place, selectDay, isExactForecast, onPress }) {
  const { days } = useForecast(isExactForecast ? place : snapToForecastArea(place));
  const day = selectDay?.(days, place) ?? days[0];

  return (
    <PlaceRow
      place={place}
      onPress={onPress}
      trailing={<DayWeather day={day} hasWeekday={Boolean(selectDay)} />}
    />
  );
});
