// What Publish and Reject do to each type of item, in a catalogue transaction.
import { toPlaceSummary } from '@embellie/domain/search/placeSummary';
import { getTrailReference } from '../catalogue/placeDocument.js';
import { getStatusFields } from '../community/voteTally.js';
import { createRefusal } from '../shared/createRefusal.js';
import {
  prepareSubmission,
  publishSubmission,
  rejectSubmission,
} from '../submissions/decideSubmission.js';
import { getSubmissionReference } from '../submissions/submissionDocuments.js';

async function publishQueuedSubmission(context, submission, note) {
  const prepared = await prepareSubmission(context, submission);
  if (prepared.refusal) {
    const { rejectionCause } = prepared.refusal;
    const message = `Submission ${submission.placeId} cannot be published: ${rejectionCause}.`;
    const details = prepared.duplicate && { duplicate: toPlaceSummary(prepared.duplicate) };
    throw createRefusal('failed-precondition', rejectionCause, message, details);
  }
  await publishSubmission(context, submission, prepared, { moderatorNote: note });
}

/** A reported place or danger report is already public, so publishing leaves it as it is. */
export async function publishItem(context, item, { targetType, note }) {
  if (targetType === 'submission') {
    await publishQueuedSubmission(context, item.data(), note);
  } else if (targetType === 'photo' || targetType === 'review') {
    context.transaction.update(item.ref, getStatusFields(targetType, 'published', context.now()));
  }
}

async function rejectPlace(context, placeId, rejection) {
  const { database, catalogue, transaction } = context;
  const submission = await transaction.get(getSubmissionReference(database, placeId));
  await catalogue.updatePlace(placeId, { status: 'rejected' });
  if (submission.exists) await rejectSubmission(context, submission.data(), rejection);
  // Anyone can read a trail document, and a track can reveal where its author lives.
  transaction.delete(getTrailReference(database, placeId));
}

export async function rejectItem(context, item, { targetType, note }) {
  const rejection = { rejectionCause: 'moderator', moderatorNote: note };
  switch (targetType) {
    case 'submission':
      return rejectSubmission(context, item.data(), rejection);
    case 'place':
      return rejectPlace(context, item.id, rejection);
    case 'dangerReport':
      return context.transaction.update(item.ref, { status: 'cleared' });
    default:
      return context.transaction.update(
        item.ref,
        getStatusFields(targetType, 'rejected', context.now()),
      );
  }
}
