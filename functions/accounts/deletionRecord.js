import { createHash } from 'node:crypto';

export const DELETION_COLLECTION = 'accountDeletions';

/** The record outlives the account, so its id is a hash. firestore.rules computes the same one. */
export function toDeletionId(uid) {
  return createHash('sha256').update(uid).digest('hex');
}

export function getDeletionReference(database, uid) {
  return database.collection(DELETION_COLLECTION).doc(toDeletionId(uid));
}
