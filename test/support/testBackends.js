import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { selectBackend, startBackend } from '../../dev/backend/startBackend.js';
import { warmFunctions } from '../../dev/backend/warmFunctions.js';
import { activateSharedDataset } from './sharedDataset.js';

/** The port sets of the Jest workers, by worker. */
export const TEST_SET_NAMES = ['test1', 'test2'];

/**
 * Starts one backend for each of `setNames`. The app's timeouts run in real time, so a call must
 * wait neither for a process to start nor for the calls of another test file.
 */
export async function startTestBackends(scope, setNames, options) {
  await Promise.all(
    setNames.map((setName) => startBackend(scope, setName, { ...options, isSequential: true })),
  );
  for (const setName of setNames) {
    selectBackend(setName);
    await activateSharedDataset(getFirestore(initializeApp({}, setName)));
    await warmFunctions();
  }
}
