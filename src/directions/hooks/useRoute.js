import { isTooFarToWalk } from '@embellie/domain/routing/travelModes';

import { toRouteRequest, useFindRouteQuery } from '../services/routeApi.js';

const TOO_FAR_ERROR = { code: 'not-found', details: { reason: 'tooFarToWalk' } };

/** Loads a route as `{ route, error, refetch }`. Both `route` and `error` are null meanwhile. */
export function useRoute(request) {
  const isTooFar =
    request.travelMode === 'foot' && isTooFarToWalk(request.origin, request.destination);
  const { currentData, error, isFetching, refetch } = useFindRouteQuery(toRouteRequest(request), {
    skip: isTooFar,
  });

  if (isTooFar) return { route: null, error: TOO_FAR_ERROR };
  if (currentData) return { route: currentData, error: null };
  return { route: null, error: isFetching ? null : (error ?? null), refetch };
}
