import { useSelector } from 'react-redux';
import { selectRefusedDrafts } from '../store/refusedDraftsSlice.js';

/** Returns the refused drafts of `targetType`, for one place or, without `placeId`, for all. */
export function useRefusedDrafts(targetType, placeId) {
  return useSelector((state) => selectRefusedDrafts(state, targetType, placeId));
}
