import { computeCircleBounds } from '@embellie/domain/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCard } from '../../map/MapCard.js';
import { PinMarker } from '../../map/PinMarker.js';
import { listBoundsCorners } from '../../map/regions.js';
import { TrailLocation } from '../../trails/components/TrailLocation.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { categoryStyles } from '../../ui/theme.js';

const VISIBLE_RADIUS_KM = 2;
const MAP_HEIGHT = 170;

export function PlaceLocation({ place }) {
  const { lat, lon, category } = place;
  const { t } = useTranslation();
  const corners = useMemo(
    () => listBoundsCorners(computeCircleBounds({ lat, lon }, VISIBLE_RADIUS_KM)),
    [lat, lon],
  );
  const pinMap = (
    <MapCard height={MAP_HEIGHT} fitCoordinates={corners}>
      <PinMarker coordinate={{ lat, lon }} {...categoryStyles[category]} />
    </MapCard>
  );

  return (
    <>
      <SectionTitle title={t('places.location')} />
      {place.trailPreview ? (
        <TrailLocation place={place} height={MAP_HEIGHT}>
          {pinMap}
        </TrailLocation>
      ) : (
        pinMap
      )}
    </>
  );
}
