import { computeDistanceM } from './geo.js';
import { encodeTrack, roundTo } from './track.js';
import { encodeOutline } from './trackOutline.js';
import { buildTrailProfile, computeElevationRange, SLOPE_SECTION_M } from './trailProfile.js';

export const WALKING_KM_PER_HOUR = 4;
export const ASCENT_M_PER_HOUR = 600;
const DURATION_STEP_MIN = 5;
const EASY_LIMITS = { durationMin: 150, ascentM: 300 };
const MODERATE_LIMITS = { durationMin: 360, ascentM: 1000 };
const MAX_LOOP_GAP_M = 100;

export const HARD_SAC_SCALES = [
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];

const NO_ELEVATION_FIGURES = {
  ascentM: null,
  descentM: null,
  avgSlopePct: null,
  maxSlopePct: null,
  minEleM: null,
  maxEleM: null,
};

/** Returns the walking time, rounded to 5 minutes. */
export function computeDurationMin({ distanceKm, ascentM }) {
  const hours = distanceKm / WALKING_KM_PER_HOUR + ascentM / ASCENT_M_PER_HOUR;
  return Math.round((hours * 60) / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

export function getDifficulty({ durationMin, ascentM, sacScale }) {
  const isWithin = (limits) => durationMin <= limits.durationMin && ascentM <= limits.ascentM;
  if (HARD_SAC_SCALES.includes(sacScale) || !isWithin(MODERATE_LIMITS)) return 'hard';
  return isWithin(EASY_LIMITS) ? 'easy' : 'moderate';
}

/** A segment too short for a whole section counts only when no segment is long enough. */
function computeMaxSlopePct({ segments }) {
  const longSegments = segments.filter(
    ({ distances, elevations }) => elevations && distances.at(-1) - distances[0] >= SLOPE_SECTION_M,
  );
  return (longSegments.length > 0 ? longSegments : segments)
    .flatMap(({ sections }) => sections)
    .reduce((steepest, { slopePct }) => Math.max(steepest, Math.abs(slopePct)), 0);
}

function computeElevationFigures(profile) {
  let ascentM = 0;
  let descentM = 0;
  for (const { elevations } of profile.segments.filter((segment) => segment.elevations)) {
    for (let index = 1; index < elevations.length; index += 1) {
      const deltaM = elevations[index] - elevations[index - 1];
      if (deltaM > 0) ascentM += deltaM;
      else descentM -= deltaM;
    }
  }
  const { minEleM, maxEleM } = computeElevationRange(profile);
  const avgSlopePct = profile.distanceM > 0 ? ((ascentM + descentM) / profile.distanceM) * 100 : 0;
  return {
    ascentM: roundTo(ascentM, 1),
    descentM: roundTo(descentM, 1),
    avgSlopePct: roundTo(avgSlopePct, 1),
    maxSlopePct: roundTo(computeMaxSlopePct(profile), 1),
    minEleM: Math.round(minEleM),
    maxEleM: Math.round(maxEleM),
  };
}

/**
 * Computes a trail's figures from its segments, each `[{ lat, lon, ele }]`. The figures that need
 * elevation are null for a track that has none.
 *
 * @param sacScale the hardest OpenStreetMap `sac_scale` along the trail, if known.
 */
export function computeTrailStats(segments, { sacScale } = {}) {
  const profile = buildTrailProfile(segments);
  const distanceKm = roundTo(profile.distanceM / 1000, 3);
  const figures = profile.hasElevation ? computeElevationFigures(profile) : NO_ELEVATION_FIGURES;
  const ascentM = figures.ascentM ?? 0;
  const durationMin = computeDurationMin({ distanceKm, ascentM });
  const difficulty = getDifficulty({ durationMin, ascentM, sacScale });
  return { distanceKm, ...figures, durationMin, difficulty };
}

/**
 * Builds the content of a `trails` document, whose ascent and descent are whole metres.
 *
 * @param surfaceShares `[{ surface, sharePct }]`, largest first.
 * @param isPartial whether the source lacks some of the trail, which the figures then leave out.
 */
export function buildTrail(segments, { sacScale, surfaceShares = [], isPartial = false } = {}) {
  const stats = computeTrailStats(segments, { sacScale });
  return {
    ...stats,
    ascentM: stats.ascentM && Math.round(stats.ascentM),
    descentM: stats.descentM && Math.round(stats.descentM),
    surface: surfaceShares[0]?.surface ?? 'unknown',
    surfaceShares,
    isLoop: computeDistanceM(segments[0][0], segments.at(-1).at(-1)) <= MAX_LOOP_GAP_M,
    isPartial,
    geometry: encodeTrack(segments),
  };
}

/** Builds the fields that a trail adds to its place, which stands at the start of the track. */
export function buildTrailPlaceFields(trail, segments) {
  const { distanceKm, ascentM, difficulty, durationMin, isPartial } = trail;
  return {
    category: 'trail',
    lat: segments[0][0].lat,
    lon: segments[0][0].lon,
    durationMin,
    trailPreview: { distanceKm, ascentM, difficulty, isPartial, outline: encodeOutline(segments) },
  };
}
