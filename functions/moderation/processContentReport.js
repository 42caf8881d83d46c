import { enforceDailyLimit } from '../community/dailyUsage.js';
import { refreshReportedEntry } from './queue.js';

export async function handleEvent(database, change) {
  const { before, after } = change;
  if (before.exists && after.exists) return;
  await enforceDailyLimit({ database, now: Date.now }, 'contentReport', change);
  await refreshReportedEntry(database, after.data() ?? before.data());
}
