import { projectOntoLine } from '../routing/geometry.js';
import { interpolateAt } from '../sortedSearch.js';
import { computeDurationMin } from '../trail.js';
import { createLine } from './line.js';
import {
  ARRIVAL_DISTANCE_M,
  isPreciseFix,
  isReversing,
  matchFix,
  START_MATCH,
} from './matching.js';

// Hysteresis: GPS noise around a threshold must not repeat an alert.
const REJOIN_DISTANCE_M = 30;
const RESUME_DISTANCE_M = 100;

const MAX_END_ZONE_M = 300;

const START_PROGRESS = { match: START_MATCH, isReversed: false, status: 'approaching' };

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

function createCourse(segments, hasElevation) {
  const line = createLine(
    segments.flatMap(({ points }) => points),
    segments.flatMap(({ distances }) => distances),
  );
  return { line, ascentsM: hasElevation ? listCumulativeAscents(segments) : null };
}

const reverseArray = (values) => [...values].reverse();

/** Prepares a result of `buildTrailProfile` for `computeTrailProgress`, in both directions. */
export function prepareTrail({ segments, distanceM, hasElevation }) {
  const reversedSegments = reverseArray(segments).map(({ points, distances, elevations }) => ({
    points: reverseArray(points),
    distances: reverseArray(distances).map((alongM) => distanceM - alongM),
    elevations: elevations && reverseArray(elevations),
  }));
  return {
    forward: createCourse(segments, hasElevation),
    reversed: createCourse(reversedSegments, hasElevation),
  };
}

const getCourse = (trail, isReversed) => (isReversed ? trail.reversed : trail.forward);

/** The direction changes when the walker turns back, or sets out from the end of the course. */
function matchCourse(trail, fix, previous) {
  const { line } = getCourse(trail, previous.isReversed);
  const match = matchFix(line, fix, previous.match);
  const endZoneM = Math.min(MAX_END_ZONE_M, line.lengthM / 4);
  const remainingM = line.lengthM - match.alongM;
  const hasSetOut = previous.match.furthestM > endZoneM;
  const shouldReverse = hasSetOut ? isReversing(match) : remainingM <= endZoneM;

  if (!shouldReverse) return { match, isReversed: previous.isReversed };
  return {
    match: { ...match, alongM: remainingM, furthestM: remainingM },
    isReversed: !previous.isReversed,
  };
}

function computeStatus(match, remainingM, previousStatus) {
  if (previousStatus === 'finished' && remainingM <= RESUME_DISTANCE_M) return 'finished';
  if (previousStatus === 'offTrack' && match.offsetM > REJOIN_DISTANCE_M) return 'offTrack';
  if (!match.isOnLine) return previousStatus === 'approaching' ? 'approaching' : 'offTrack';
  return remainingM <= ARRIVAL_DISTANCE_M ? 'finished' : 'onTrack';
}

function computeRemainder({ line, ascentsM }, alongM) {
  const remainingM = line.lengthM - alongM;
  const remainingAscentM =
    ascentsM && ascentsM.at(-1) - interpolateAt(line.distances, (index) => ascentsM[index], alongM);
  const remainingMin = computeDurationMin({
    distanceKm: remainingM / 1000,
    ascentM: remainingAscentM ?? 0,
  });
  return { remainingM, remainingAscentM, remainingMin };
}

/**
 * Locates `fix` on a result of `prepareTrail`, continuing from the `previous` progress.
 *
 * @returns the remaining figures, and:
 *   - `status`: `approaching` (not yet on the track), `onTrack`, `offTrack` or `finished`.
 *   - `match`: the position on `line`, which is the track in the direction of travel.
 *   - `profileM`: the same position as a distance from the trail's recorded start.
 *   - `nearestPoint`: where to join the track, or null when there is no need to.
 */
export function computeTrailProgress(trail, fix, previous = START_PROGRESS) {
  const { match, isReversed } = matchCourse(trail, fix, previous);
  const course = getCourse(trail, isReversed);
  const remainder = computeRemainder(course, match.alongM);
  const status = isPreciseFix(fix)
    ? computeStatus(match, remainder.remainingM, previous.status)
    : previous.status;
  const isAway = status === 'approaching' || status === 'offTrack';

  return {
    ...remainder,
    status,
    match,
    isReversed,
    line: course.line,
    profileM: isReversed ? remainder.remainingM : match.alongM,
    nearestPoint: isAway ? projectOntoLine(fix, course.line.points).coordinate : null,
  };
}
