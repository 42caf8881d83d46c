import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/** Returns `items`, or the array returned before while it has the same elements. */
export function useStableArray(items) {
  const [stableItems, setStableItems] = useState(items);
  if (shallowEqual(items, stableItems)) return stableItems;
  setStableItems(items);
  return items;
}
