import { chooseDefaultTravelMode } from '@embellie/domain/guidance/routeRequests';

import { useRoute } from './useRoute.js';

/** Returns the route between two stops, or null. The list and the map share one cached request. */
export function useLegRoute(origin, destination) {
  const travelMode = chooseDefaultTravelMode(origin, destination);
  return useRoute({ origin, destination, travelMode }).route;
}
