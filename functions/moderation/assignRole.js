import { getUserReference } from '../accounts/access.js';
import { findAccount } from '../accounts/findAccount.js';
import { writeUserFields } from '../accounts/writeUserFields.js';
import { createRefusal } from '../shared/createRefusal.js';
import { recordAction } from './queue.js';

/**
 * Grants or revokes the moderator role, in the token claim and in the user document, and returns
 * the uid. `moderatorId` is the acting moderator, or null for the operator.
 */
export async function assignRole({ database, auth }, { email, isModerator, moderatorId }) {
  const { uid, emailVerified, customClaims } = await findAccount(auth, email);
  if (uid === moderatorId) {
    throw createRefusal('failed-precondition', 'ownRole', 'A moderator cannot change their role.');
  }
  // Anyone can register an address that they do not own.
  if (isModerator && !emailVerified) {
    const message = `The email '${email}' is not verified.`;
    throw createRefusal('failed-precondition', 'unverifiedEmail', message);
  }
  const role = isModerator ? 'moderator' : 'user';
  await auth.setCustomUserClaims(uid, { ...customClaims, role });
  await database.runTransaction(async (transaction) => {
    writeUserFields(transaction, await transaction.get(getUserReference(database, uid)), { role });
    const action = isModerator ? 'grantModerator' : 'revokeModerator';
    recordAction(transaction, database, { moderatorId, action, targetType: 'user', authorId: uid });
  });
  return uid;
}
