import { addCalendarDays } from '@embellie/domain/calendar';
import { getTripDestination } from '@embellie/domain/trip';
import { useToday } from '../../../services/useToday.js';
import { TypicalWeather } from '../../../weather/components/TypicalWeather.js';
import { isBeyondForecast } from '../../hooks/useTripForecast.js';

/** The month's typical weather, when the trip's day `dayIndex` is beyond the forecast. */
export function TypicalDayWeather({ trip, dayIndex }) {
  const date = addCalendarDays(trip.startDate, dayIndex);
  if (!isBeyondForecast(date, useToday())) return null;

  return <TypicalWeather coordinate={getTripDestination(trip)} date={date} />;
}
