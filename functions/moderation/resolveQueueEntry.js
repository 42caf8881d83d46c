import { getTargetPath } from '@embellie/domain/community/moderation';
import { getRevision } from '@embellie/domain/community/votes';
import { getUserReference } from '../accounts/access.js';
import { writeUserFields } from '../accounts/writeUserFields.js';
import { runCatalogueTransaction } from '../catalogue/catalogueTransaction.js';
import { applyPhotoChange } from '../community/placeActivity.js';
import { createRefusal } from '../shared/createRefusal.js';
import { publishItem, rejectItem } from './itemDecisions.js';
import { describeItem, getQueueReference, queryContentReports, recordAction } from './queue.js';
import { withdrawUnreviewedContent } from './withdrawUnreviewedContent.js';

async function readQueuedItem({ database, transaction }, target, revision) {
  const path = getTargetPath(target.targetType, target.targetId);
  const [entry, item] = await transaction.getAll(
    getQueueReference(database, target),
    database.doc(path),
  );
  if (!entry.exists || !item.exists) {
    throw createRefusal('not-found', 'notQueued', `${path} is not in the moderation queue.`);
  }
  const storedRevision = getRevision(item.data());
  // A submission's entry describes the revision that was checked last.
  const shownRevision = revision ?? item.get('checkRevision') ?? storedRevision;
  if (shownRevision !== storedRevision) {
    const message = `${path} is at revision ${storedRevision}, not ${shownRevision}.`;
    throw createRefusal('failed-precondition', 'revisionChanged', message);
  }
  return item;
}

async function readBannableAuthor({ database, transaction }, item) {
  const { authorId } = describeItem(item);
  if (!authorId) {
    throw createRefusal('failed-precondition', 'noAuthor', `${item.ref.path} has no author.`);
  }
  const author = await transaction.get(getUserReference(database, authorId));
  if (author.get('role') === 'moderator') {
    throw createRefusal('failed-precondition', 'authorIsModerator', 'The author is a moderator.');
  }
  return author;
}

async function applyDecision(context, decision, revision) {
  const { database, transaction } = context;
  const item = await readQueuedItem(context, decision, revision);
  const reports = await transaction.get(queryContentReports(database, decision));
  const author = decision.action === 'ban' && (await readBannableAuthor(context, item));

  await (decision.action === 'publish' ? publishItem : rejectItem)(context, item, decision);
  if (author) writeUserFields(transaction, author, { banned: true, isWithdrawalPending: true });
  reports.forEach(({ ref }) => transaction.update(ref, { status: 'resolved' }));
  transaction.delete(getQueueReference(database, decision));
  recordAction(transaction, database, { ...decision, ...describeItem(item) });
  return item;
}

/**
 * Applies `{ moderatorId, targetType, targetId, action, note }` together with its record. "ban"
 * also rejects the item. `revision`, if given, is the one that the moderator saw.
 */
export async function resolveQueueEntry(context, decision, revision) {
  const item = await runCatalogueTransaction(context.database, (catalogue, transaction) =>
    applyDecision({ ...context, catalogue, transaction }, decision, revision),
  );
  if (decision.targetType === 'photo') await applyPhotoChange(context.database, item.data());
  if (decision.action === 'ban') {
    await withdrawUnreviewedContent(context, describeItem(item).authorId);
  }
}
