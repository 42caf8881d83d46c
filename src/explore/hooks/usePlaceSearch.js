import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { useSearchPlacesInfiniteQuery } from '../services/searchApi.js';

const NO_PAGES = [];
const MAX_AUTOMATIC_PAGE_COUNT = 5;

/** A place published between two requests shifts the pages, which can then repeat a place. */
function listUniquePlaces(pages) {
  const places = pages.flatMap((page) => page.places);
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

/**
 * Runs `searchPlaces` with `parameters` (none while null). Under the weather filter a page can be
 * short, so pages load by themselves until there are `minPlaceCount` places.
 */
export function usePlaceSearch(parameters, minPlaceCount = 0) {
  const query = useSearchPlacesInfiniteQuery(parameters ?? skipToken);
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const pages = currentData?.pages ?? NO_PAGES;
  const places = useMemo(() => listUniquePlaces(pages), [pages]);
  const error = isFetching ? undefined : query.error;
  const canLoadMore = hasNextPage && !isFetching;
  const isShort = places.length < minPlaceCount && pages.length < MAX_AUTOMATIC_PAGE_COUNT;

  useEffect(() => {
    if (canLoadMore && isShort && !error) fetchNextPage();
  }, [canLoadMore, isShort, error, fetchNextPage, pages]);

  return {
    places,
    firstPage: pages[0],
    error,
    isFetching,
    isLoading: isFetching && !currentData,
    canLoadMore,
    loadMore: () => canLoadMore && fetchNextPage(),
    refetch,
  };
}
