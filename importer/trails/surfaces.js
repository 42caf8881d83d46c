const TAG_VALUES_BY_SURFACE = {
  paved: 'paved asphalt chipseal concrete paving_stones sett cobblestone bricks metal wood',
  gravel: 'gravel fine_gravel compacted pebblestone',
  dirt: 'dirt earth ground mud unpaved woodchips',
  grass: 'grass grass_paver',
  rock: 'rock stone scree stepping_stones',
  sand: 'sand',
};
const SURFACES_BY_TAG_VALUE = new Map(
  Object.entries(TAG_VALUES_BY_SURFACE).flatMap(([surface, values]) =>
    values.split(' ').map((value) => [value, surface]),
  ),
);
const SURFACES_BY_TRACK_TYPE = new Map([
  ['grade1', 'paved'],
  ['grade2', 'gravel'],
  ['grade3', 'dirt'],
  ['grade4', 'dirt'],
  ['grade5', 'grass'],
]);
const ROAD_PATTERN =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service)/;
const PATH_PATTERN = /^(path|footway|track|bridleway|cycleway|steps)$/;

/**
 * Returns a key of `TAG_VALUES_BY_SURFACE`, `path` for a path whose surface is not recorded, or
 * `unknown`. A value such as `concrete:plates` counts by its prefix.
 */
function getSurface({ surface = '', tracktype, highway = '' }) {
  const taggedSurface =
    SURFACES_BY_TAG_VALUE.get(surface.split(/[:;]/)[0]) ?? SURFACES_BY_TRACK_TYPE.get(tracktype);
  if (taggedSurface) return taggedSurface;
  if (ROAD_PATTERN.test(highway)) return 'paved';
  return PATH_PATTERN.test(highway) ? 'path' : 'unknown';
}

/** Returns `[{ surface, sharePct }]` for `{ lengthM, tags }` edges: largest first, summing to 100. */
export function computeSurfaceShares(edges) {
  const lengths = new Map();
  let totalM = 0;
  for (const { lengthM, tags } of edges) {
    const surface = getSurface(tags);
    lengths.set(surface, (lengths.get(surface) ?? 0) + lengthM);
    totalM += lengthM;
  }
  const shares = [...lengths]
    .sort(([, firstM], [, secondM]) => secondM - firstM)
    .map(([surface, lengthM]) => ({ surface, sharePct: Math.round((lengthM / totalM) * 100) }))
    .filter(({ sharePct }) => sharePct > 0);
  // The largest share absorbs the rounding error.
  shares[0].sharePct += 100 - shares.reduce((sum, { sharePct }) => sum + sharePct, 0);
  return shares;
}
