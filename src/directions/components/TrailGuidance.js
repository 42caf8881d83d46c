import { computeDisplayPose } from '@embellie/domain/guidance/matching';
import { prepareTrail } from '@embellie/domain/guidance/trailProgress';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DangerMarkers } from '../../community/components/dangers/DangerMarkers.js';
import { toProfileMarkers } from '../../community/dangerStyles.js';
import { useTrailDangers } from '../../community/hooks/useTrailDangers.js';
import { MapLine } from '../../map/MapLine.js';
import { ElevationProfile } from '../../trails/components/ElevationProfile.js';
import { TrackLayer } from '../../trails/components/TrackLayer.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { colors } from '../../ui/theme.js';
import { useHeading } from '../hooks/useHeading.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';
import { useTrailProgress } from '../hooks/useTrailProgress.js';
import { useTravelFormatters } from '../hooks/useTravelFormatters.js';
import { ArrivalView } from './ArrivalView.js';
import { GuidanceBar } from './GuidanceBar.js';
import { GuidanceMap } from './GuidanceMap.js';
import { GUIDANCE_LINE_WIDTH } from './RouteLine.js';
import { SignalNotice } from './SignalNotice.js';
import { TrailInstruction } from './TrailInstruction.js';

const ZOOM = 16;
const PROFILE_HEIGHT = 92;

/** Follows the user along a trail, on the map and on its profile. */
export function TrailGuidance({ place, segments, profile, isLoop, liveFix, onEnd }) {
  const { t } = useTranslation();
  const { formatLength, formatTravelTime, formatArrivalTime } = useTravelFormatters();
  const { fix } = liveFix;
  const trail = useMemo(() => prepareTrail(profile), [profile]);
  const dangers = useTrailDangers(place.id, profile);
  const progress = useTrailProgress(trail, fix);
  const { status, line, match, profileM, nearestPoint } = progress;
  const heading = useHeading(fix, nearestPoint !== null);
  useScreenAwake(status !== 'finished');

  if (status === 'finished') {
    return (
      <ArrivalView
        isOutdoor
        place={place}
        title={t('directions.trail.finished')}
        coordinates={line.points}
        onDone={onEnd}
      >
        <TrackLayer segments={segments} isLoop={isLoop} />
      </ArrivalView>
    );
  }

  const pose = nearestPoint ? { coordinate: fix, heading } : computeDisplayPose(line, fix, match);
  const remainingS = progress.remainingMin * 60;
  const banner = (
    <>
      <TrailInstruction progress={progress} profile={profile} pose={pose} />
      <SignalNotice liveFix={liveFix} />
    </>
  );
  return (
    <>
      <GuidanceMap
        isOutdoor
        pose={pose}
        zoom={ZOOM}
        overviewCoordinates={line.points}
        banner={banner}
      >
        <TrackLayer segments={segments} isLoop={isLoop} lineWidth={GUIDANCE_LINE_WIDTH} />
        {nearestPoint && <MapLine isDashed coordinates={[fix, nearestPoint]} width={5} />}
        <DangerMarkers dangers={dangers} />
      </GuidanceMap>
      <GuidanceBar
        position={fix}
        destination={place}
        headline={formatTravelTime(remainingS)}
        detail={`${formatLength(progress.remainingM)} · ${formatArrivalTime(remainingS)}`}
        onEnd={onEnd}
      >
        {profile.hasElevation ? (
          <ElevationProfile
            profile={profile}
            height={PROFILE_HEIGHT}
            markers={toProfileMarkers(dangers)}
            positionM={status === 'approaching' ? null : profileM}
          />
        ) : (
          <ProgressBar
            progress={match.alongM / line.lengthM}
            color={colors.route}
            accessibilityLabel={t('directions.progress')}
          />
        )}
      </GuidanceBar>
    </>
  );
}
