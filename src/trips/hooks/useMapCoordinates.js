import { computeCircleBounds } from '@embellie/domain/geo';
import { useMemo } from 'react';
import { listBoundsCorners } from '../../map/regions.js';
import { useStableArray } from './useStableArray.js';

/** Returns a map's `fitCoordinates`: `places`, or the trip's whole area when there are none. */
export function useMapCoordinates({ destLat: lat, destLon: lon, radiusKm }, places) {
  const stablePlaces = useStableArray(places);
  const areaCorners = useMemo(
    () => listBoundsCorners(computeCircleBounds({ lat, lon }, radiusKm)),
    [lat, lon, radiusKm],
  );

  return places.length > 0 ? stablePlaces : areaCorners;
}
