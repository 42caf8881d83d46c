import { computeCircleBounds } from '@embellie/domain/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCard } from '../../map/MapCard.js';
import { PinMarker } from '../../map/PinMarker.js';
import { listBoundsCorners } from '../../map/regions.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { categoryStyles } from '../../ui/theme.js';

const VISIBLE_RADIUS_KM = 2;

export function PlaceLocation({ place: { lat, lon, category } }) {
  const { t } = useTranslation();
  const corners = useMemo(
    () => listBoundsCorners(computeCircleBounds({ lat, lon }, VISIBLE_RADIUS_KM)),
    [lat, lon],
  );

  return (
    <>
      <SectionTitle title={t('places.location')} />
      <MapCard height={170} fitCoordinates={corners}>
        <PinMarker coordinate={{ lat, lon }} {...categoryStyles[category]} />
      </MapCard>
    </>
  );
}
