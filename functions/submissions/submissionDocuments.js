import { getPhotoStatusFields } from '../photos/photoStore.js';
import { whereEqual } from '../shared/documents.js';

export function getSubmissionReference(database, placeId) {
  return database.collection('submissions').doc(placeId);
}

/** Returns every photo that the author uploaded for the submission, listed in it or not. */
export async function readUploads(transaction, database, { placeId, userId }) {
  const filters = { placeId, userId, source: 'submission' };
  return (await transaction.get(whereEqual(database.collection('photos'), filters))).docs;
}

/**
 * Returns the photos that a check has attached, in the author's order. An upload has an expiry
 * until then, so one that replaces a checked photo under the same id is left out.
 */
export async function readAttachedPhotos(transaction, database, submission) {
  const uploads = await readUploads(transaction, database, submission);
  return [...new Set(submission.photoIds)]
    .map((photoId) => uploads.find(({ id }) => id === photoId))
    .filter((photo) => photo?.get('expiresAt') === null);
}

export function setPhotoStatus(transaction, photos, status, now) {
  for (const { ref } of photos) transaction.update(ref, getPhotoStatusFields(status, now));
}
