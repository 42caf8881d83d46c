import { skipToken } from '@reduxjs/toolkit/query';

import { useFormatters } from '../../i18n/useFormatters.js';
import { useSearchTownsQuery } from '../services/searchApi.js';

/** Returns the `towns` matching `query`, keeping the previous ones while a request is running. */
export function useTownSearch(query, biasPosition) {
  const { language } = useFormatters();
  const bias = biasPosition && { biasPosition: { lat: biasPosition.lat, lon: biasPosition.lon } };
  const { data, currentData, error, isFetching, refetch } = useSearchTownsQuery(
    query ? { query, language, ...bias } : skipToken,
  );

  if (isFetching) return { towns: data?.towns ?? [], isFetching, refetch };
  return { towns: currentData?.towns ?? [], isFetching, error, refetch };
}
