import { useEffect, useState } from 'react';

import { useUserPosition } from '../../explore/hooks/useUserPosition.js';
import { useServices } from '../../services/ServicesContext.js';
import { useForegroundEffect } from '../../services/useForegroundEffect.js';

/**
 * Watches the device's position. `status` is that of `useUserPosition`, except that it stays `ready`
 * once there is a `fix`: a later failure of the watch sets `isInterrupted` instead.
 */
export function useLiveFix() {
  const { location } = useServices();
  const { status: positionStatus, canAskAgain, requestPosition } = useUserPosition();
  const [{ fix, isInterrupted }, setWatch] = useState({ fix: null, isInterrupted: false });
  const [attemptCount, setAttemptCount] = useState(0);
  const isPermitted = positionStatus === 'ready' || positionStatus === 'unavailable';

  // A watch that failed while location was off starts again when `positionStatus` changes.
  useEffect(() => {
    if (!isPermitted) return undefined;
    return location.watchPosition(
      (nextFix) => setWatch({ fix: nextFix, isInterrupted: false }),
      () => setWatch((watch) => ({ ...watch, isInterrupted: true })),
    );
  }, [location, isPermitted, positionStatus, attemptCount]);

  const restartWatch = () => setAttemptCount((count) => count + 1);
  // iOS ends a watch when location is turned off, even if it is on again by the user's return.
  useForegroundEffect(() => isInterrupted && restartWatch());

  function getStatus() {
    if (!isPermitted) return positionStatus;
    if (fix) return 'ready';
    return isInterrupted || positionStatus === 'unavailable' ? 'unavailable' : 'pending';
  }

  async function retry() {
    await requestPosition();
    restartWatch();
  }

  return { status: getStatus(), fix, isInterrupted, canAskAgain, retry };
}
