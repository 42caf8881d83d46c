import { number, object, string } from 'yup';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 1000;
const MAX_POPULARITY_BONUS = 20;

/** Each message is a code that the app translates. */
export const reviewSchema = object({
  rating: number().required('ratingRequired').integer().min(1, 'ratingRequired').max(MAX_RATING),
  text: string().trim().max(MAX_REVIEW_LENGTH, 'textTooLong').default(''),
});

/** The id is derived from the user, who therefore has one review per place. */
export function getReviewId(uid, placeId) {
  return `${uid}_${placeId}`;
}

export function buildReview({ account, placeId, rating, text, createdAt }) {
  return {
    path: `reviews/${getReviewId(account.uid, placeId)}`,
    data: {
      placeId,
      userId: account.uid,
      authorName: account.displayName,
      ...reviewSchema.validateSync({ rating, text }),
      status: 'pending',
      revision: 1,
      approveVotes: 0,
      rejectVotes: 0,
      createdAt,
    },
  };
}

export function buildReviewEdit(review, { rating, text }) {
  return {
    path: `reviews/${review.id}`,
    data: { ...reviewSchema.validateSync({ rating, text }), revision: review.revision + 1 },
  };
}

/** Returns one point per distinct author of a place's published reviews and photos. */
export function computePopularityBonus(authorIds) {
  return Math.min(MAX_POPULARITY_BONUS, new Set(authorIds.filter(Boolean)).size);
}
