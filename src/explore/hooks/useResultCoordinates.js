import { computeCircleBounds } from '@embellie/domain/geo';
import { useMemo } from 'react';

import { listBoundsCorners } from '../../map/regions.js';

/**
 * Returns what a map of the results should show: their first page, so that paging never moves the
 * map, or the search circle when it is empty. Returns undefined while new results are loading.
 */
export function useResultCoordinates({ origin, filters, results }) {
  const { lat, lon } = origin.center;
  const { firstPage, isReplacing } = results;

  return useMemo(() => {
    if (isReplacing) return undefined;
    if (firstPage?.places.length) return [{ lat, lon }, ...firstPage.places];
    return listBoundsCorners(computeCircleBounds({ lat, lon }, filters.radiusKm));
  }, [firstPage, isReplacing, lat, lon, filters.radiusKm]);
}
