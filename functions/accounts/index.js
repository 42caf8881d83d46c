import { defineCallable } from '../shared/defineCallable.js';

export const deleteAccount = defineCallable(
  { memory: '512MiB', concurrency: 10, maxInstances: 5, timeoutSeconds: 300 },
  () => import('./deleteAccount.js'),
);
