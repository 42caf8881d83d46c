import { defineCallable } from '../shared/defineCallable.js';
import { defineUserDeletionTrigger } from './defineUserDeletionTrigger.js';

export const deleteAccount = defineCallable(
  { memory: '512MiB', concurrency: 10, maxInstances: 5, timeoutSeconds: 300 },
  () => import('./deleteAccount.js'),
);

export const cleanUpDeletedUser = defineUserDeletionTrigger(
  'cleanUpDeletedUser',
  { memory: '512MB', maxInstances: 5, timeoutSeconds: 300, failurePolicy: true },
  () => import('./cleanUpDeletedUser.js'),
);
