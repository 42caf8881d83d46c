/** Resolves once `isExpected(state)` holds for a Redux store. */
export function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    function checkState() {
      if (!isExpected(store.getState())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
