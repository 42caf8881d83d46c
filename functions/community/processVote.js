import { refreshPlaceActivity } from './placeActivity.js';
import { recountLikes, recountVotes } from './voteTally.js';

export async function handleEvent(database, { before, after }) {
  const { targetType, targetId } = after.data() ?? before.data();
  if (targetType === 'entry') {
    await recountLikes(database, targetId);
    return;
  }
  const item = await recountVotes({ database, now: Date.now }, { targetType, targetId });
  // A review has a trigger of its own, which refreshes its place.
  if (targetType === 'photo' && item?.status === 'published') {
    await refreshPlaceActivity(database, item.placeId);
  }
}
