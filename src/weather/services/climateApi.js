import { snapToClimateCell } from '@embellie/domain/climate';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

// The first request for a grid cell waits for ten years of daily records.
const TIMEOUT_MS = 30_000;

export const { useGetClimateQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getClimate: build.query({
      query: (request) => ({
        send: (services) => callFunction(services, 'getClimate', request, TIMEOUT_MS),
        copyKey: `climate/${request.lat},${request.lon},${request.category}`,
        timeoutMs: TIMEOUT_MS,
      }),
      keepUnusedDataFor: 3600,
    }),
  }),
});

/** Places of one category in one grid cell share a request and its stored copy. */
export function buildClimateRequest({ lat, lon, category = 'other' }) {
  return { ...snapToClimateCell({ lat, lon }), category };
}
