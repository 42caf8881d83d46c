import { millisecondsInDay } from 'date-fns/constants';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_SIZES = ['display', 'thumbnail'];
/** How long an upload waits for the submission that uses it. */
export const ABANDONED_UPLOAD_MS = millisecondsInDay;

export function getPhotoUrl(functionsUrl, photoId, size = 'display') {
  return `${functionsUrl}/getPhoto/${photoId}/${size}.jpg`;
}
