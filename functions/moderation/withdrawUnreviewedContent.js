import { FieldValue } from 'firebase-admin/firestore';
import { getUserReference } from '../accounts/access.js';
import { getPhotoStatusFields } from '../photos/photoStore.js';
import { rewriteDocuments, updateDocuments, whereEqual } from '../shared/documents.js';
import { settleTasks } from '../shared/settleTasks.js';
import { closeSubmission } from '../submissions/decideSubmission.js';

/**
 * Rejects a banned user's pending items and clears their danger reports, which nobody reviewed.
 * Every step can run again, and the last removes the `isWithdrawalPending` that the ban has set.
 */
export async function withdrawUnreviewedContent(context, userId) {
  const { database, now } = context;
  const queryItems = (collectionName, status) =>
    whereEqual(database.collection(collectionName), { userId, status });
  const rejection = { status: 'rejected', rejectionCause: 'moderator', moderatorNote: '' };

  await rewriteDocuments(queryItems('submissions', 'pending'), (transaction, submission) =>
    closeSubmission({ ...context, transaction }, submission.data(), rejection),
  );
  await updateDocuments(queryItems('photos', 'pending'), getPhotoStatusFields('rejected', now()));
  await updateDocuments(queryItems('reviews', 'pending'), { status: 'rejected' });
  await updateDocuments(queryItems('dangerReports', 'open'), { status: 'cleared' });
  await getUserReference(database, userId).update({ isWithdrawalPending: FieldValue.delete() });
}

/** Finishes the withdrawals that a failure has interrupted. */
export async function resumeWithdrawals(context) {
  const users = context.database.collection('users');
  const { docs } = await whereEqual(users, { isWithdrawalPending: true }).select().get();
  await settleTasks(docs.map(({ id }) => withdrawUnreviewedContent(context, id)));
}
