import { onDocumentDeleted } from 'firebase-functions/firestore';
import { defineTrigger } from '../shared/defineTrigger.js';

export const cleanUpDeletedTrip = defineTrigger(
  onDocumentDeleted,
  { document: 'trips/{tripId}' },
  () => import('./cleanUpDeletedTrip.js'),
);
