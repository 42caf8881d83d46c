import { onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable } from '../shared/defineCallable.js';
import { defineTrigger } from '../shared/defineTrigger.js';

export const moderateContent = defineCallable(
  { memory: '512MiB', concurrency: 10, maxInstances: 2, timeoutSeconds: 120 },
  () => import('./moderateContent.js'),
);

export const setModeratorRole = defineCallable(
  { memory: '256MiB', concurrency: 10, maxInstances: 1, timeoutSeconds: 30 },
  () => import('./setModeratorRole.js'),
);

export const processContentReport = defineTrigger(
  onDocumentWritten,
  { document: 'contentReports/{reportId}' },
  () => import('./processContentReport.js'),
);
