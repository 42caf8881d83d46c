import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsConnectionUsable } from '../../store/connectivitySlice.js';
import { LISTS } from '../services/listQueries.js';
import { useGetListQuery } from '../services/listsApi.js';

const DEFAULT_PAGE_SIZE = 30;
const NO_ITEMS = [];

/**
 * Subscribes to the list `listName` of `LISTS`, or to nothing while `parameters` is falsy.
 * `staleSince` is the time of the items when they may be out of date, and otherwise null.
 */
export function useLiveList(listName, parameters) {
  const { pageSize = DEFAULT_PAGE_SIZE } = LISTS[listName];
  const [maxCount, setMaxCount] = useState(pageSize);
  const query = useGetListQuery(parameters ? { listName, ...parameters, maxCount } : skipToken);
  // The shorter list stays in view while the longer one loads.
  const list = parameters && maxCount > pageSize ? query.data : query.currentData;

  return {
    ...useListState(list, query),
    hasMore: list?.items.length >= maxCount,
    loadMore: () => setMaxCount(maxCount + pageSize),
  };
}

function useListState(list, { error, isFetching, refetch }) {
  const isConnected = useSelector(selectIsConnectionUsable);
  return {
    items: list?.items ?? NO_ITEMS,
    isLoaded: Boolean(list),
    isFetching,
    error: isFetching ? undefined : error,
    staleSince: list && (list.storedAt || !isConnected) ? list.updatedAt : null,
    refetch,
  };
}
