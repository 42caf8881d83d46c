import { getAuth } from 'firebase-admin/auth';
import { resumeDeletions } from '../accounts/accountDeletion.js';
import { resumeWithdrawals } from '../moderation/withdrawUnreviewedContent.js';
import { deleteExpiredPhotos } from '../photos/photoStore.js';
import { getAdminApp, getDatabase } from '../shared/firestore.js';
import { settleTasks } from '../shared/settleTasks.js';
import { requestVerdict } from '../submissions/aiCheck.js';
import { retryDueChecks } from '../submissions/checkSubmission.js';
import { closePastChallenges, openChallenge } from './challenges.js';
import { clearExpiredReports } from './dangerExpiry.js';

const JOBS = [
  clearExpiredReports,
  retryDueChecks,
  deleteExpiredPhotos,
  openChallenge,
  closePastChallenges,
  resumeDeletions,
  resumeWithdrawals,
];

export function runJobs() {
  const auth = getAuth(getAdminApp());
  const context = { database: getDatabase(), auth, now: Date.now, requestVerdict };
  return settleTasks(JOBS.map((job) => job(context)));
}
