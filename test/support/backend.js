import { setTimeout as delay } from 'node:timers/promises';

export {
  callFunction,
  getFunctionsUrl,
  runScheduledFunction,
} from '../../dev/backend/functionsClient.js';
export { createUser, fetchIdToken, getAdminAuth } from '../../dev/backend/users.js';
export { getDatabase } from '../../functions/shared/firestore.js';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 45_000;

/** Retries `assertState` until it stops throwing, for the effects of a Firestore trigger. */
export async function waitUntil(assertState) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertState();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
