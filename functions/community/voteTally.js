import { getTargetPath } from '@embellie/domain/community/moderation';
import { getRevision, tallyVotes } from '@embellie/domain/community/votes';
import { getPhotoReference, getPhotoStatusFields } from '../photos/photoStore.js';
import { deleteDocuments, getCreationTime, hasChanges, whereEqual } from '../shared/documents.js';
import { getChallengeReference } from './challenges.js';

// A recount that loses a lock to another is likely to find nothing left to change.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

function queryVotes(database, { targetType, targetId }) {
  return whereEqual(database.collection('votes'), { targetType, targetId });
}

/** A vote is stale once its item is edited, deleted, or deleted and written again. */
function isCurrentVote(vote, item) {
  return (
    item.exists &&
    getRevision(vote.data()) === getRevision(item.data()) &&
    getCreationTime(vote) >= getCreationTime(item)
  );
}

export function getStatusFields(targetType, status, now) {
  return targetType === 'photo' ? getPhotoStatusFields(status, now) : { status };
}

/**
 * Recomputes the tallies of a photo or review from its votes, and deletes the stale ones. A status
 * other than "pending" is final. Returns the item, or undefined if it does not exist.
 */
export function recountVotes({ database, now }, target) {
  const reference = database.doc(getTargetPath(target.targetType, target.targetId));
  return database.runTransaction(async (transaction) => {
    const item = await transaction.get(reference);
    const { docs: votes } = await transaction.get(queryVotes(database, target));
    votes
      .filter((vote) => !isCurrentVote(vote, item))
      .forEach(({ ref }) => transaction.delete(ref));
    if (!item.exists) return undefined;

    const values = votes
      .filter((vote) => isCurrentVote(vote, item))
      .sort((first, second) => getCreationTime(first) - getCreationTime(second))
      .map((vote) => vote.get('value'));
    const { status, ...changes } = tallyVotes(values);
    if (item.get('status') === 'pending' && status !== 'pending') {
      Object.assign(changes, getStatusFields(target.targetType, status, now()));
    }
    if (hasChanges(item.data(), changes)) transaction.update(reference, changes);
    return { ...item.data(), ...changes };
  }, TRANSACTION_OPTIONS);
}

function queryLikes(database, photoId) {
  return queryVotes(database, { targetType: 'entry', targetId: photoId });
}

/** Recomputes the likes of a challenge entry. The counts of a closed challenge are final. */
export function recountLikes(database, photoId) {
  return database.runTransaction(async (transaction) => {
    const photo = await transaction.get(getPhotoReference(database, photoId));
    if (!photo.get('challengeId')) return;
    const challenge = await transaction.get(
      getChallengeReference(database, photo.get('challengeId')),
    );
    if (challenge.get('status') === 'closed') return;
    const { count } = (await transaction.get(queryLikes(database, photoId).count())).data();
    if (count !== photo.get('likeCount')) transaction.update(photo.ref, { likeCount: count });
  }, TRANSACTION_OPTIONS);
}

export function deleteLikes(database, photoId) {
  return deleteDocuments(queryLikes(database, photoId));
}
