import { useOwnList } from './useOwnList.js';

/** Returns the user's `review` of a place, if any, and whether that is still being read. */
export function useOwnReview(placeId) {
  const { items, isFetching, isLoaded } = useOwnList('ownPlaceReview', { placeId });
  return {
    review: items.find((review) => review.placeId === placeId),
    isLoading: isFetching && !isLoaded,
  };
}
