export const VOID_ELEVATION = -32768;

/** Adds, to each void of one row or column, the nearest known sample on either side. */
function accumulateLine({ samples, side, weightSums, valueSums }, firstIndex, stride) {
  for (const [start, step] of [
    [firstIndex, stride],
    [firstIndex + (side - 1) * stride, -stride],
  ]) {
    let knownValue = 0;
    let distance = Infinity;
    for (let count = 0, index = start; count < side; count += 1, index += step) {
      if (samples[index] === VOID_ELEVATION) {
        distance += 1;
        weightSums[index] += 1 / distance;
        valueSums[index] += knownValue / distance;
      } else {
        knownValue = samples[index];
        distance = 0;
      }
    }
  }
}

/**
 * Replaces, in place, each void of a square grid with the inverse-distance mean of the nearest
 * known samples in its row and column. The grid needs at least one known sample.
 */
export function fillVoids(samples, side) {
  // A second pass reaches the voids whose whole row and column were void.
  while (samples.includes(VOID_ELEVATION)) {
    const weightSums = new Float32Array(samples.length);
    const valueSums = new Float32Array(samples.length);
    const grid = { samples, side, weightSums, valueSums };
    for (let line = 0; line < side; line += 1) {
      accumulateLine(grid, line * side, 1);
      accumulateLine(grid, line, side);
    }
    for (let index = 0; index < samples.length; index += 1) {
      if (weightSums[index] > 0) samples[index] = Math.round(valueSums[index] / weightSums[index]);
    }
  }
}
