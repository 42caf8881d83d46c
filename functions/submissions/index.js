import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable } from '../shared/defineCallable.js';
import { defineTrigger } from '../shared/defineTrigger.js';

export const precheckSubmission = defineCallable(
  { memory: '512MiB', concurrency: 40, maxInstances: 5, timeoutSeconds: 30 },
  () => import('./precheckSubmission.js'),
);

export const processSubmission = defineTrigger(
  onDocumentWritten,
  {
    document: 'submissions/{placeId}',
    memory: '512MiB',
    timeoutSeconds: 110,
    secrets: ['AI_API_KEY'],
  },
  () => import('./processSubmission.js'),
);
