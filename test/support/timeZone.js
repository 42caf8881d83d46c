let restoreTimeZone = null;

/** Moves the simulated device to an IANA time zone until the end of the current screen test. */
export function setTimeZone(timeZone) {
  const restorePrevious = globalThis.setProcessTimeZone(timeZone);
  restoreTimeZone ??= restorePrevious;
}

afterEach(() => {
  restoreTimeZone?.();
  restoreTimeZone = null;
});
