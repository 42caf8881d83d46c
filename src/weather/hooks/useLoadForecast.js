import { dropPastDays } from '@embellie/domain/weather';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../services/ServicesContext.js';
import { forecastApi } from '../services/forecastApi.js';

const REQUEST_OPTIONS = { subscribe: false, forceRefetch: true };

/** Returns a function that resolves to a coordinate's forecast days, or to none on failure. */
export function useLoadForecast() {
  const dispatch = useDispatch();
  const { clock } = useServices();

  return useCallback(
    async ({ lat, lon }) => {
      const request = forecastApi.endpoints.getForecast.initiate({ lat, lon }, REQUEST_OPTIONS);
      const { data } = await dispatch(request);
      return data ? dropPastDays(data, clock.now()).days : [];
    },
    [dispatch, clock],
  );
}
