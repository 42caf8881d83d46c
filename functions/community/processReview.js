import { refreshReportedEntry } from '../moderation/queue.js';
import { enforceDailyLimit } from './dailyUsage.js';
import { refreshPlaceActivity } from './placeActivity.js';
import { recountVotes } from './voteTally.js';

export async function handleEvent(database, change) {
  const { before, after } = change;
  const context = { database, now: Date.now };
  const target = { targetType: 'review', targetId: after.id };
  await enforceDailyLimit(context, 'review', change);
  if (!after.exists) await refreshReportedEntry(database, target);

  const isRewritten = before.get('revision') !== after.get('revision');
  if (isRewritten && after.get('status') !== 'published') await recountVotes(context, target);

  const publishedVersion = [before, after].find((review) => review.get('status') === 'published');
  if (publishedVersion) await refreshPlaceActivity(database, publishedVersion.get('placeId'));
}
