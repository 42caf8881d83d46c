export function createFakeConnectivity(isInitiallyOnline = true) {
  let isOnline = isInitiallyOnline;
  const listeners = new Set();
  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      for (const onChange of listeners) onChange(isOnline);
    },
  };
}
