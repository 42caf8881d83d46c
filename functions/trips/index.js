import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { getDatabase } from '../shared/firestore.js';
import { deleteTripItems } from './deleteTripItems.js';

export const cleanUpDeletedTrip = onDocumentDeleted(
  { document: 'trips/{tripId}', region: FUNCTIONS_REGION, maxInstances: 10, retry: true },
  ({ params, data }) =>
    deleteTripItems(getDatabase(), { tripId: params.tripId, userId: data.get('userId') }),
);
