import { offsetCoordinate } from '@embellie/domain/guidance/compass';

const ORIGIN = { lat: 45, lon: 6 };

/** Returns an exact fix `eastM` and `northM` from a fixed origin. */
export function createFix(eastM, northM, fields) {
  const coordinate = offsetCoordinate(offsetCoordinate(ORIGIN, 90, eastM), 0, northM);
  return { ...coordinate, accuracyM: 0, heading: null, speedMps: null, ...fields };
}

/** Converts `[eastM, northM]` pairs to fixes, which also serve as the points of a line. */
export const createPath = (...offsets) => offsets.map(([east, north]) => createFix(east, north));

/** Lists the result after each fix, passing each result to the next call of `computeNext`. */
export function replayFixes(fixes, computeNext) {
  let previous;
  return fixes.map((fix) => (previous = computeNext(fix, previous)));
}
