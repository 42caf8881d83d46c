import { createRouteReader } from '../../offline/saved/savedRoutes.js';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

/** Keeps only what the router reads, so that a place or a fix can be passed as a coordinate. */
export function toRouteRequest({ origin, destination, travelMode, headingDegrees = null }) {
  return {
    origin: { lat: origin.lat, lon: origin.lon },
    destination: { lat: destination.lat, lon: destination.lon },
    travelMode,
    headingDegrees,
  };
}

export const routeApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes the result of `toRouteRequest`. A route has no stored copy: it reveals a position. */
    findRoute: build.query({
      query: (request) => ({
        send: (services) => callFunction(services, 'findRoute', request),
        readOffline: createRouteReader(request),
      }),
    }),
  }),
});

export const { useFindRouteQuery } = routeApi;
