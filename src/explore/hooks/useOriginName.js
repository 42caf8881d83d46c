import { getLocalizedLocality } from '@embellie/domain/search/placeSummary';
import { useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters.js';

const MAX_LOCALITY_DISTANCE_KM = 3;

/**
 * Returns the chosen town's name, or else the town of the nearest result found so far around this
 * centre, so that a filter does not rename the origin. It is undefined when no result is near, or
 * when the nearest has no town: a further one could be across a border.
 */
export function useOriginName(origin, places) {
  const { language } = useFormatters();
  const centerKey = JSON.stringify(origin.center);
  const [nearest, setNearest] = useState(null);
  const knownPlace = nearest?.centerKey === centerKey ? nearest.place : null;
  const maxDistanceKm = knownPlace?.distanceKm ?? MAX_LOCALITY_DISTANCE_KM;
  const [nearerPlace] = places
    .filter(({ distanceKm }) => distanceKm < maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  if (nearerPlace) setNearest({ centerKey, place: nearerPlace });

  return origin.name ?? (knownPlace ? getLocalizedLocality(knownPlace, language) : undefined);
}
