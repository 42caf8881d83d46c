function hashLatticePoint(x, y, z) {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(z, 0x2545f491);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Interpolates between `getValue` at the two integers around `position`. */
function interpolate(position, getValue) {
  const lower = Math.floor(position);
  const fraction = position - lower;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return getValue(lower) * (1 - weight) + getValue(lower + 1) * weight;
}

/** Returns deterministic value noise from -1 to 1, which varies over one unit of each axis. */
export function sampleNoise(x, y, z) {
  return interpolate(x, (latticeX) =>
    interpolate(y, (latticeY) =>
      interpolate(z, (latticeZ) => hashLatticePoint(latticeX, latticeY, latticeZ)),
    ),
  );
}
