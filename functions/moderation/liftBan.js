import { FieldValue } from 'firebase-admin/firestore';
import { getUserReference } from '../accounts/access.js';
import { findAccount } from '../accounts/findAccount.js';
import { createRefusal } from '../shared/createRefusal.js';
import { recordAction } from './queue.js';

/** Lifts the ban of the account `email`, as the operator. What the ban rejected stays rejected. */
export async function liftBan({ database, auth }, email) {
  const { uid } = await findAccount(auth, email);
  await database.runTransaction(async (transaction) => {
    const user = await transaction.get(getUserReference(database, uid));
    if (!user.get('banned')) {
      throw createRefusal('failed-precondition', 'notBanned', `'${email}' is not banned.`);
    }
    transaction.update(user.ref, { banned: false, isWithdrawalPending: FieldValue.delete() });
    recordAction(transaction, database, {
      moderatorId: null,
      action: 'unban',
      targetType: 'user',
      authorId: uid,
    });
  });
}
