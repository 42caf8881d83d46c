import { useServices } from '../../services/ServicesContext.js';
import { useForegroundEffect } from '../../services/useForegroundEffect.js';
import { useGetUserPositionQuery } from '../services/positionApi.js';

/**
 * Returns the device's `position` and its `status`: `pending`, `undetermined` (never asked),
 * `denied`, `unavailable` or `ready`. Only `requestPosition` shows the system's permission prompt.
 */
export function useUserPosition() {
  const { location } = useServices();
  const { data = { status: 'pending' }, isFetching, refetch } = useGetUserPositionQuery();

  useForegroundEffect(refetch);

  /** Resolves to the new `{ status, position }`. */
  async function requestPosition() {
    await location.requestPermission();
    return refetch().unwrap();
  }

  return { ...data, isLocating: isFetching, requestPosition };
}
