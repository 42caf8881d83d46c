import { isForecastFresh, toForecastKey } from '@embellie/domain/weather';

import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

function createForecastRequest({ lat, lon }) {
  const copyKey = `forecast/${toForecastKey({ lat, lon })}`;

  async function send(services, { extra }) {
    const copy = await extra.storedCopies.read(copyKey);
    if (copy && isForecastFresh(copy, services.clock.now())) return copy;
    return callFunction(services, 'getForecast', { lat, lon });
  }
  return { copyKey, send };
}

export const forecastApi = api.injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query({ query: createForecastRequest }),
  }),
});

export const { useGetForecastQuery } = forecastApi;
