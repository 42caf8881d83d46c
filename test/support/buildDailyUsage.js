import { DAILY_LIMITS, getCurrentUsage } from '@embellie/domain/community/dailyLimits';

/** Returns the `{ path, data }` that leaves `uid` `remainingCount` items of `kind` on the day of `now`. */
export function buildDailyUsage(uid, kind, { remainingCount = 0, now = Date.now() } = {}) {
  const keys = Array(DAILY_LIMITS[kind] - remainingCount).fill('key');
  return { path: `dailyUsage/${uid}`, data: { ...getCurrentUsage(undefined, now), [kind]: keys } };
}
