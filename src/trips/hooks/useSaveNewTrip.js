import { findBestDayIndex, planTrip } from '@embellie/domain/tripPlanning';
import { appendStop, findStop } from '@embellie/domain/tripStops';
import { useDispatch } from 'react-redux';
import { addTrip } from '../store/tripActions.js';
import { useLoadPlanningInput } from './useLoadPlanningInput.js';

function includePlace(trip, place, conditions) {
  if (!place || findStop(trip, place.id)) return trip;
  return appendStop(trip, place, findBestDayIndex(trip, place, conditions) ?? 0);
}

/**
 * Returns a function that plans and stores a trip, always with `requiredPlace` if one is given,
 * and resolves to its id. When no candidates load, the trip is stored and can be planned later.
 */
export function useSaveNewTrip() {
  const dispatch = useDispatch();
  const loadPlanningInput = useLoadPlanningInput();

  return async (fields, requiredPlace) => {
    const { candidates = [], ...conditions } = await loadPlanningInput(fields);
    const trip = planTrip({ ...fields, stops: [] }, { candidates, ...conditions });
    return dispatch(addTrip(includePlace(trip, requiredPlace, conditions)));
  };
}
