import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineTrigger } from '../shared/defineTrigger.js';

export const processVote = defineTrigger(
  onDocumentWritten,
  { document: 'votes/{voteId}', memory: '512MiB' },
  () => import('./processVote.js'),
);

export const processReview = defineTrigger(
  onDocumentWritten,
  { document: 'reviews/{reviewId}', memory: '512MiB' },
  () => import('./processReview.js'),
);

export const processDangerReport = defineTrigger(
  onDocumentWritten,
  { document: 'dangerReports/{reportId}' },
  () => import('./processDangerReport.js'),
);

export const processDangerConfirmation = defineTrigger(
  onDocumentWritten,
  { document: 'dangerConfirmations/{confirmationId}' },
  () => import('./processDangerConfirmation.js'),
);

export const runCommunityJobs = onSchedule(
  {
    schedule: 'every 5 minutes',
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    timeoutSeconds: 540,
    concurrency: 1,
    maxInstances: 1,
    secrets: ['AI_API_KEY'],
  },
  async () => (await import('./runCommunityJobs.js')).runJobs(),
);
