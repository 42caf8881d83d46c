// Each function runs in a catalogue transaction, and takes `{ database, now, catalogue,
// transaction }`. It finishes its reads before its first write.
import { getTrailReference } from '../catalogue/placeDocument.js';
import { getQueueReference } from '../moderation/queue.js';
import { getPhotoStatusFields } from '../photos/photoStore.js';
import { buildSubmittedPlace } from './buildSubmittedPlace.js';
import {
  getSubmissionReference,
  readAttachedPhotos,
  setPhotoStatus,
} from './submissionDocuments.js';

export function closeSubmission({ database, now, transaction }, { placeId }, fields) {
  transaction.update(getSubmissionReference(database, placeId), {
    checkedAt: new Date(now()),
    nextCheckAt: null,
    moderationCause: null,
    ...fields,
  });
  transaction.delete(getQueueReference(database, { targetType: 'submission', targetId: placeId }));
}

/** `fields` has the `rejectionCause` and whatever explains it. */
export async function rejectSubmission(context, submission, fields) {
  const { database, now, transaction } = context;
  const photos = await readAttachedPhotos(transaction, database, submission);
  setPhotoStatus(transaction, photos, 'rejected', now());
  closeSubmission(context, submission, { status: 'rejected', ...fields });
}

/**
 * Returns `{ place, trail, photos }`, or `{ refusal }` with the fields of the rejection that
 * prevents publishing.
 */
export async function prepareSubmission({ database, catalogue, transaction }, submission) {
  const photos = await readAttachedPhotos(transaction, database, submission);
  if (photos.length === 0) return { refusal: { rejectionCause: 'invalidPhotos' } };
  const content = buildSubmittedPlace(submission);
  if (!content) return { refusal: { rejectionCause: 'invalidTrack' } };
  const duplicate =
    (await catalogue.getPlace(submission.placeId)) ??
    (await catalogue.findDuplicate(content.place));
  if (duplicate) {
    return { refusal: { rejectionCause: 'duplicate', duplicatePlaceId: duplicate.id }, duplicate };
  }
  return { ...content, photos };
}

/** Publishes the result of `prepareSubmission`, which must come from the same transaction. */
export async function publishSubmission(context, submission, { place, trail, photos }, fields) {
  const { database, now, catalogue, transaction } = context;
  const { placeId } = submission;
  await catalogue.createPlace(placeId, { ...place, thumbnailId: photos[0].id });
  if (trail) {
    transaction.set(getTrailReference(database, placeId), { ...trail, placeId, source: 'user' });
  }
  const publishedAt = now();
  photos.forEach(({ ref }, index) => {
    // The gallery sorts by createdAt, and must keep the author's order.
    const createdAt = new Date(publishedAt + index);
    transaction.update(ref, { ...getPhotoStatusFields('published', publishedAt), createdAt });
  });
  closeSubmission(context, submission, { status: 'published', ...fields });
}
