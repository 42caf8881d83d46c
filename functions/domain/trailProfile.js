import { findFloorIndex, interpolateAt } from './sortedSearch.js';
import { listCumulativeDistances } from './track.js';

export const SLOPE_SECTION_M = 100;
/** The absolute slopes at which the second, third and fourth colour bands start. */
export const SLOPE_BAND_LIMITS_PCT = [8, 15, 25];

export function getSlopeBand(slopePct) {
  return findFloorIndex(SLOPE_BAND_LIMITS_PCT, Math.abs(slopePct)) + 1;
}

/** Returns one elevation per point, interpolating the missing ones, or null if all are missing. */
function fillElevations(points, distances) {
  const isKnown = (_, index) => Number.isFinite(points[index].ele);
  const knownPoints = points.filter(isKnown);
  if (knownPoints.length === 0) return null;
  const knownDistances = distances.filter(isKnown);
  const getKnownElevation = (index) => knownPoints[index].ele;
  return points.map(({ ele }, index) =>
    Number.isFinite(ele) ? ele : interpolateAt(knownDistances, getKnownElevation, distances[index]),
  );
}

/** Applies a 3-point moving average, leaving both end points unchanged. */
function smoothElevations(elevations) {
  return elevations.map((ele, index) =>
    index === 0 || index === elevations.length - 1
      ? ele
      : (elevations[index - 1] + ele + elevations[index + 1]) / 3,
  );
}

/** Cuts a segment into 100 m sections. The shorter last one takes the slope of the last 100 m. */
function listSlopeSections(distances, elevations) {
  const getElevation = (atM) => interpolateAt(distances, (index) => elevations[index], atM);
  const sections = [];
  for (let startM = distances[0]; startM < distances.at(-1); startM += SLOPE_SECTION_M) {
    const endM = Math.min(startM + SLOPE_SECTION_M, distances.at(-1));
    const baseM = Math.max(endM - SLOPE_SECTION_M, distances[0]);
    const slopePct = ((getElevation(endM) - getElevation(baseM)) / (endM - baseM)) * 100;
    sections.push({ startM, endM, slopePct });
  }
  return sections;
}

/**
 * Measures a track. Distances run on from one segment to the next, and a gap adds none.
 *
 * @returns `{ distanceM, hasElevation, segments }`. A segment has `points`, their `distances` from
 *   the start of the track, their smoothed `elevations` (or null) and its slope `sections`.
 */
export function buildTrailProfile(segments) {
  let distanceM = 0;
  const measuredSegments = segments
    .filter((points) => points.length > 0)
    .map((points) => {
      const distances = listCumulativeDistances(points).map((offsetM) => distanceM + offsetM);
      distanceM = distances.at(-1);
      const filledElevations = fillElevations(points, distances);
      const elevations = filledElevations && smoothElevations(filledElevations);
      const sections = elevations ? listSlopeSections(distances, elevations) : [];
      return { points, distances, elevations, sections };
    });
  return {
    distanceM,
    hasElevation: measuredSegments.some(({ elevations }) => elevations),
    segments: measuredSegments,
  };
}

/** Returns `{ distanceM, lat, lon, ele, slopePct }` at a distance from the start of the track. */
export function sampleProfile(profile, requestedM) {
  const distanceM = Math.min(Math.max(requestedM, 0), profile.distanceM);
  const { points, distances, elevations, sections } = profile.segments.find(
    (segment) => segment.distances.at(-1) >= distanceM,
  );
  const interpolate = (getValue) => interpolateAt(distances, getValue, distanceM);
  return {
    distanceM,
    lat: interpolate((index) => points[index].lat),
    lon: interpolate((index) => points[index].lon),
    ele: elevations && interpolate((index) => elevations[index]),
    slopePct: sections.find(({ endM }) => endM >= distanceM)?.slopePct ?? null,
  };
}

/** Returns the lowest and highest smoothed elevation, as `{ minEleM, maxEleM }`. */
export function computeElevationRange(profile) {
  const elevations = profile.segments.flatMap((segment) => segment.elevations ?? []);
  return {
    minEleM: elevations.reduce((lowest, ele) => Math.min(lowest, ele), Infinity),
    maxEleM: elevations.reduce((highest, ele) => Math.max(highest, ele), -Infinity),
  };
}
