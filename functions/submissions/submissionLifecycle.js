import { isAppealUnprocessed } from '@embellie/domain/community/submissions';
import { getQueueReference, queueSubmission } from '../moderation/queue.js';
import { getSubmissionReference, readUploads, setPhotoStatus } from './submissionDocuments.js';

/** Makes an appealed submission pending again, with its photos, and queues it for a moderator. */
export function reopenAppealedSubmission({ database, now }, placeId) {
  const reference = getSubmissionReference(database, placeId);
  return database.runTransaction(async (transaction) => {
    const submission = (await transaction.get(reference)).data();
    if (!submission || !isAppealUnprocessed(submission)) return;
    const uploads = await readUploads(transaction, database, submission);
    const rejectedPhotos = uploads.filter(
      (photo) => photo.get('status') === 'rejected' && submission.photoIds.includes(photo.id),
    );
    setPhotoStatus(transaction, rejectedPhotos, 'pending', now());
    queueSubmission(transaction, reference, submission, 'appeal', {
      status: 'pending',
      rejectionCause: null,
      isAppealProcessed: true,
    });
  });
}

/** Deletes the photos and the queue entry of a deleted submission, unless its id is in use again. */
export function cleanUpDeletedSubmission({ database }, submission) {
  const { placeId, photoIds } = submission;
  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(getSubmissionReference(database, placeId))).exists) return;
    for (const photo of await readUploads(transaction, database, submission)) {
      const isUnpublished = photo.get('status') !== 'published';
      // An edit that was never checked leaves photos which are attached but no longer listed.
      const belongsToSubmission = photoIds.includes(photo.id) || photo.get('expiresAt') === null;
      if (isUnpublished && belongsToSubmission) transaction.delete(photo.ref);
    }
    transaction.delete(
      getQueueReference(database, { targetType: 'submission', targetId: placeId }),
    );
  });
}
