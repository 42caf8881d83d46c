import { isForecastFresh, toForecastKey } from '@embellie/domain/weather';

import { createForecastReader } from '../../offline/saved/savedDocuments.js';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

function createForecastRequest({ lat, lon }) {
  const copyKey = `forecast/${toForecastKey({ lat, lon })}`;

  async function send(services, { extra }) {
    const copy = await extra.storedCopies.read(copyKey);
    if (copy && isForecastFresh(copy, services.clock.now())) return copy;
    return callFunction(services, 'getForecast', { lat, lon });
  }

  /** The stored copy is never older than the one saved with a trip, but it can be evicted. */
  async function readOffline(services, thunkApi) {
    const copy = await thunkApi.extra.storedCopies.read(copyKey);
    return copy ?? createForecastReader({ lat, lon })(services, thunkApi);
  }
  return { copyKey, send, readOffline };
}

export const forecastApi = api.injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query({ query: createForecastRequest }),
  }),
});

export const { useGetForecastQuery } = forecastApi;
