import { useMemo } from 'react';

import { useAreaForecast } from '../../weather/hooks/useForecast.js';
import { rankWeekendPlaces } from '../weekend.js';
import { usePlaceSearch } from './usePlaceSearch.js';

const CANDIDATE_COUNT = 20;

/** Ranks the most popular results of a search for this weekend's weather around its centre. */
export function useWeekendPlaces(parameters) {
  const results = usePlaceSearch({ ...parameters, sortBy: 'popularity', limit: CANDIDATE_COUNT });
  const forecast = useAreaForecast(parameters.center);
  const places = useMemo(
    () => rankWeekendPlaces(results.places, forecast.days),
    [results.places, forecast.days],
  );

  return { places, forecast, results, isLoading: results.isLoading || forecast.isLoading };
}
