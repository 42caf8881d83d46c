import { dropPastDays, isForecastFresh, snapToForecastArea } from '@embellie/domain/weather';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useServices } from '../../services/ServicesContext.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { useGetForecastQuery } from '../services/forecastApi.js';

// A poll or a return to the foreground reaches the server only once the stored forecast has expired.
const QUERY_OPTIONS = { pollingInterval: 10 * 60_000, refetchOnFocus: true };

/**
 * Returns the forecast of `coordinate`, or nothing while it is null. `days` starts today and is
 * empty until a forecast is known. `isStale` marks one that has expired and could not be renewed.
 */
export function useForecast(coordinate) {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { currentData, isFetching, isError, refetch } = useGetForecastQuery(
    coordinate ? { lat: coordinate.lat, lon: coordinate.lon } : skipToken,
    QUERY_OPTIONS,
  );
  const pastDayCount = currentData
    ? currentData.days.length - dropPastDays(currentData, clock.now()).days.length
    : 0;
  const days = useMemo(
    () => currentData?.days.slice(pastDayCount) ?? [],
    [currentData, pastDayCount],
  );

  return {
    days,
    fetchedAt: currentData?.fetchedAt,
    isLoading: isFetching && !currentData,
    isStale: Boolean(currentData) && !isForecastFresh(currentData, clock.now()),
    isOffline: !isOnline,
    isError: isError && !currentData,
    refetch,
  };
}

/** Like `useForecast`, but nearby coordinates share one request. For rows, cards and calendars. */
export function useAreaForecast(coordinate) {
  return useForecast(coordinate && snapToForecastArea(coordinate));
}
