import { computeDisplayPose } from '@embellie/domain/guidance/matching';
import { computeStepSpeedMps } from '@embellie/domain/guidance/routeProgress';
import { getLocalizedName } from '@embellie/domain/languages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { UserMarker } from '../../map/UserMarker.js';
import { layout } from '../../ui/layout.js';
import { useHeading } from '../hooks/useHeading.js';
import { useNavigationSession } from '../hooks/useNavigationSession.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';
import { ArrivalView } from './ArrivalView.js';
import { DestinationMarker } from './DestinationMarker.js';
import { FollowTrailButton } from './FollowTrailButton.js';
import { GuidanceMap } from './GuidanceMap.js';
import { NavigationBar } from './NavigationBar.js';
import { NavigationInstruction } from './NavigationInstruction.js';
import { NavigationLayer } from './NavigationLayer.js';
import { SignalNotice } from './SignalNotice.js';
import { StreetLabel } from './StreetLabel.js';

const ZOOMS = { walking: 17, street: 16, fastRoad: 15 };
const FAST_ROAD_SPEED_MPS = 22;

function chooseZoom({ route, progress }) {
  if (!route) return ZOOMS.street;
  const step = route.steps[progress.stepIndex];
  if (step.legType !== 'car') return ZOOMS.walking;
  return computeStepSpeedMps(step) > FAST_ROAD_SPEED_MPS ? ZOOMS.fastRoad : ZOOMS.street;
}

/** Live guidance along `journey` (see `createNavigationSession`), through to the arrival. */
export function RouteGuidance({ journey, liveFix, onEnd }) {
  const { t, i18n } = useTranslation();
  const { destination } = journey;
  const destinationName = getLocalizedName(destination, i18n.language);
  const session = useNavigationSession({ journey, fix: liveFix.fix, destinationName });
  const { fix, route, progress, error, hasArrived } = session;
  const heading = useHeading(fix, Boolean(error) && !hasArrived);
  const destinationCoordinates = useMemo(() => [destination], [destination]);
  useScreenAwake(!hasArrived);

  if (hasArrived) {
    const followButton = destination.category === 'trail' && (
      <FollowTrailButton place={destination} shouldReplaceScreen style={layout.fill} />
    );
    return (
      <ArrivalView
        place={destination}
        title={t('directions.arrived')}
        action={followButton}
        coordinates={destinationCoordinates}
        onDone={onEnd}
      >
        <DestinationMarker place={destination} />
        <UserMarker coordinate={liveFix.fix} />
      </ArrivalView>
    );
  }

  const pose = error
    ? { coordinate: fix, heading }
    : computeDisplayPose(route.line, fix, progress.match);
  const banner = (
    <>
      <NavigationInstruction session={session} pose={pose} destination={destination} />
      <SignalNotice liveFix={liveFix} />
    </>
  );
  return (
    <>
      <GuidanceMap
        pose={pose}
        zoom={chooseZoom(session)}
        overviewCoordinates={route ? route.line.points : destinationCoordinates}
        banner={banner}
        renderLabel={(view) => <StreetLabel session={session} view={view} />}
      >
        <NavigationLayer session={session} destination={destination} />
      </GuidanceMap>
      <NavigationBar session={session} destination={destination} onEnd={onEnd} />
    </>
  );
}
