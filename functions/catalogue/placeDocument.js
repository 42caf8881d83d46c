import { clampPopularity, MIN_POPULARITY } from '@embellie/domain/popularity';
import { Timestamp } from 'firebase-admin/firestore';

const PLACE_COLLECTION = 'places';

export function getPlaceReference(database, placeId) {
  return database.collection(PLACE_COLLECTION).doc(placeId);
}

export function getTrailReference(database, placeId) {
  return database.collection('trails').doc(placeId);
}

/** Returns the place in a document snapshot, with its id, or undefined if it does not exist. */
export function toPlace(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : undefined;
}

export function omitNullishFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined && value !== null),
  );
}

/** Returns a published place without sources, ratings or popularity. `now` is in epoch ms. */
export function createEmptyPlace(id, now) {
  return {
    id,
    description: '',
    status: 'published',
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: Timestamp.fromMillis(now),
  };
}

/**
 * Returns `place` as it is stored. Its popularity is the highest that a source gives it plus the
 * community's `popularityBonus`, so that neither an import nor a review undoes the other.
 */
export function finalizePlace(place) {
  const sourcePopularities = (place.sources ?? []).map(({ popularity }) => popularity ?? 0);
  const basePopularity = Math.max(MIN_POPULARITY, ...sourcePopularities);
  const popularity = clampPopularity(basePopularity + (place.popularityBonus ?? 0));
  return omitNullishFields({ ...place, popularity });
}

export function writePlace(transaction, database, { id, ...data }) {
  transaction.set(getPlaceReference(database, id), data);
}
