/** Returns the index of the last of the ascending `values` that is at most `target`, or -1. */
export function findFloorIndex(values, target) {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Interpolates linearly in the ascending `distances`, holding the end values beyond them. */
export function interpolateAt(distances, getValue, distanceM) {
  const index = findFloorIndex(distances, distanceM);
  if (index < 0) return getValue(0);
  if (index === distances.length - 1) return getValue(index);
  const fraction = (distanceM - distances[index]) / (distances[index + 1] - distances[index]);
  return getValue(index) + (getValue(index + 1) - getValue(index)) * fraction;
}
