import { deleteDocuments } from '../shared/documents.js';
import { settleTasks } from '../shared/settleTasks.js';
import { getUsageReference } from '../community/dailyUsage.js';
import { deleteAccountBudget } from '../weather/upstreamBudget.js';
import { getUserReference } from './access.js';
import { anonymizeContributions } from './anonymizeContributions.js';
import { DELETION_COLLECTION, getDeletionReference } from './deletionRecord.js';

const PRIVATE_COLLECTIONS = [
  'tripStops',
  'checklistItems',
  'trips',
  'votes',
  'dangerConfirmations',
  'contentReports',
  'blocks',
  'rulesAcceptances',
];
// Longer than the timeout of the function that started the deletion.
const RESUME_DELAY_MS = 10 * 60 * 1000;
// Longer than the validity of an ID token.
const RECORD_LIFETIME_MS = 2 * 60 * 60 * 1000;

/** From this write on, the rules and the functions refuse the account's new documents. */
export function startDeletion({ database, now }, { uid, shouldDeleteContent }) {
  const resumeAt = new Date(now() + RESUME_DELAY_MS);
  return getDeletionReference(database, uid).set({ uid, shouldDeleteContent, resumeAt });
}

/** The triggers of the deleted votes, confirmations and reports update their targets. */
async function deletePrivateData({ database, now }, uid) {
  for (const collectionName of PRIVATE_COLLECTIONS) {
    await deleteDocuments(database.collection(collectionName).where('userId', '==', uid));
  }
  await deleteDocuments(database.collection('blocks').where('blockedUserId', '==', uid));
  await getUsageReference(database, uid).delete();
  await deleteAccountBudget(database, uid, now());
  await database.recursiveDelete(getUserReference(database, uid));
}

/** Carries out the deletion that `record` describes. Every step can run again after a failure. */
export async function completeDeletion(context, record) {
  const { uid, shouldDeleteContent } = record.data();
  if (!uid) return;
  await anonymizeContributions(context.database, { uid, shouldDeleteContent });
  await deletePrivateData(context, uid);
  await context.auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await record.ref.set({ expiresAt: new Date(context.now() + RECORD_LIFETIME_MS) });
}

export async function resumeDeletions(context) {
  const { docs } = await context.database
    .collection(DELETION_COLLECTION)
    .where('resumeAt', '<=', new Date(context.now()))
    .get();
  await settleTasks(docs.map((record) => completeDeletion(context, record)));
}
