import { toRequestError } from '../services/requestErrors.js';
import { selectIsOnline } from './connectivitySlice.js';
import { noticeRaised } from './noticesSlice.js';
import { selectUid } from './sessionSlice.js';
import { entryAcknowledged, entryRefused, selectFirstEntry } from './writeQueueSlice.js';

const REFUSAL_CODES = new Set(['permission-denied', 'not-found', 'invalid-argument']);
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function computeRetryDelayMs(failureCount) {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Sends the signed-in account's queued entries one at a time, in order, while online.
 *
 * @param commit `(uid, writes) => Promise` that resolves when the server has the writes.
 * @param flush resolves when the queue is stored on the device.
 * @returns a function that stops the queue.
 */
export function startWriteQueue({ store, commit, flush }) {
  // The entry in flight or waiting for its retry: `{ uid, sequence, writes, retryTimer }`.
  let attempt = null;
  let failureCount = 0;

  function cancelAttempt() {
    clearTimeout(attempt?.retryTimer);
    attempt = null;
  }

  function finishAttempt(error) {
    const { sequence, writes } = attempt;
    const errorCode = error && toRequestError(error).code;
    if (error && !REFUSAL_CODES.has(errorCode)) {
      attempt.retryTimer = setTimeout(retryAttempt, computeRetryDelayMs(failureCount));
      failureCount += 1;
      return;
    }
    failureCount = 0;
    store.dispatch((error ? entryRefused : entryAcknowledged)({ sequence, writes }));
    // `not-found` means that another device deleted the document, which needs no message.
    if (error && errorCode !== 'not-found') store.dispatch(noticeRaised('writeRefused'));
    retryAttempt();
  }

  function retryAttempt() {
    cancelAttempt();
    sendFirstEntry();
  }

  async function sendFirstEntry() {
    const state = store.getState();
    const entry = selectIsOnline(state) && selectFirstEntry(state);
    if (!entry) return;

    const [sequence, writes] = entry;
    const startedAttempt = { uid: selectUid(state), sequence, writes };
    attempt = startedAttempt;
    // A full disk is reported by the persistence middleware and must not hold back the upload.
    await Promise.allSettled([flush()]);
    if (attempt !== startedAttempt) return;
    const [outcome] = await Promise.allSettled([commit(startedAttempt.uid, writes)]);
    if (attempt === startedAttempt) finishAttempt(outcome.reason);
  }

  function handleStateChange() {
    const state = store.getState();
    const hasAccountChanged = attempt?.uid !== selectUid(state);
    const isRetryPointless = attempt?.retryTimer && !selectIsOnline(state);
    if (hasAccountChanged || isRetryPointless) retryAttempt();
  }

  const unsubscribe = store.subscribe(handleStateChange);
  sendFirstEntry();
  return () => {
    unsubscribe();
    cancelAttempt();
  };
}
