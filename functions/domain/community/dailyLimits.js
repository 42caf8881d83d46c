import { millisecondsInDay } from 'date-fns/constants';

/** Per user and UTC day. Each revision of a submission counts, because each costs an AI check. */
export const DAILY_LIMITS = {
  photo: 200,
  submission: 30,
  review: 50,
  dangerReport: 20,
  contentReport: 50,
};

/**
 * Returns the usage of the day of `now`: `dayIndex` and, by kind, the keys of the counted items.
 * `usage` is the `dailyUsage` document, or undefined.
 */
export function getCurrentUsage(usage, now) {
  const dayIndex = Math.floor(now / millisecondsInDay);
  return usage?.dayIndex === dayIndex ? usage : { dayIndex };
}

export function hasReachedDailyLimit(usage, kind, now) {
  const itemKeys = getCurrentUsage(usage, now)[kind] ?? [];
  return itemKeys.length >= DAILY_LIMITS[kind];
}
