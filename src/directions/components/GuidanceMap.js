import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '../../map/AppMap.js';
import { computeFitBounds } from '../../map/regions.js';
import { UserMarker } from '../../map/UserMarker.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { spacing, TOUCH_TARGET } from '../../ui/theme.js';
import { useFollowingCamera } from '../hooks/useFollowingCamera.js';
import { PANEL_OVERLAP } from './BottomPanel.js';
import { CONTROLS_HEIGHT, GuidanceControls } from './GuidanceControls.js';
import { HeadingMarker } from './HeadingMarker.js';

// A constant, so that the camera does not shift when the banner changes height.
const BANNER_CLEARANCE = 170;
// The overview stays clear of the controls; equal sides keep the user centred.
const MAP_PADDING = { left: TOUCH_TARGET, right: TOUCH_TARGET, bottom: PANEL_OVERLAP + spacing.xs };

// From the bottom of a heading-up map to the user.
const USER_MARGIN = 76;

/**
 * A map that follows `pose` (`{ coordinate, heading }`), under `banner`.
 *
 * @param overviewCoordinates what the overview button fits, besides the user.
 * @param renderLabel takes the `view` of `chooseLabelSide`, while the camera follows.
 * @param children the map's layers.
 */
export function GuidanceMap({ banner, renderLabel, children, ...cameraOptions }) {
  const { pose, isOutdoor } = cameraOptions;
  const [height, setHeight] = useState(0);
  const top = useSafeAreaInsets().top + spacing.gap;
  const padding = { ...MAP_PADDING, top: top + BANNER_CLEARANCE };
  const centerHeight = (height - padding.top - padding.bottom) / 2;
  const lookAhead = Math.max(0, centerHeight - USER_MARGIN);
  const camera = useFollowingCamera({ ...cameraOptions, lookAhead });
  const view = {
    userCoordinate: pose.coordinate,
    heading: camera.heading,
    metresPerPoint: camera.metresPerPoint,
    controlsTop: CONTROLS_HEIGHT - (centerHeight - camera.userOffset),
  };

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <AppMap
        {...camera.mapProps}
        isRotatable
        isOutdoor={isOutdoor}
        initialBounds={computeFitBounds([pose.coordinate])}
        padding={padding}
        attributionSide="left"
      >
        {children}
        {camera.isFollowing && renderLabel?.(view)}
        {camera.isFollowing ? (
          <HeadingMarker coordinate={pose.coordinate} rotation={pose.heading - camera.heading} />
        ) : (
          <UserMarker coordinate={pose.coordinate} />
        )}
      </AppMap>
      <StatusBarShade />
      <View style={[styles.banner, { top }]}>{banner}</View>
      <GuidanceControls camera={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', right: spacing.page, left: spacing.page, gap: spacing.sm },
});
