const OPERATIONS_PER_YIELD = 32;

/** Lets touches and renders run between the steps of a long task. */
export function yieldControl() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Returns a function to await after each file operation, which is synchronous on the phone. */
export function createPeriodicYield() {
  let operationCount = 0;
  return async () => {
    operationCount += 1;
    if (operationCount % OPERATIONS_PER_YIELD === 0) await yieldControl();
  };
}
