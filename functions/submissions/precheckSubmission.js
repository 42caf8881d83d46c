import { CATEGORIES } from '@embellie/domain/categories';
import { hasReachedDailyLimit } from '@embellie/domain/community/dailyLimits';
import { MAX_PLACE_NAME_LENGTH } from '@embellie/domain/community/submissions';
import { coordinateSchema } from '@embellie/domain/schemas';
import { string } from 'yup';
import { requireContributor } from '../accounts/access.js';
import { findDuplicatePlace } from '../catalogue/placeQueries.js';
import { createLimitRefusal, getUsageReference } from '../community/dailyUsage.js';
import { getDatabase } from '../shared/firestore.js';

export const requestSchema = coordinateSchema.shape({
  name: string().required().max(MAX_PLACE_NAME_LENGTH),
  category: string().required().oneOf(CATEGORIES),
});

/** Tells the app, before it uploads any photo, what would make the submission fail. */
export async function handleRequest({ name, category, lat, lon }, { auth }) {
  const database = getDatabase();
  const { uid } = await requireContributor(database, auth);
  const usage = await getUsageReference(database, uid).get();
  if (hasReachedDailyLimit(usage.data(), 'submission', Date.now())) {
    throw createLimitRefusal('submission');
  }
  return { duplicate: (await findDuplicatePlace(database, { name, category, lat, lon })) ?? null };
}
