import { computePopularityBonus } from '@embellie/domain/community/reviews';
import { decodeSubmissionTrack } from '@embellie/domain/community/submissions';
import { listCumulativeDistances, MAX_ELEVATION_M } from '@embellie/domain/track';
import { buildTrail, buildTrailPlaceFields } from '@embellie/domain/trail';

// Slopes are measured every 100 m, so the work grows with the distance, not with the point count.
const MAX_TRACK_DISTANCE_M = 5_000_000;

function isValidPoint({ lat, lon, ele }) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Math.abs(ele) <= MAX_ELEVATION_M;
}

function isValidTrack(segments) {
  if (!segments.every((points) => points.length > 1 && points.every(isValidPoint))) return false;
  const distanceM = segments.reduce(
    (sum, points) => sum + listCumulativeDistances(points).at(-1),
    0,
  );
  return distanceM > 0 && distanceM <= MAX_TRACK_DISTANCE_M;
}

/** The rules only bound the length of `track`, so any text can arrive. Returns null if invalid. */
function parseTrack(track) {
  try {
    const segments = decodeSubmissionTrack(track);
    return isValidTrack(segments) ? segments : null;
  } catch {
    return null;
  }
}

/** Returns `{ place, trail }`, where `trail` needs a track, or null if the track is invalid. */
export function buildSubmittedPlace({ userId, name, category, lat, lon, description, track }) {
  const place = {
    name,
    category,
    lat,
    lon,
    description,
    source: 'user',
    authorId: userId,
    popularityBonus: computePopularityBonus([userId]),
  };
  if (!track) return { place };
  const segments = parseTrack(track);
  if (!segments) return null;
  const trail = buildTrail(segments);
  return { place: { ...place, ...buildTrailPlaceFields(trail, segments) }, trail };
}
