const FINEST_PASS_COUNT = 16;
const MAX_PASS_COUNT = 128;

function getParentIndex(index, columnCount) {
  const row = Math.floor(index / columnCount);
  return (row >> 1) * Math.ceil(columnCount / 2) + ((index % columnCount) >> 1);
}

/** Halves the resolution. A coarse cell has the mean of its known cells, or NaN if it has none. */
function downsampleGrid(known, columnCount) {
  const cellCount = getParentIndex(known.length - 1, columnCount) + 1;
  const sums = new Float32Array(cellCount);
  const counts = new Uint8Array(cellCount);
  known.forEach((value, index) => {
    if (Number.isNaN(value)) return;
    sums[getParentIndex(index, columnCount)] += value;
    counts[getParentIndex(index, columnCount)] += 1;
  });
  return sums.map((sum, index) => sum / counts[index]);
}

/** Replaces each unknown cell with the mean of its four neighbours. */
function relaxGrid(values, known, columnCount) {
  for (let index = 0; index < values.length; index += 1) {
    if (!Number.isNaN(known[index])) continue;
    const column = index % columnCount;
    const west = column > 0 ? index - 1 : index;
    const east = column < columnCount - 1 ? index + 1 : index;
    const north = index >= columnCount ? index - columnCount : index;
    const south = index + columnCount < values.length ? index + columnCount : index;
    values[index] = (values[west] + values[east] + values[north] + values[south]) / 4;
  }
}

/**
 * Returns a copy of the row-major grid `known` whose NaN cells are filled with a smooth surface
 * through the others. It solves Laplace's equation, starting from a coarser solution.
 */
export function interpolateGrid(known, columnCount, passCount = FINEST_PASS_COUNT) {
  if (known.length === 1) return known;
  const coarse = interpolateGrid(
    downsampleGrid(known, columnCount),
    Math.ceil(columnCount / 2),
    Math.min(MAX_PASS_COUNT, passCount * 2),
  );
  const values = known.map((value, index) =>
    Number.isNaN(value) ? coarse[getParentIndex(index, columnCount)] : value,
  );
  for (let pass = 0; pass < passCount; pass += 1) relaxGrid(values, known, columnCount);
  return values;
}
