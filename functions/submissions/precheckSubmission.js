import { CATEGORIES } from '@embellie/domain/categories';
import { hasReachedDailyLimit } from '@embellie/domain/community/dailyLimits';
import {
  MAX_PLACE_NAME_LENGTH,
  SUBMISSION_CONTENT_FIELDS,
} from '@embellie/domain/community/submissions';
import { coordinateSchema, documentIdSchema } from '@embellie/domain/schemas';
import { string } from 'yup';
import { requireContributor } from '../accounts/access.js';
import { findDuplicatePlace } from '../catalogue/placeQueries.js';
import { createLimitRefusal, getUsageReference } from '../community/dailyUsage.js';
import { getDatabase } from '../shared/firestore.js';
import { getSubmissionReference } from './submissionDocuments.js';

const RESPONSE_FIELDS = ['placeId', 'status', 'revision', ...SUBMISSION_CONTENT_FIELDS];

export const requestSchema = coordinateSchema.shape({
  name: string().required().max(MAX_PLACE_NAME_LENGTH),
  category: string().required().oneOf(CATEGORIES),
  placeId: documentIdSchema,
});

async function readOwnSubmission(database, uid, placeId) {
  const submission = await getSubmissionReference(database, placeId).get();
  if (submission.get('userId') !== uid) return null;
  return Object.fromEntries(RESPONSE_FIELDS.map((field) => [field, submission.get(field)]));
}

/**
 * Tells the app, before it uploads any photo, what would make the submission fail, and what the
 * caller has already submitted under `placeId`.
 */
export async function handleRequest({ name, category, lat, lon, placeId }, { auth }) {
  const database = getDatabase();
  const { uid } = await requireContributor(database, auth);
  const usage = await getUsageReference(database, uid).get();
  if (hasReachedDailyLimit(usage.data(), 'submission', Date.now())) {
    throw createLimitRefusal('submission');
  }
  const duplicate = (await findDuplicatePlace(database, { name, category, lat, lon })) ?? null;
  if (!placeId) return { duplicate };
  // Read last, so that it is seen as published whenever the duplicate is its own place.
  return { duplicate, submission: await readOwnSubmission(database, uid, placeId) };
}
