import { useSelector } from 'react-redux';
import { selectBlockedUserIds } from '../store/contributorSlice.js';

/** Returns the `items` whose author the user has not blocked. */
export function useUnblockedItems(items) {
  const blockedUserIds = useSelector(selectBlockedUserIds);
  return items.filter(({ userId }) => !blockedUserIds.has(userId));
}
