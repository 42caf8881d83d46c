import { getAuth } from 'firebase-admin/auth';
import { boolean, object } from 'yup';
import { createRefusal } from '../shared/createRefusal.js';
import { getAdminApp, getDatabase } from '../shared/firestore.js';
import { assertSignedIn } from './access.js';
import { completeDeletion, startDeletion } from './accountDeletion.js';
import { getDeletionReference } from './deletionRecord.js';

const MAX_LOGIN_AGE_S = 5 * 60;

export const requestSchema = object({ shouldDeleteContent: boolean() });

function assertRecentLogin(token, now) {
  const ageS = Math.round(now / 1000 - token.auth_time);
  if (ageS <= MAX_LOGIN_AGE_S) return;
  const message = `The sign-in is ${ageS} s old; the limit is ${MAX_LOGIN_AGE_S} s. Reauthenticate.`;
  throw createRefusal('failed-precondition', 'requiresRecentLogin', message);
}

export async function handleRequest({ shouldDeleteContent = false }, { auth }) {
  assertSignedIn(auth);
  const context = { database: getDatabase(), auth: getAuth(getAdminApp()), now: Date.now };
  const reference = getDeletionReference(context.database, auth.uid);
  if (!(await reference.get()).exists) {
    assertRecentLogin(auth.token, context.now());
    await startDeletion(context, { uid: auth.uid, shouldDeleteContent });
  }
  await completeDeletion(context, await reference.get());
  return {};
}
