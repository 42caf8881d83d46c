import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

/** The most values that Firestore accepts in an `in` filter. */
export const MAX_FILTER_VALUE_COUNT = 30;

const whereEqual = (field, value) => where(field, '==', value);
const PUBLISHED = whereEqual('status', 'published');
const PENDING = whereEqual('status', 'pending');
const OPEN = whereEqual('status', 'open');
const OLDEST_FIRST = orderBy('createdAt');
const NEWEST_FIRST = orderBy('createdAt', 'desc');

const defineOwnList = (collectionName) => ({
  collectionName,
  listConstraints: ({ uid }) => [whereEqual('userId', uid), NEWEST_FIRST],
});

/**
 * The live lists, by name. The filters are those that the rules require, and the orders those of
 * the indexes. A list of one place with `hasStoredCopy` stays readable without a connection.
 */
export const LISTS = {
  placePhotos: {
    collectionName: 'photos',
    listConstraints: ({ placeId }) => [whereEqual('placeId', placeId), PUBLISHED, OLDEST_FIRST],
    hasStoredCopy: true,
  },
  placeReviews: {
    collectionName: 'reviews',
    listConstraints: ({ placeId }) => [whereEqual('placeId', placeId), PUBLISHED, NEWEST_FIRST],
    hasStoredCopy: true,
  },
  trailDangers: {
    collectionName: 'dangerReports',
    listConstraints: ({ placeId }) => [whereEqual('placeId', placeId), OPEN],
    hasStoredCopy: true,
    pageSize: 100,
  },
  authorPhotos: {
    collectionName: 'photos',
    listConstraints: ({ userIds }) => [where('userId', 'in', userIds), PUBLISHED],
    pageSize: 200,
  },
  pendingPhotos: {
    collectionName: 'photos',
    listConstraints: () => [PENDING, whereEqual('source', 'community'), OLDEST_FIRST],
  },
  pendingReviews: { collectionName: 'reviews', listConstraints: () => [PENDING, OLDEST_FIRST] },
  challengeEntries: {
    collectionName: 'photos',
    listConstraints: ({ challengeId, isByVotes }) => [
      whereEqual('challengeId', challengeId),
      PUBLISHED,
      ...(isByVotes ? [orderBy('likeCount', 'desc'), OLDEST_FIRST] : [NEWEST_FIRST]),
    ],
    pageSize: 12,
  },
  closedChallenges: {
    collectionName: 'challenges',
    listConstraints: () => [whereEqual('status', 'closed'), orderBy('month', 'desc')],
    pageSize: 6,
  },
  ownSubmissions: defineOwnList('submissions'),
  ownReviews: defineOwnList('reviews'),
  ownPhotos: defineOwnList('photos'),
  ownDangers: defineOwnList('dangerReports'),
  ownPlaceReview: {
    collectionName: 'reviews',
    listConstraints: ({ uid, placeId }) => [
      whereEqual('userId', uid),
      whereEqual('placeId', placeId),
    ],
  },
  ownVotes: {
    collectionName: 'votes',
    listConstraints: ({ uid, since }) => [
      whereEqual('userId', uid),
      where('createdAt', '>=', Timestamp.fromMillis(since)),
      NEWEST_FIRST,
    ],
    pageSize: 1000,
  },
  ownConfirmation: {
    collectionName: 'dangerConfirmations',
    listConstraints: ({ uid, reportId }) => [
      whereEqual('userId', uid),
      whereEqual('reportId', reportId),
    ],
  },
  moderationQueue: {
    collectionName: 'moderationQueue',
    listConstraints: () => [OLDEST_FIRST],
    isForModerators: true,
  },
  moderationActions: {
    collectionName: 'moderationActions',
    listConstraints: () => [NEWEST_FIRST],
    isForModerators: true,
  },
  contentReports: {
    collectionName: 'contentReports',
    listConstraints: ({ targetType, targetId }) => [
      whereEqual('targetType', targetType),
      whereEqual('targetId', targetId),
      OPEN,
    ],
    pageSize: 5,
  },
};

export function buildListQuery(db, { listName, maxCount, ...parameters }) {
  const { collectionName, listConstraints } = LISTS[listName];
  return query(collection(db, collectionName), ...listConstraints(parameters), limit(maxCount));
}

export function getListCopyKey({ listName, placeId }) {
  return LISTS[listName].hasStoredCopy ? `${listName}/${placeId}` : undefined;
}
