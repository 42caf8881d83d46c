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
