import { decodeSubmissionTrack } from '@embellie/domain/community/submissions';
import { useFormikContext } from 'formik';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetUserPositionQuery } from '../../../explore/services/positionApi.js';
import { MapLine } from '../../../map/MapLine.js';
import { categoryStyles } from '../../../ui/theme.js';
import { PositionField } from '../PositionField.js';
import { TrackField } from './TrackField.js';

/** The track and the pin of a submission. The pin starts at the user's position. */
export function LocationFields({ center }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const { data: fix, isFetching } = useGetUserPositionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const isTrail = values.category === 'trail';
  const track = isTrail ? values.track : null;
  const hasPosition = values.lat !== null;
  const segments = useMemo(() => track && decodeSubmissionTrack(track), [track]);
  const area = useMemo(
    () => segments?.flat() ?? (center && !hasPosition ? [center] : undefined),
    [segments, center, hasPosition],
  );

  useEffect(() => {
    if (!hasPosition && !isFetching && fix?.position) {
      setValues((current) => ({ ...current, ...fix.position }), false);
    }
  }, [hasPosition, isFetching, fix, setValues]);

  return (
    <>
      {isTrail && <TrackField segments={segments} />}
      <PositionField
        label={t('submissions.position')}
        hint={segments && t('submissions.track.startsAtPin')}
        area={area}
        isLocked={Boolean(segments)}
        pin={categoryStyles[values.category || 'other']}
      >
        {segments && <MapLine coordinates={area} />}
      </PositionField>
    </>
  );
}
