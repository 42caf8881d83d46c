import { refreshReportedEntry } from '../moderation/queue.js';
import { enforceDailyLimit } from './dailyUsage.js';
import { refreshDangerReport } from './dangerExpiry.js';

export async function handleEvent(database, change) {
  const { before, after } = change;
  if (before.exists && after.exists) return;
  const context = { database, now: Date.now };
  await enforceDailyLimit(context, 'dangerReport', change);
  await refreshDangerReport(context, after.id);
  if (!after.exists) {
    await refreshReportedEntry(database, { targetType: 'dangerReport', targetId: after.id });
  }
}
