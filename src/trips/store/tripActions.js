import { tripSchema } from '@embellie/domain/trip';
import { listStopChanges } from '@embellie/domain/tripStops';
import { selectUid } from '../../store/sessionSlice.js';
import { enqueueWrites } from '../../store/writeQueueSlice.js';
import { selectTrip, tripRemoved, tripSaved } from './tripsSlice.js';
import { buildCreationEntry, buildDeletionEntry, buildEditEntries } from './tripWrites.js';

function getWriteContext(state, services) {
  return { uid: selectUid(state), now: services.clock.now() };
}

/** A thunk that stores `draft` (the fields of `tripSchema` and `stops`) and returns its new id. */
export function addTrip(draft) {
  return (dispatch, getState, { services }) => {
    const context = getWriteContext(getState(), services);
    const trip = {
      ...tripSchema.validateSync(draft, { stripUnknown: true }),
      id: services.ids.createUuid(),
      createdAt: context.now,
      stops: draft.stops,
    };
    dispatch(tripSaved(trip));
    dispatch(enqueueWrites(buildCreationEntry(trip, context)));
    return trip.id;
  };
}

/**
 * A thunk that stores `applyEdit(trip)` and queues the difference. It returns the stop changes, for
 * `revertStopChanges`, and does nothing when the trip no longer exists.
 */
export function editTrip(tripId, applyEdit) {
  return (dispatch, getState, { services }) => {
    const previous = selectTrip(getState(), tripId);
    if (!previous) return [];

    const trip = applyEdit(previous);
    const entries = buildEditEntries(previous, trip, getWriteContext(getState(), services));
    if (entries.length > 0) dispatch(tripSaved(trip));
    for (const writes of entries) dispatch(enqueueWrites(writes));
    return listStopChanges(previous, trip);
  };
}

export function removeTrip(tripId) {
  return (dispatch, getState, { services }) => {
    dispatch(tripRemoved(tripId));
    dispatch(enqueueWrites(buildDeletionEntry(tripId, getWriteContext(getState(), services))));
  };
}
