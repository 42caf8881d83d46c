import { computeStepSpeedMps } from './routeProgress.js';

// Each is due at the greater of a distance and a travel time, so a fast road gives earlier notice.
const ADVANCE_NOTICE = { distanceM: 100, durationS: 15 };
const FINAL_NOTICE = { distanceM: 25, durationS: 4 };

function roundSpokenDistance(distanceM) {
  const incrementM = distanceM > 100 ? 50 : 10;
  return Math.round(distanceM / incrementM) * incrementM;
}

/**
 * Returns the announcement that is due, or null. `sequence` increases along the route, and only an
 * announcement after `lastSequence` is due, so GPS noise repeats none.
 *
 * @returns `{ sequence, step, distanceM }`, where `distanceM` is null at the manoeuvre itself.
 */
export function findDueAnnouncement({ steps }, { stepIndex, manoeuvre }, lastSequence) {
  const speedMps = computeStepSpeedMps(steps[stepIndex]);
  const isWithin = ({ distanceM, durationS }) =>
    manoeuvre.distanceM <= Math.max(distanceM, speedMps * durationS);
  const step = steps[manoeuvre.stepIndex];
  const isFinal = isWithin(FINAL_NOTICE);
  const sequence = manoeuvre.stepIndex * 2 + (isFinal ? 1 : 0);

  if (!isWithin(ADVANCE_NOTICE) || sequence <= lastSequence) return null;
  // Arrival has its own announcement.
  if (isFinal && step.type === 'arrive') return null;
  return { sequence, step, distanceM: isFinal ? null : roundSpokenDistance(manoeuvre.distanceM) };
}
