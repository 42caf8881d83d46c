import { useSelector } from 'react-redux';
import { MAX_FILTER_VALUE_COUNT } from '../services/listQueries.js';
import { selectBlockedUserIds } from '../store/contributorSlice.js';
import { useLiveList } from './useLiveList.js';

/** For a place's thumbnail, which names no author. All callers share one list. */
export function useIsPhotoBlocked(photoId) {
  const userIds = [...useSelector(selectBlockedUserIds)].slice(0, MAX_FILTER_VALUE_COUNT);
  const { items } = useLiveList('authorPhotos', photoId && userIds.length > 0 && { userIds });
  return items.some(({ id }) => id === photoId);
}
