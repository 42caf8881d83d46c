import { getReviewId } from '@embellie/domain/community/reviews';
import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { applyUnsentWrites } from '../store/applyUnsentWrites.js';
import { useLiveList } from './useLiveList.js';
import { useOwnList } from './useOwnList.js';

/** Returns the user's `review` of a place, if any, and whether that is still being read. */
export function useOwnReview(placeId) {
  const uid = useSelector(selectUid);
  const { items, isFetching, isLoaded } = useOwnList('ownPlaceReview', { placeId });
  // Without a connection, the stored copy of the published reviews can still hold it.
  const published = useLiveList('placeReviews', !isLoaded && !isFetching && uid && { placeId });
  const writes = useSelector(selectUnsentWrites);
  const reviews = isLoaded ? items : applyUnsentWrites(published.items, writes, 'reviews');
  return {
    review: reviews.find(({ id }) => id === getReviewId(uid, placeId)),
    isLoading: !isLoaded && (isFetching || published.isFetching),
  };
}
