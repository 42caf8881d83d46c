import { applyPhotoChange } from '../community/placeActivity.js';
import { deleteLikes, recountVotes } from '../community/voteTally.js';
import { refreshReportedEntry } from '../moderation/queue.js';
import { deletePhotoImages } from './photoStore.js';

export async function handleEvent(database, photo) {
  const context = { database, now: Date.now };
  const target = { targetType: 'photo', targetId: photo.id };
  await deletePhotoImages(database, photo.id);
  await recountVotes(context, target);
  await deleteLikes(database, photo.id);
  await refreshReportedEntry(database, target);
  if (photo.get('status') === 'published') await applyPhotoChange(database, photo.data());
}
