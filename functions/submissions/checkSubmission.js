import { ABANDONED_UPLOAD_MS } from '@embellie/domain/community/photos';
import { computeRetryDelayMs, STALLED_ATTEMPT_COUNT } from '@embellie/domain/community/submissions';
import { warn } from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { runCatalogueTransaction } from '../catalogue/catalogueTransaction.js';
import { countDailyUse } from '../community/dailyUsage.js';
import { getQueueReference, queueSubmission } from '../moderation/queue.js';
import { readPhotoImage } from '../photos/photoStore.js';
import { settleTasks } from '../shared/settleTasks.js';
import { prepareSubmission, publishSubmission, rejectSubmission } from './decideSubmission.js';
import { getSubmissionReference, readUploads, setPhotoStatus } from './submissionDocuments.js';

// With the AI timeout of 60 s, a full run fits in the schedule's timeout.
const MAX_RETRIES_PER_RUN = 24;
const RETRY_CONCURRENCY = 4;
const UNCHECKED_FIELDS = { aiVerdict: null, aiReason: '', checkedAt: null, moderationCause: null };

function isCheckDue({ status, revision, checkRevision, nextCheckAt }, now) {
  if (status !== 'pending') return false;
  return checkRevision !== revision || (nextCheckAt !== null && nextCheckAt.toMillis() <= now);
}

/** Keeps the listed uploads, and lets those that an edit has dropped expire. */
function attachPhotos(transaction, uploads, photoIds, now) {
  const listedUploads = uploads.filter(({ id }) => photoIds.includes(id));
  setPhotoStatus(transaction, listedUploads, 'pending', now);
  for (const upload of uploads) {
    if (listedUploads.includes(upload) || upload.get('expiresAt')) continue;
    transaction.update(upload.ref, { expiresAt: new Date(now + ABANDONED_UPLOAD_MS) });
  }
}

/**
 * Starts an attempt if one is due, and returns the submission. The next attempt is scheduled
 * first, so a repeated event starts no second check and a crash delays only this one.
 */
function claimAttempt({ database, now }, placeId) {
  const reference = getSubmissionReference(database, placeId);
  return database.runTransaction(async (transaction) => {
    const submission = (await transaction.get(reference)).data();
    if (!submission || !isCheckDue(submission, now())) return undefined;
    const isNewRevision = submission.checkRevision !== submission.revision;
    if (isNewRevision) {
      const uploads = await readUploads(transaction, database, submission);
      attachPhotos(transaction, uploads, submission.photoIds, now());
      const target = { targetType: 'submission', targetId: placeId };
      transaction.delete(getQueueReference(database, target));
    }
    const attemptCount = isNewRevision ? 1 : submission.attemptCount + 1;
    const changes = {
      ...(isNewRevision && UNCHECKED_FIELDS),
      checkRevision: submission.revision,
      attemptCount,
      nextCheckAt: new Date(now() + computeRetryDelayMs(attemptCount)),
    };
    transaction.update(reference, changes);
    return { ...submission, ...changes };
  });
}

/**
 * Runs `decide` in a catalogue transaction, unless the checked revision is no longer pending. If
 * its author has been deleted meanwhile, the next attempt decides.
 */
function runIfCurrent(context, checked, decide) {
  const reference = getSubmissionReference(context.database, checked.placeId);
  return runCatalogueTransaction(context.database, async (catalogue, transaction) => {
    const stored = (await transaction.get(reference)).data();
    const isCurrent =
      stored?.status === 'pending' &&
      stored.nextCheckAt &&
      stored.revision === checked.revision &&
      stored.userId === checked.userId &&
      stored.createdAt.isEqual(checked.createdAt);
    return isCurrent ? decide({ ...context, catalogue, transaction, reference }) : undefined;
  });
}

/** Returns the result of `prepareSubmission`, or undefined after rejecting the submission. */
async function prepareOrReject(context, submission, fields) {
  const prepared = await prepareSubmission(context, submission);
  if (!prepared.refusal) return prepared;
  await rejectSubmission(context, submission, { ...fields, ...prepared.refusal });
  return undefined;
}

async function applyVerdict(context, submission, { verdict, reason }) {
  const fields = { aiVerdict: verdict, aiReason: reason, checkedAt: new Date(context.now()) };
  if (verdict === 'reject') {
    await rejectSubmission(context, submission, { ...fields, rejectionCause: 'ai' });
  } else if (verdict === 'unsure') {
    const changes = { ...fields, nextCheckAt: null };
    queueSubmission(context.transaction, context.reference, submission, 'unsure', changes);
  } else {
    // The duplicate test shares this transaction, so only one of two submissions can pass it.
    const prepared = await prepareOrReject(context, submission, fields);
    if (prepared) await publishSubmission(context, submission, prepared, fields);
  }
}

/** Returns the AI's `{ verdict, reason }`, or undefined if it gave none. */
async function fetchVerdict({ database, requestVerdict }, submission, { place, photos }) {
  try {
    const images = await Promise.all(
      photos.map(async ({ id }) => (await readPhotoImage(database, id, 'thumbnail')).bytes),
    );
    return await requestVerdict({ place, language: submission.language, images });
  } catch (error) {
    const { placeId, attemptCount } = submission;
    warn(`AI check ${attemptCount} of submission ${placeId} failed: ${error.message}`);
    return undefined;
  }
}

function countSubmission(context, { userId, placeId, createdAt, revision }) {
  const useId = `${placeId} ${createdAt.valueOf()} ${revision}`;
  return countDailyUse(context, { uid: userId, kind: 'submission', useId });
}

/**
 * Checks a submission, if a check is due.
 *
 * @param context `{ database, now, requestVerdict }`.
 */
export async function checkSubmission(context, placeId) {
  const submission = await claimAttempt(context, placeId);
  if (!submission) return;
  const decide = (step) => runIfCurrent(context, submission, step);

  const shouldCount = submission.attemptCount === 1 && submission.userId !== null;
  if (shouldCount && !(await countSubmission(context, submission))) {
    await decide((scope) => rejectSubmission(scope, submission, { rejectionCause: 'dailyLimit' }));
    return;
  }
  const prepared = await decide((scope) => prepareOrReject(scope, submission));
  if (!prepared) return;

  const result = await fetchVerdict(context, submission, prepared);
  if (result) {
    await decide((scope) => applyVerdict(scope, submission, result));
  } else if (submission.attemptCount >= STALLED_ATTEMPT_COUNT) {
    await decide(({ transaction, reference }) =>
      queueSubmission(transaction, reference, submission, 'stalled'),
    );
  }
}

export async function retryDueChecks(context) {
  const { docs } = await context.database
    .collection('submissions')
    .where('nextCheckAt', '<=', new Date(context.now()))
    .limit(MAX_RETRIES_PER_RUN)
    .select()
    .get();
  const limit = pLimit(RETRY_CONCURRENCY);
  await settleTasks(docs.map(({ id }) => limit(() => checkSubmission(context, id))));
}
