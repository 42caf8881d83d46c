import { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../shared/createRefusal.js';
import { getDeletionReference } from './deletionRecord.js';

export function getUserReference(database, uid) {
  return database.collection('users').doc(uid);
}

export function assertSignedIn(auth) {
  if (!auth) throw new HttpsError('unauthenticated', 'This function needs a signed-in user.');
}

/**
 * Returns the caller's `{ uid, displayName, role }`, or throws. It reads the database, because an
 * ID token stays valid for an hour after a ban or a deletion.
 */
export async function requireContributor(database, auth) {
  assertSignedIn(auth);
  const [user, deletion] = await database.getAll(
    getUserReference(database, auth.uid),
    getDeletionReference(database, auth.uid),
  );
  if (deletion.exists) throw new HttpsError('unauthenticated', 'The account is deleted.');
  if (user.get('banned')) {
    throw createRefusal('permission-denied', 'banned', 'The account is banned.');
  }
  return { uid: auth.uid, displayName: user.get('displayName') ?? '', role: user.get('role') };
}

export async function requireModerator(database, auth) {
  const caller = await requireContributor(database, auth);
  if (auth.token.role !== 'moderator' || caller.role !== 'moderator') {
    throw createRefusal('permission-denied', 'notModerator', 'The caller is not a moderator.');
  }
  return caller;
}
