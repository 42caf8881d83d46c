import { computeDistanceM } from '@embellie/domain/geo';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetUserPositionQuery } from '../../../explore/services/positionApi.js';
import { useGetPlaceQuery } from '../../../places/services/placesApi.js';
import { TrackLayer } from '../../../trails/components/TrackLayer.js';
import { DANGER_MARKER } from '../../dangerStyles.js';
import { useTrailTrack } from '../../hooks/useTrailTrack.js';
import { locateOnTrail } from '../../locateOnTrail.js';
import { PositionField } from '../PositionField.js';

// Beyond this distance from the trail, the user is reporting from elsewhere.
const MAX_OFFSET_M = 200;

/** The position of a danger, kept on the track. It starts at the user's, if they are on it. */
export function DangerPositionField({ placeId }) {
  const { t } = useTranslation();
  const { values, resetForm, setValues, dirty } = useFormikContext();
  const { segments, profile, coordinates, isLoop } = useTrailTrack(placeId);
  const { currentData: place } = useGetPlaceQuery(placeId);
  const { data: fix, isFetching } = useGetUserPositionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const area = useMemo(() => coordinates ?? (place && [place]), [coordinates, place]);
  const snapPosition = profile && ((position) => locateOnTrail(profile, position));

  const fillPosition = useEffectEvent((userPosition) => {
    const { lat, lon } = snapPosition?.(userPosition) ?? area[0];
    if (values.lat !== null || computeDistanceM(userPosition, { lat, lon }) > MAX_OFFSET_M) return;
    // A filled-in position is not a change that the user could lose.
    if (dirty) setValues({ ...values, lat, lon });
    else resetForm({ values: { ...values, lat, lon } });
  });

  useEffect(() => {
    if (area && !isFetching && fix?.position) fillPosition(fix.position);
  }, [area, isFetching, fix]);

  return (
    <PositionField
      label={t('dangers.position')}
      area={area}
      snapPosition={snapPosition}
      pin={DANGER_MARKER}
    >
      {segments && <TrackLayer segments={segments} isLoop={isLoop} />}
    </PositionField>
  );
}
