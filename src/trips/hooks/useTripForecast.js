import { countDaysBetween } from '@embellie/domain/calendar';
import { getTripDestination } from '@embellie/domain/trip';
import { FORECAST_DAY_COUNT } from '@embellie/domain/weather';
import { useToday } from '../../services/useToday.js';
import { useForecast } from '../../weather/hooks/useForecast.js';

/** Returns the trip's destination, or null when the forecast covers none of its days. */
export function getForecastCoordinate(trip, today) {
  const isCovered = today <= trip.endDate && !isBeyondForecast(trip.startDate, today);
  return isCovered ? getTripDestination(trip) : null;
}

export function isBeyondForecast(date, today) {
  return countDaysBetween(today, date) >= FORECAST_DAY_COUNT;
}

export function useTripForecast(trip) {
  return useForecast(getForecastCoordinate(trip, useToday()));
}
