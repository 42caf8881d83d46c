import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { region } from 'firebase-functions/v1';
import { defineCallable } from '../shared/defineCallable.js';

export const deleteAccount = defineCallable(
  { memory: '512MiB', concurrency: 10, maxInstances: 5, timeoutSeconds: 300 },
  () => import('./deleteAccount.js'),
);

// A first-generation function, because the emulator delivers Auth events to no other.
export const cleanUpDeletedUser = region(FUNCTIONS_REGION)
  .runWith({ memory: '512MB', maxInstances: 5, timeoutSeconds: 300, failurePolicy: true })
  .auth.user()
  .onDelete(async ({ uid }) => (await import('./cleanUpDeletedUser.js')).handleEvent(uid));
