import { getChallenge } from '@embellie/domain/community/challenges';
import { whereEqual } from '../shared/documents.js';

// Lets the triggers of the month's last likes finish.
const CLOSING_DELAY_MS = 5 * 60 * 1000;

export function getChallengeReference(database, challengeId) {
  return database.collection('challenges').doc(challengeId);
}

/** Creates the document of the current month's challenge, unless it exists. */
export async function openChallenge({ database, now }) {
  const { id, month, theme } = getChallenge(now());
  const reference = getChallengeReference(database, id);
  if ((await reference.get()).exists) return;
  await reference.set({ month, theme, status: 'open', winnerPhotoId: null });
}

/** The published entry with the most likes wins; of several, the one that was entered first. */
export async function closeChallenge(database, challengeId) {
  const ranking = whereEqual(database.collection('photos'), { challengeId, status: 'published' })
    .orderBy('likeCount', 'desc')
    .orderBy('createdAt');
  await database.runTransaction(async (transaction) => {
    const [winner] = (await transaction.get(ranking.limit(1))).docs;
    transaction.update(getChallengeReference(database, challengeId), {
      status: 'closed',
      winnerPhotoId: winner?.id ?? null,
    });
  });
}

export async function closePastChallenges({ database, now }) {
  const { month } = getChallenge(now() - CLOSING_DELAY_MS);
  const { docs } = await database.collection('challenges').where('status', '==', 'open').get();
  for (const { id } of docs) {
    if (id < month) await closeChallenge(database, id);
  }
}

/** Chooses the winner of a closed challenge again, so that a removed photo does not stay one. */
export async function refreshWinner(database, challengeId) {
  const challenge = await getChallengeReference(database, challengeId).get();
  if (challenge.get('status') === 'closed') await closeChallenge(database, challengeId);
}
