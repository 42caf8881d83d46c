import { findDueAnnouncement } from '@embellie/domain/guidance/announcements';
import {
  computeRouteProgress,
  isAtDestination,
  prepareRoute,
} from '@embellie/domain/guidance/routeProgress';
import {
  buildRecalculationRequest,
  shouldRecalculate,
} from '@embellie/domain/guidance/routeRequests';

function startRoute(route, fix) {
  const preparedRoute = route && prepareRoute(route);
  const progress = preparedRoute && computeRouteProgress(preparedRoute, fix);
  return { route: preparedRoute, progress };
}

/**
 * Guides one journey. It is an external store of `{ fix, route, progress, completedM, error,
 * isRecalculating, hasArrived }`, where `route` and `progress` are null without a route and
 * `completedM` is the distance travelled on earlier routes. Subscribers are called after each
 * change, and with each event: `{ type }` is `manoeuvre` (with `step` and `distanceM`),
 * `recalculation` or `arrival`.
 *
 * @param journey `{ origin, destination, travelMode, route, error }`: the preview's request and
 *   its outcome.
 * @param requestRoute takes a request of the router and resolves to `{ data }` or `{ error }`.
 */
export function createNavigationSession({ journey, requestRoute, now }) {
  const { origin, destination, travelMode } = journey;
  const listeners = new Set();
  let lastRequest = { origin, time: -Infinity, hasFailed: false };
  let lastSequence = null;
  let state = {
    fix: origin,
    ...startRoute(journey.route, origin),
    completedM: 0,
    error: journey.error,
    isRecalculating: false,
    hasArrived: false,
  };

  function notifyListeners(event) {
    for (const listener of listeners) listener(event);
  }

  function updateState(changes) {
    state = { ...state, ...changes };
    notifyListeners();
  }

  const needsRoute = () => !state.hasArrived && (!state.route || state.progress.isOffRoute);

  function announceManoeuvre() {
    const { route, progress } = state;
    const announcement =
      lastSequence === null
        ? { sequence: 0, step: route.steps[0], distanceM: null }
        : findDueAnnouncement(route, progress, lastSequence);
    if (!announcement) return;
    lastSequence = announcement.sequence;
    notifyListeners({ type: 'manoeuvre', ...announcement });
  }

  function adoptResponse(route, error) {
    if (error) return { error };
    lastSequence = 0;
    const completedM = state.completedM + (state.progress?.match.alongM ?? 0);
    return { ...startRoute(route, state.fix), completedM, error: null };
  }

  /** Requests a route from the current position, unless one is pending or none is needed. */
  async function recalculate() {
    if (state.isRecalculating || !needsRoute()) return;
    if (!state.error) notifyListeners({ type: 'recalculation' });
    lastRequest = { origin: state.fix, time: now(), hasFailed: false };
    updateState({ isRecalculating: true });

    const request = buildRecalculationRequest({ ...state, destination, travelMode });
    const { data: route, error } = await requestRoute(request);
    lastRequest.hasFailed = Boolean(error);
    // The user may have rejoined the previous route meanwhile.
    const changes = needsRoute() ? adoptResponse(route, error) : {};
    updateState({ ...changes, isRecalculating: false });
  }

  async function handleFix(fix) {
    if (state.hasArrived) return;
    const progress = state.route && computeRouteProgress(state.route, fix, state.progress);
    const isOnRoute = progress !== null && !progress.isOffRoute;
    const hasArrived = isOnRoute ? progress.hasArrived : isAtDestination(fix, destination);
    updateState({ fix, progress, hasArrived, error: isOnRoute ? null : state.error });

    if (hasArrived) notifyListeners({ type: 'arrival' });
    else if (isOnRoute) announceManoeuvre();
    else if (shouldRecalculate({ fix, lastRequest, now: now() })) await recalculate();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, subscribe, handleFix, recalculate };
}
