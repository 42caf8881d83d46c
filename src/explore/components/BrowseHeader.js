import { computeCircleBounds } from '@embellie/domain/geo';
import { useCallback } from 'react';

import { MapCard } from '../../map/MapCard.js';
import { useResultCoordinates } from '../hooks/useResultCoordinates.js';
import { ResultMarkers } from './ResultMarkers.js';
import { WeekendPicks } from './WeekendPicks.js';

const FRAMED_PLACE_COUNT = 8;
// With fewer results, the picks would only repeat the list under them.
const MIN_RESULT_COUNT_FOR_PICKS = 6;

/** What precedes the results when nothing is typed: the map card and the weekend's picks. */
export function BrowseHeader({ explore }) {
  const { origin, filters, parameters, results, setIsMapShown, openPlace } = explore;
  const coordinates = useResultCoordinates(explore, FRAMED_PLACE_COUNT);
  const showMap = useCallback(() => setIsMapShown(true), [setIsMapShown]);

  return (
    <>
      <MapCard
        height={150}
        initialBounds={computeCircleBounds(origin.center, filters.radiusKm)}
        fitCoordinates={coordinates}
        onExpand={showMap}
      >
        <ResultMarkers explore={explore} onPlacePress={openPlace} onClusterPress={showMap} />
      </MapCard>
      {results.places.length >= MIN_RESULT_COUNT_FOR_PICKS && (
        <WeekendPicks parameters={parameters} onPlacePress={openPlace} />
      )}
    </>
  );
}
