const ACCURACY_M = 5;

/** A `location` service that reports the position given to `moveTo`. */
export function createSimulatedLocation({ position, permissionStatus = 'granted' }) {
  let fix = { accuracyM: ACCURACY_M, heading: null, speedMps: null, ...position };
  let status = permissionStatus;
  const fixListeners = new Set();

  const getPermission = async () => ({ status, canAskAgain: status !== 'denied' });

  function watchPosition(onFix) {
    fixListeners.add(onFix);
    onFix(fix);
    return () => fixListeners.delete(onFix);
  }

  return {
    getPermission,
    requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return getPermission();
    },
    async getPosition() {
      if (status !== 'granted') throw new Error(`Location permission status is ${status}`);
      return fix;
    },
    watchPosition,
    watchHeading: (onHeading) => watchPosition(({ heading }) => onHeading(heading ?? 0)),

    moveTo(nextFix) {
      fix = { ...fix, ...nextFix };
      for (const onFix of fixListeners) onFix(fix);
    },
  };
}
