import pTimeout from 'p-timeout';
import { useDispatch } from 'react-redux';
import { useToday } from '../../services/useToday.js';
import { useLoadForecast } from '../../weather/hooks/useLoadForecast.js';
import { buildCandidateRequest, tripsApi } from '../services/tripsApi.js';
import { getForecastCoordinate } from './useTripForecast.js';

// A slow weather server must not hold up a trip: a late forecast brings a rearrangement offer.
const FORECAST_TIMEOUT_MS = 5000;

/**
 * Returns a function that resolves to the `{ candidates, forecastDays, today }` of `planTrip`.
 * `candidates` is undefined when they could not be loaded.
 */
export function useLoadPlanningInput() {
  const dispatch = useDispatch();
  const loadForecast = useLoadForecast();
  const today = useToday();

  async function loadCandidates(trip) {
    const { data } = await dispatch(
      tripsApi.endpoints.listTripCandidates.initiate(buildCandidateRequest(trip), {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    return data?.places;
  }

  function loadForecastDays(trip) {
    const coordinate = getForecastCoordinate(trip, today);
    if (!coordinate) return [];
    return pTimeout(loadForecast(coordinate), {
      milliseconds: FORECAST_TIMEOUT_MS,
      fallback: () => [],
    });
  }

  return async (trip) => {
    const [candidates, forecastDays] = await Promise.all([
      loadCandidates(trip),
      loadForecastDays(trip),
    ]);
    return { candidates, forecastDays, today };
  };
}
