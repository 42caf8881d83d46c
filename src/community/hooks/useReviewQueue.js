import { getVoteId } from '@embellie/domain/community/votes';
import { millisecondsInDay } from 'date-fns/constants';
import { useLiveList } from './useLiveList.js';
import { usePublicList } from './usePublicList.js';

const toEntries = (targetType, items) => items.map((item) => ({ ...item, targetType }));

/** The pending photos and reviews on which the account `uid` can vote, oldest first. */
export function useReviewQueue(uid) {
  const photos = usePublicList('pendingPhotos');
  const reviews = usePublicList('pendingReviews');
  const entries = [...toEntries('photo', photos.items), ...toEntries('review', reviews.items)]
    .filter(({ userId }) => userId !== uid)
    .sort((first, second) => first.createdAt - second.createdAt);

  // No vote is older than its item. Rounding to a day keeps the query stable as items leave.
  const since = Math.floor(entries[0]?.createdAt / millisecondsInDay) * millisecondsInDay;
  const hasEntries = photos.isLoaded && reviews.isLoaded && entries.length > 0;
  const votes = useLiveList('ownVotes', hasEntries && { uid, since });
  const voteIds = new Set(votes.items.map(({ id }) => id));
  const isAwaitingVote = ({ targetType, id }) => !voteIds.has(getVoteId(uid, targetType, id));
  const lists = hasEntries ? [photos, reviews, votes] : [photos, reviews];

  return {
    items: votes.isLoaded ? entries.filter(isAwaitingVote) : [],
    isLoaded: lists.every(({ isLoaded }) => isLoaded),
    isFetching: lists.some(({ isFetching }) => isFetching),
    error: lists.find(({ error }) => error)?.error,
    staleSince: photos.staleSince,
    hasMore: photos.hasMore || reviews.hasMore,
    loadMore: () => lists.filter(({ hasMore }) => hasMore).forEach((list) => list.loadMore()),
    refetch: () => lists.forEach((list) => list.refetch()),
  };
}
