export const MIN_POPULARITY = 1;
export const MAX_POPULARITY = 100;

/** Returns `value` as an integer on the popularity scale. */
export function clampPopularity(value) {
  return Math.min(MAX_POPULARITY, Math.max(MIN_POPULARITY, Math.round(value)));
}
