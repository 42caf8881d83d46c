import { buildContentReport } from '@embellie/domain/community/moderation';
import { getReviewId } from '@embellie/domain/community/reviews';
import { updatePlace } from '../catalogue/catalogueTransaction.js';
import { deleteDocuments, rewriteDocuments, updateDocuments } from '../shared/documents.js';
import { readUploads } from '../submissions/submissionDocuments.js';

const ANONYMOUS_AUTHOR = { userId: null, authorName: null };

/** Selects the documents about any review by `uid`. Their `targetId`, and often id, contains it. */
function queryByReviewAuthor(collection, uid) {
  const prefix = getReviewId(uid, '');
  return collection.where('targetId', '>=', prefix).where('targetId', '<', `${prefix}\uffff`);
}

/**
 * Stages a copy of `report` about the review `targetId`, without its note, which can name the
 * author. The trigger of the copy queues the review again.
 */
function copyReport(transaction, report, targetId) {
  const { userId: uid, targetType, reason, createdAt } = report.data();
  const { path, data } = buildContentReport({ uid, targetType, targetId, reason, createdAt });
  transaction.create(report.ref.firestore.doc(path), data);
}

/** A review's id contains the uid, so a review that stays moves to a random id. */
async function anonymizeReviews(database, { uid, shouldDeleteContent }) {
  const reviews = database.collection('reviews');
  const reports = queryByReviewAuthor(database.collection('contentReports'), uid);
  const openReports = (await reports.get()).docs.filter(
    (report) => report.get('status') === 'open',
  );
  await rewriteDocuments(reviews.where('userId', '==', uid), (transaction, review) => {
    transaction.delete(review.ref);
    if (shouldDeleteContent || review.get('status') === 'rejected') return;
    const copy = reviews.doc();
    transaction.create(copy, { ...review.data(), ...ANONYMOUS_AUTHOR });
    for (const report of openReports) {
      if (report.get('targetId') === review.id) copyReport(transaction, report, copy.id);
    }
  });
  await deleteDocuments(queryByReviewAuthor(database.collection('votes'), uid));
  await deleteDocuments(reports);
  await deleteDocuments(queryByReviewAuthor(database.collection('moderationQueue'), uid));
  await updateDocuments(queryByReviewAuthor(database.collection('moderationActions'), uid), {
    targetId: null,
  });
}

/**
 * A pending submission goes on to its decision, unless its photos are to be deleted. A check finds
 * the photos by the submission's `userId`, so both change in one transaction.
 */
function anonymizeSubmission(reference, shouldDeleteContent) {
  return reference.firestore.runTransaction(async (transaction) => {
    const submission = (await transaction.get(reference)).data();
    if (!submission) return;
    const isPending = submission.status === 'pending';
    if (submission.status === 'rejected' || (isPending && shouldDeleteContent)) {
      transaction.delete(reference);
      return;
    }
    const uploads = isPending
      ? await readUploads(transaction, reference.firestore, submission)
      : [];
    for (const { id, ref } of uploads) {
      if (submission.photoIds.includes(id)) transaction.update(ref, ANONYMOUS_AUTHOR);
    }
    transaction.update(reference, { userId: null, appealNote: '' });
  });
}

function anonymizePhotos(database, { uid, shouldDeleteContent }) {
  const query = database.collection('photos').where('userId', '==', uid);
  return rewriteDocuments(query, (transaction, photo) => {
    const { status, source } = photo.data();
    const isKept = status === 'published' || (status === 'pending' && source === 'community');
    if (shouldDeleteContent || !isKept) transaction.delete(photo.ref);
    else transaction.update(photo.ref, ANONYMOUS_AUTHOR);
  });
}

/** Removes `uid` and the display name from public content and from the moderators' records. */
export async function anonymizeContributions(database, deletion) {
  const { uid } = deletion;
  const queryByUser = (collectionName, field) =>
    database.collection(collectionName).where(field, '==', uid);

  // Submissions go first, so that none can publish the uid during the later steps.
  for (const { ref } of (await queryByUser('submissions', 'userId').select().get()).docs) {
    await anonymizeSubmission(ref, deletion.shouldDeleteContent);
  }
  await anonymizePhotos(database, deletion);
  await anonymizeReviews(database, deletion);
  await updateDocuments(queryByUser('dangerReports', 'userId'), { userId: null });
  for (const { id } of (await queryByUser('places', 'authorId').select().get()).docs) {
    await updatePlace(database, id, { authorId: null });
  }
  await updateDocuments(queryByUser('moderationQueue', 'authorId'), { authorId: null });
  await updateDocuments(queryByUser('moderationActions', 'authorId'), { authorId: null, note: '' });
  await updateDocuments(queryByUser('moderationActions', 'moderatorId'), { moderatorId: null });
}
