import { buildBlock } from '@embellie/domain/community/moderation';
import sharp from 'sharp';
import { createUser, fetchIdToken } from '../../dev/backend/users.js';
import {
  grantModerator,
  seedImage,
  seedSubmission,
  seedUserDocument,
} from '../../dev/community/writeContent.js';
import { processImage } from '../../functions/photos/processImage.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { buildDailyUsage } from './buildDailyUsage.js';

export {
  castVote,
  confirmDanger,
  grantModerator,
  reportContent,
  seedDangerReport,
  seedReview,
} from '../../dev/community/writeContent.js';

/** Returns a plain JPEG as a Buffer. */
export function createTestImage({ width = 80, height = 60, background = 'steelblue' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Creates a verified account that has a user document and has accepted the community rules. */
export async function createContributor({ displayName = 'Demo 1', isModerator = false } = {}) {
  const user = { ...(await createUser({ displayName })), displayName };
  await seedUserDocument(user);
  if (!isModerator) return user;
  await grantModerator(user.uid);
  return { ...user, idToken: await fetchIdToken(user) };
}

/** Takes `placeId`, `author` and any field of a photo, which is pending by default. */
export async function seedPhoto(fields, database) {
  return seedImage({ image: await processImage(await createTestImage()), ...fields }, database);
}

export function seedBlock({ uid }, blockedUser) {
  const { path, data } = buildBlock({ uid, blockedUserId: blockedUser.uid, createdAt: new Date() });
  return getDatabase().doc(path).set(data);
}

/** Stores `buildDailyUsage`, which by default puts `uid` at today's limit of `kind`. */
export function seedDailyUsage(uid, kind, options, database = getDatabase()) {
  const { path, data } = buildDailyUsage(uid, kind, options);
  return database.doc(path).set(data);
}

/** Submits a place with one photo, and returns its id without waiting for the check. */
export async function submitPlace(author, values, database) {
  const images = [await processImage(await createTestImage())];
  return seedSubmission({ author, images, ...values }, database);
}
