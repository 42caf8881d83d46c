import { RouteError } from './errors.js';
import { openGraph } from './graph.js';
import { planLegs } from './legs.js';
import { assembleRoute, computeTotals } from './routeAssembly.js';

/** The most stops that one `measureRouteLegs` request takes. */
export const MAX_MEASURED_STOP_COUNT = 12;

/**
 * Computes a route with its geometry and instructions, or throws a `RouteError`.
 *
 * @param request `{ origin, destination, travelMode, headingDegrees? }`.
 * @param source `{ loadCell, yieldControl? }`. `loadCell(key)` resolves to a decoded cell, or to
 *   null where there is none. `yieldControl()` is awaited at intervals during a long search.
 */
export async function computeRoute(request, source) {
  return assembleRoute(await planLegs(openGraph(source), request), request.travelMode);
}

async function measureLeg(graph, request) {
  try {
    return computeTotals(await planLegs(graph, request));
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { reason: error.reason };
  }
}

/**
 * Returns `{ distanceM, durationS }`, or the `{ reason }` of a failure, for each pair of
 * consecutive `stops`. The pairs share their cells and one request's work limits.
 */
export async function measureLegs({ stops, travelMode }, source) {
  const graph = openGraph(source);
  const legs = [];
  for (let index = 1; index < stops.length; index += 1) {
    const request = { origin: stops[index - 1], destination: stops[index], travelMode };
    legs.push(await measureLeg(graph, request));
  }
  return legs;
}
