// Writes community documents with the Admin SDK, in the shapes that the app and the functions use.
// The demo data and the tests share these. `database` defaults to the selected backend's.
import { randomUUID } from 'node:crypto';
import { buildDangerConfirmation, buildDangerReport } from '@embellie/domain/community/dangers';
import {
  buildContentReport,
  buildRulesAcceptance,
  getTargetPath,
} from '@embellie/domain/community/moderation';
import { ABANDONED_UPLOAD_MS } from '@embellie/domain/community/photos';
import { buildReview } from '@embellie/domain/community/reviews';
import { buildSubmission } from '@embellie/domain/community/submissions';
import { buildVote } from '@embellie/domain/community/votes';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getUserReference } from '../../functions/accounts/access.js';
import { writeUserFields } from '../../functions/accounts/writeUserFields.js';
import { assignRole } from '../../functions/moderation/assignRole.js';
import { getPhotoReference, writePhoto } from '../../functions/photos/photoStore.js';
import { getDatabase } from '../../functions/shared/firestore.js';
import { getAdminAuth } from '../backend/users.js';

async function createDocument(database, { path, data }, fields) {
  const reference = database.doc(path);
  await reference.set({ ...data, ...fields });
  return reference.id;
}

/** Creates the user document of an account that has accepted the community rules. */
export function seedUserDocument({ uid, displayName }, database = getDatabase()) {
  return database.runTransaction(async (transaction) => {
    const user = await transaction.get(getUserReference(database, uid));
    writeUserFields(transaction, user, { displayName });
    const { path, data } = buildRulesAcceptance({ uid, createdAt: new Date() });
    transaction.set(database.doc(path), data);
  });
}

export async function grantModerator(uid) {
  const auth = getAdminAuth();
  const { email } = await auth.getUser(uid);
  const grant = { email, isModerator: true, moderatorId: null };
  await assignRole({ database: getDatabase(), auth }, grant);
}

/** `image` is a result of `processImage`. Returns the photo's id. */
export async function seedImage({ image, author, ...fields }, database = getDatabase()) {
  const reference = getPhotoReference(database, randomUUID());
  const batch = database.batch();
  writePhoto(batch, reference, image, {
    userId: author.uid,
    authorName: author.displayName ?? '',
    source: 'community',
    ...fields,
  });
  await batch.commit();
  return reference.id;
}

export function seedReview(
  { placeId, author, rating = 5, text = 'Demo review.', ...fields },
  database = getDatabase(),
) {
  const account = { uid: author.uid, displayName: author.displayName ?? '' };
  const createdAt = FieldValue.serverTimestamp();
  return createDocument(
    database,
    buildReview({ account, placeId, rating, text, createdAt }),
    fields,
  );
}

export function seedDangerReport({ author, ...fields }, database = getDatabase()) {
  const report = buildDangerReport({
    id: randomUUID(),
    uid: author.uid,
    type: 'fallen_tree',
    seenAt: Date.now(),
    toTimestamp: Timestamp.fromMillis,
    ...fields,
  });
  return createDocument(database, report);
}

export function confirmDanger({ uid }, reportId, database = getDatabase()) {
  const createdAt = FieldValue.serverTimestamp();
  return createDocument(database, buildDangerConfirmation({ uid, reportId, createdAt }));
}

export async function castVote({ uid }, targetType, targetId, value, database = getDatabase()) {
  const path = getTargetPath(targetType === 'entry' ? 'photo' : targetType, targetId);
  const target = { ...(await database.doc(path).get()).data(), id: targetId };
  const createdAt = FieldValue.serverTimestamp();
  return createDocument(database, buildVote({ uid, targetType, target, value, createdAt }));
}

export function reportContent({ uid }, fields, database = getDatabase()) {
  const createdAt = FieldValue.serverTimestamp();
  return createDocument(
    database,
    buildContentReport({ uid, reason: 'spam', createdAt, ...fields }),
  );
}

/** Stores `images` as uploads, then the submission of the place `values`. Returns its id. */
export async function seedSubmission(
  { author, images, placeId = randomUUID(), segments, language = 'en', ...values },
  database = getDatabase(),
) {
  const expiresAt = new Date(Date.now() + ABANDONED_UPLOAD_MS);
  const upload = { placeId, author, source: 'submission', expiresAt };
  const photoIds = await Promise.all(
    images.map((image) => seedImage({ ...upload, image }, database)),
  );
  const content = { values, photoIds, segments, language };
  const createdAt = FieldValue.serverTimestamp();
  return createDocument(
    database,
    buildSubmission({ uid: author.uid, placeId, createdAt, ...content }),
  );
}
