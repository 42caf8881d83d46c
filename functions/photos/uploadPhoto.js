import { randomUUID } from 'node:crypto';
import { getChallenge } from '@embellie/domain/community/challenges';
import { ABANDONED_UPLOAD_MS } from '@embellie/domain/community/photos';
import { documentIdSchema } from '@embellie/domain/schemas';
import { object, string } from 'yup';
import { requireContributor } from '../accounts/access.js';
import { getPlaceReference } from '../catalogue/placeDocument.js';
import { openChallenge } from '../community/challenges.js';
import { countDailyUse, createLimitRefusal } from '../community/dailyUsage.js';
import { createRefusal } from '../shared/createRefusal.js';
import { getDatabase } from '../shared/firestore.js';
import { getPhotoReference, getPublicPhotoUrl, writePhoto } from './photoStore.js';
import { assertImageSize, ImageError, processImage } from './processImage.js';

const DATA_URL_PREFIX = /^data:[\w/+.-]{0,50};base64,/;

// `assertEncodedSize` limits imageBase64, with a reason that the app can word.
export const requestSchema = object({
  placeId: documentIdSchema.required(),
  imageBase64: string().required(),
  challengeId: documentIdSchema,
  photoId: documentIdSchema,
});

function throwImageRefusal(error) {
  if (!(error instanceof ImageError)) throw error;
  throw createRefusal('invalid-argument', error.reason, `imageBase64: ${error.message}`);
}

/** Computes the size from the length of `base64`, without decoding it. */
async function assertEncodedSize(base64) {
  assertImageSize(Buffer.byteLength(base64, 'base64'));
}

/** Returns the fields that say what the photo is for. An unknown place is a future submission. */
async function resolvePurpose(context, { placeId, challengeId }) {
  const place = await getPlaceReference(context.database, placeId).get();
  if (!place.exists && !challengeId) {
    return { source: 'submission', expiresAt: new Date(context.now() + ABANDONED_UPLOAD_MS) };
  }
  if (place.get('status') !== 'published') {
    const message = `placeId must name a published place; received '${placeId}'.`;
    throw createRefusal('failed-precondition', 'placeUnavailable', message);
  }
  if (!challengeId) return { source: 'community' };
  const { id: openId } = getChallenge(context.now());
  if (challengeId !== openId) {
    const message = `challengeId must be the open challenge ${openId}; received '${challengeId}'.`;
    throw createRefusal('failed-precondition', 'challengeClosed', message);
  }
  await openChallenge(context);
  return { source: 'community', challengeId };
}

/** Whether an earlier attempt of this upload is stored. Throws if the id is another photo's. */
function isAlreadyStored(photo, { uid, placeId }) {
  if (!photo.exists) return false;
  if (photo.get('userId') === uid && photo.get('placeId') === placeId) return true;
  throw createRefusal('already-exists', 'photoIdTaken', `photoId '${photo.id}' is in use.`);
}

export async function handleRequest(parameters, { auth }) {
  const { placeId, imageBase64, photoId = randomUUID() } = parameters;
  const base64 = imageBase64.replace(DATA_URL_PREFIX, '');
  await assertEncodedSize(base64).catch(throwImageRefusal);
  const database = getDatabase();
  const context = { database, now: Date.now };
  const { uid, displayName } = await requireContributor(database, auth);
  const reference = getPhotoReference(database, photoId);
  const response = { photoId, url: getPublicPhotoUrl(photoId) };
  if (isAlreadyStored(await reference.get(), { uid, placeId })) return response;

  const purpose = await resolvePurpose(context, parameters);
  if (!(await countDailyUse(context, { uid, kind: 'photo', useId: randomUUID() }))) {
    throw createLimitRefusal('photo');
  }
  const image = await processImage(Buffer.from(base64, 'base64')).catch(throwImageRefusal);
  // The account can have been banned or deleted while the image was processed.
  await requireContributor(database, auth);
  await database.runTransaction(async (transaction) => {
    if (isAlreadyStored(await transaction.get(reference), { uid, placeId })) return;
    const author = { userId: uid, authorName: displayName };
    writePhoto(transaction, reference, image, { placeId, ...author, ...purpose });
  });
  return response;
}
