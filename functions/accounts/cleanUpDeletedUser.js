import { getAuth } from 'firebase-admin/auth';
import { getAdminApp, getDatabase } from '../shared/firestore.js';
import { completeDeletion, startDeletion } from './accountDeletion.js';
import { getDeletionReference } from './deletionRecord.js';

/** Cleans up after a deletion by the client SDK's `deleteUser` or in the Firebase console. */
export async function handleEvent(uid) {
  const context = { database: getDatabase(), auth: getAuth(getAdminApp()), now: Date.now };
  const reference = getDeletionReference(context.database, uid);
  // `deleteAccount` or the schedule finishes a deletion that has a record.
  if ((await reference.get()).exists) return;
  await startDeletion(context, { uid, shouldDeleteContent: false });
  await completeDeletion(context, await reference.get());
}
