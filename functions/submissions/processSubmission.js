import { isAppealUnprocessed } from '@embellie/domain/community/submissions';
import { requestVerdict } from './aiCheck.js';
import { checkSubmission } from './checkSubmission.js';
import { cleanUpDeletedSubmission, reopenAppealedSubmission } from './submissionLifecycle.js';

export async function handleEvent(database, { before, after }) {
  const context = { database, now: Date.now, requestVerdict };
  if (!after.exists) await cleanUpDeletedSubmission(context, before.data());
  else if (isAppealUnprocessed(after.data())) await reopenAppealedSubmission(context, after.id);
  else if (before.get('revision') !== after.get('revision')) {
    await checkSubmission(context, after.id);
  }
}
