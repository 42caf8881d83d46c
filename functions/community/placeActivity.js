import { computePopularityBonus } from '@embellie/domain/community/reviews';
import { AggregateField } from 'firebase-admin/firestore';
import { runCatalogueTransaction } from '../catalogue/catalogueTransaction.js';
import { getPlaceReference } from '../catalogue/placeDocument.js';
import { hasChanges, whereEqual } from '../shared/documents.js';
import { refreshWinner } from './challenges.js';

// Far more than the distinct authors that reach the maximum popularity bonus.
const MAX_SAMPLED_ITEM_COUNT = 200;
const NO_ACTIVITY = { ratingAvg: 0, ratingCount: 0, popularityBonus: 0, thumbnailId: null };

/** `read(query)` runs a query, inside or outside a transaction. */
async function computeActivity(database, placeId, read) {
  const [reviews, photos] = ['reviews', 'photos'].map((collectionName) =>
    whereEqual(database.collection(collectionName), { placeId, status: 'published' }),
  );
  const readAuthors = (query) => read(query.select('userId').limit(MAX_SAMPLED_ITEM_COUNT));
  const [ratings, reviewSample, photoSample] = await Promise.all([
    read(
      reviews.aggregate({
        count: AggregateField.count(),
        average: AggregateField.average('rating'),
      }),
    ),
    readAuthors(reviews),
    readAuthors(photos.orderBy('createdAt')),
  ]);
  const { count, average } = ratings.data();
  const authorIds = [...reviewSample.docs, ...photoSample.docs].map((item) => item.get('userId'));
  return {
    ratingAvg: average ?? 0,
    ratingCount: count,
    popularityBonus: computePopularityBonus(authorIds),
    thumbnailId: photoSample.docs[0]?.id ?? null,
  };
}

/** Recomputes a place's rating, popularity and thumbnail from its published reviews and photos. */
export async function refreshPlaceActivity(database, placeId) {
  // A catalogue transaction locks the search indexes, so it runs only if something has changed.
  const activity = await computeActivity(database, placeId, (query) => query.get());
  const place = await getPlaceReference(database, placeId).get();
  if (!place.exists || !hasChanges({ ...NO_ACTIVITY, ...place.data() }, activity)) return;

  await runCatalogueTransaction(database, async (catalogue, transaction) => {
    const changes = await computeActivity(database, placeId, (query) => transaction.get(query));
    await catalogue.updatePlace(placeId, changes);
  });
}

/** Updates what depends on a photo, after its deletion or a moderator's decision. */
export async function applyPhotoChange(database, { placeId, challengeId }) {
  await refreshPlaceActivity(database, placeId);
  if (challengeId) await refreshWinner(database, challengeId);
}
