// The only module that knows where image bytes are stored: `photoImages`, which no client can read.
import { getPhotoUrl, PHOTO_SIZES } from '@embellie/domain/community/photos';
import { APPEAL_PERIOD_MS } from '@embellie/domain/community/submissions';
import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteDocuments } from '../shared/documents.js';

export function getPhotoReference(database, photoId) {
  return database.collection('photos').doc(photoId);
}

function getImageReference(database, photoId, size) {
  return database.collection('photoImages').doc(`${photoId}_${size}`);
}

export function getPublicPhotoUrl(photoId, environment = process.env) {
  const defaultUrl = `https://${FUNCTIONS_REGION}-${environment.GCLOUD_PROJECT}.cloudfunctions.net`;
  return getPhotoUrl(environment.PUBLIC_FUNCTIONS_URL || defaultUrl, photoId);
}

/**
 * Stages a photo on `writer`, a transaction or a batch.
 *
 * @param image the result of `processImage`.
 * @param fields `placeId`, `source` and any field that differs from a new pending photo's.
 */
export function writePhoto(writer, reference, image, fields) {
  for (const size of PHOTO_SIZES) {
    writer.set(getImageReference(reference.firestore, reference.id, size), { bytes: image[size] });
  }
  writer.set(reference, {
    userId: null,
    authorName: null,
    url: getPublicPhotoUrl(reference.id),
    width: image.width,
    height: image.height,
    challengeId: null,
    credit: null,
    status: 'pending',
    approveVotes: 0,
    rejectVotes: 0,
    likeCount: 0,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: null,
    ...fields,
  });
}

/** Returns the fields that give a photo `status`. A rejected one is kept for the appeal period. */
export function getPhotoStatusFields(status, now) {
  return { status, expiresAt: status === 'rejected' ? new Date(now + APPEAL_PERIOD_MS) : null };
}

/** Returns `{ status, bytes, etag }`, or undefined if the photo is deleted or rejected. */
export async function readPhotoImage(database, photoId, size) {
  const [photo, image] = await database.getAll(
    getPhotoReference(database, photoId),
    getImageReference(database, photoId, size),
  );
  if (!photo.exists || !image.exists || photo.get('status') === 'rejected') return undefined;
  const etag = `"${image.updateTime.valueOf()}"`;
  return { status: photo.get('status'), bytes: image.get('bytes'), etag };
}

/** Deletes the bytes of a deleted photo, unless its id has been used again since. */
export function deletePhotoImages(database, photoId) {
  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(getPhotoReference(database, photoId))).exists) return;
    for (const size of PHOTO_SIZES) transaction.delete(getImageReference(database, photoId, size));
  });
}

/** Deletes abandoned uploads and old rejected photos. The trigger then deletes their bytes. */
export function deleteExpiredPhotos({ database, now }) {
  return deleteDocuments(database.collection('photos').where('expiresAt', '<=', new Date(now())));
}
