import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';

const START_STEP_MS = 5 * millisecondsInMinute;

/**
 * Finds the latest start, rounded down to 5 minutes, of a walk that must end before sunset at
 * `coordinate`: today's, or the next day's once today's has passed. Times are epoch milliseconds.
 *
 * @returns `{ latestStart, sunset }`, or null when the walk is longer than the daylight.
 */
export function findLatestStart({ coordinate, durationMin, now }) {
  for (const instant of [now, now + millisecondsInDay]) {
    const { sunrise, sunset } = getTimes(new Date(instant), coordinate.lat, coordinate.lon);
    if (!sunrise || !sunset) return null;
    const latestStart =
      Math.floor((sunset.getTime() - durationMin * millisecondsInMinute) / START_STEP_MS) *
      START_STEP_MS;
    if (latestStart < sunrise.getTime()) return null;
    if (latestStart >= now) return { latestStart, sunset: sunset.getTime() };
  }
  return null;
}
