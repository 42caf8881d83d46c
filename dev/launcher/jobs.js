import { setTimeout as delay } from 'node:timers/promises';
import { runScheduledFunction } from '../backend/functionsClient.js';
import { getAdminAuth } from '../backend/users.js';

/** The `onSchedule` functions, as `{ name, intervalMs }`. The emulator never starts them itself. */
const SCHEDULED_FUNCTIONS = [{ name: 'runCommunityJobs', intervalMs: 60_000 }];
const VERIFICATION_INTERVAL_MS = 1000;

/** Stands in for each user who follows the link in the verification email. */
async function verifyNewAccounts() {
  const { users } = await getAdminAuth().listUsers();
  for (const { uid, emailVerified } of users) {
    if (!emailVerified) await getAdminAuth().updateUser(uid, { emailVerified: true });
  }
}

/** Runs `job` now and `intervalMs` after the end of each run, until `scope` ends. */
async function repeatJob(scope, job, intervalMs) {
  let isStopped = false;
  scope.defer(() => {
    isStopped = true;
  });
  while (!isStopped) {
    await job().catch((error) => isStopped || console.error(`A job failed: ${error.message}`));
    await delay(intervalMs);
  }
}

export function startJobs(scope) {
  repeatJob(scope, verifyNewAccounts, VERIFICATION_INTERVAL_MS);
  for (const { name, intervalMs } of SCHEDULED_FUNCTIONS) {
    repeatJob(scope, () => runScheduledFunction(name), intervalMs);
  }
}
