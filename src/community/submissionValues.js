import { decodeSubmissionTrack } from '@embellie/domain/community/submissions';

/** Returns a photo's id on the server. Its `id` names its file on the phone. */
export const getUploadId = ({ id, uploadId }) => uploadId ?? id;

/** Converts the values of Submit Place to the `content` of the domain's submission builders. */
export function toSubmissionContent({ photos, track, ...values }, language) {
  const segments = track && decodeSubmissionTrack(track);
  return { values, photoIds: photos.map(getUploadId), segments, language };
}

/** Returns those of the form's `photos` that `submission` does not list. */
export function listNewPhotos(photos, submission) {
  return photos.filter((photo) => !submission.photoIds.includes(getUploadId(photo)));
}

/**
 * Returns `values` with `placeId`, and with new upload ids for `photos`. The server ties an upload
 * id to the place and the purpose of its first upload.
 */
export function reassignPhotos(values, photos, placeId) {
  const reassignPhoto = (photo) => ({ ...photo, uploadId: `${placeId}_${photo.id}` });
  return {
    ...values,
    placeId,
    photos: values.photos.map((photo) => (photos.includes(photo) ? reassignPhoto(photo) : photo)),
  };
}
