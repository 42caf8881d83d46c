import { useLiveList } from './useLiveList.js';
import { useUnblockedItems } from './useUnblockedItems.js';

/** A live list of other users' content, without that of blocked authors. */
export function usePublicList(listName, parameters = {}) {
  const list = useLiveList(listName, parameters);
  return { ...list, items: useUnblockedItems(list.items) };
}
