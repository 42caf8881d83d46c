import { computeCircleBounds } from '@embellie/domain/geo';
import { useMemo } from 'react';

import { listBoundsCorners } from '../../map/regions.js';

/**
 * Returns what a map of the results should frame: the origin and the first `placeCount` results, or
 * the search circle when there are none. Loading another page does not change the array.
 */
export function useResultCoordinates({ origin, filters, results }, placeCount) {
  const { lat, lon } = origin.center;
  const { firstPage, isLoading } = results;

  return useMemo(() => {
    if (isLoading) return undefined;
    if (firstPage?.places.length) return [{ lat, lon }, ...firstPage.places.slice(0, placeCount)];
    return listBoundsCorners(computeCircleBounds({ lat, lon }, filters.radiusKm));
  }, [firstPage, isLoading, lat, lon, filters.radiusKm, placeCount]);
}
