import { openGraph } from './graph.js';
import { planLegs } from './legs.js';
import { assembleRoute } from './routeAssembly.js';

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
