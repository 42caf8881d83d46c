import { projectOntoLine } from '../routing/geometry.js';
import { interpolateAt } from '../sortedSearch.js';
import { computeDurationMin } from '../trail.js';
import { createLine } from './line.js';
import { ARRIVAL_DISTANCE_M, isPreciseFix, matchFix, START_MATCH } from './matching.js';

// Hysteresis: GPS noise around a threshold must not repeat an alert.
const REJOIN_DISTANCE_M = 30;
const RESUME_DISTANCE_M = 100;

const START_PROGRESS = { match: START_MATCH, status: 'approaching' };

function listCumulativeAscents(segments) {
  let ascentM = 0;
  return segments.flatMap(({ points, elevations }) =>
    points.map((_, index) => {
      if (elevations && index > 0)
        ascentM += Math.max(0, elevations[index] - elevations[index - 1]);
      return ascentM;
    }),
  );
}

/** Prepares a result of `buildTrailProfile` for `computeTrailProgress`. */
export function prepareTrail({ segments, hasElevation }) {
  const line = createLine(
    segments.flatMap(({ points }) => points),
    segments.flatMap(({ distances }) => distances),
  );
  return { line, ascentsM: hasElevation ? listCumulativeAscents(segments) : null };
}

function computeStatus(match, remainingM, previousStatus) {
  if (previousStatus === 'finished' && remainingM <= RESUME_DISTANCE_M) return 'finished';
  if (previousStatus === 'offTrack' && match.offsetM > REJOIN_DISTANCE_M) return 'offTrack';
  if (!match.isOnLine) return previousStatus === 'approaching' ? 'approaching' : 'offTrack';
  return remainingM <= ARRIVAL_DISTANCE_M ? 'finished' : 'onTrack';
}

function computeRemainingAscentM({ line, ascentsM }, alongM) {
  if (!ascentsM) return null;
  return ascentsM.at(-1) - interpolateAt(line.distances, (index) => ascentsM[index], alongM);
}

/**
 * Locates `fix` on a result of `prepareTrail`, continuing from the `previous` progress.
 *
 * @returns `{ match, status, remainingM, remainingAscentM, remainingMin, nearestPoint }`. `status`
 *   is `approaching` (not yet on the track), `onTrack`, `offTrack` or `finished`. `nearestPoint` is
 *   where to join the track, or null when there is no need to.
 */
export function computeTrailProgress(trail, fix, previous = START_PROGRESS) {
  const match = matchFix(trail.line, fix, previous.match);
  const remainingM = trail.line.lengthM - match.alongM;
  const remainingAscentM = computeRemainingAscentM(trail, match.alongM);
  const status = isPreciseFix(fix)
    ? computeStatus(match, remainingM, previous.status)
    : previous.status;
  const isAway = status === 'approaching' || status === 'offTrack';

  return {
    match,
    status,
    remainingM,
    remainingAscentM,
    remainingMin: computeDurationMin({
      distanceKm: remainingM / 1000,
      ascentM: remainingAscentM ?? 0,
    }),
    nearestPoint: isAway ? projectOntoLine(fix, trail.line.points).coordinate : null,
  };
}
