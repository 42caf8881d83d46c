import { PHOTO_SIZES } from '@embellie/domain/community/photos';
import { documentIdSchema } from '@embellie/domain/schemas';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';
import { getDatabase } from '../shared/firestore.js';
import { parseRequest } from '../shared/parseRequest.js';
import { readPhotoImage } from './photoStore.js';

const PATH_PATTERN = /^\/([^/]+)\/([^/]+)\.jpg$/;
// Short enough for a removed photo to leave shared caches; the ETag makes a revalidation cheap.
const CACHE_CONTROL_BY_STATUS = {
  published: 'public, max-age=3600',
  pending: 'private, max-age=300',
};

const pathSchema = object({
  photoId: documentIdSchema.required(),
  size: string().required().oneOf(PHOTO_SIZES),
});

/** Serves `/{photoId}/{size}.jpg`. */
export async function handleRequest(request, response) {
  const match = PATH_PATTERN.exec(request.path);
  if (!match) throw new HttpsError('invalid-argument', 'The path must be /{photoId}/{size}.jpg.');
  const { photoId, size } = parseRequest(pathSchema, { photoId: match[1], size: match[2] });
  const image = await readPhotoImage(getDatabase(), photoId, size);
  if (!image) throw new HttpsError('not-found', `Photo ${photoId} does not exist.`);
  response
    .set('Cache-Control', CACHE_CONTROL_BY_STATUS[image.status])
    .set('ETag', image.etag)
    .set('X-Content-Type-Options', 'nosniff')
    .type('image/jpeg')
    .send(image.bytes);
}
