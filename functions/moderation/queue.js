import { getTargetPath } from '@embellie/domain/community/moderation';
import { FieldValue } from 'firebase-admin/firestore';
import { whereEqual } from '../shared/documents.js';

export function getQueueReference(database, { targetType, targetId }) {
  return database.collection('moderationQueue').doc(`${targetType}_${targetId}`);
}

export function queryContentReports(database, { targetType, targetId }) {
  return whereEqual(database.collection('contentReports'), { targetType, targetId });
}

/** Returns the `placeId` and `authorId` of any item that can be moderated. */
export function describeItem(item) {
  return {
    placeId: item.get('placeId') ?? item.id,
    authorId: item.get('userId') ?? item.get('authorId') ?? null,
  };
}

/** Stages the queue entry of a submission, and `changes` to the submission itself. */
export function queueSubmission(transaction, reference, submission, cause, changes) {
  const target = { targetType: 'submission', targetId: reference.id };
  transaction.update(reference, { ...changes, moderationCause: cause });
  transaction.set(getQueueReference(reference.firestore, target), {
    ...target,
    placeId: submission.placeId,
    authorId: submission.userId,
    cause,
    reportCount: 0,
    reportReasons: [],
    createdAt: submission.appealedAt ?? submission.createdAt,
  });
}

/** Recomputes an item's queue entry from its open reports. A deleted item loses its reports. */
export function refreshReportedEntry(database, { targetType, targetId }) {
  const target = { targetType, targetId };
  const entryReference = getQueueReference(database, target);
  return database.runTransaction(async (transaction) => {
    const item = await transaction.get(database.doc(getTargetPath(targetType, targetId)));
    const { docs: reports } = await transaction.get(queryContentReports(database, target));
    const openReports = reports
      .map((report) => report.data())
      .filter(({ status }) => status === 'open');
    if (!item.exists) reports.forEach(({ ref }) => transaction.delete(ref));
    if (!item.exists || openReports.length === 0) {
      transaction.delete(entryReference);
      return;
    }
    transaction.set(entryReference, {
      ...target,
      ...describeItem(item),
      cause: 'reported',
      reportCount: openReports.length,
      reportReasons: [...new Set(openReports.map(({ reason }) => reason))],
      createdAt: new Date(Math.min(...openReports.map(({ createdAt }) => createdAt.toMillis()))),
    });
  });
}

/** Stages the record of a moderator's action. `moderatorId` is null for the operator. */
export function recordAction(transaction, database, fields) {
  transaction.create(database.collection('moderationActions').doc(), {
    targetId: null,
    placeId: null,
    note: '',
    ...fields,
    createdAt: FieldValue.serverTimestamp(),
  });
}
