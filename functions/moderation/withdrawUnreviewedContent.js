import { getPhotoStatusFields } from '../photos/photoStore.js';
import { rewriteDocuments, updateDocuments, whereEqual } from '../shared/documents.js';
import { closeSubmission } from '../submissions/decideSubmission.js';

/** Rejects a banned user's pending items and clears their danger reports, which nobody reviewed. */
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
}
