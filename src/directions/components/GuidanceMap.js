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
import { GuidanceControls } from './GuidanceControls.js';
import { HeadingMarker } from './HeadingMarker.js';

// A constant, so that the camera does not shift when the banner changes height.
const BANNER_CLEARANCE = 170;
// The overview stays clear of the controls; equal sides keep the user centred.
const MAP_PADDING = { left: TOUCH_TARGET, right: TOUCH_TARGET, bottom: PANEL_OVERLAP + spacing.xs };

/**
 * A heading-up map that follows `pose` (`{ coordinate, heading }`), under `banner`.
 *
 * @param overviewCoordinates what the overview button fits, besides the user.
 * @param children the map's layers.
 */
export function GuidanceMap({ pose, zoom, overviewCoordinates, banner, isOutdoor, children }) {
  const top = useSafeAreaInsets().top + spacing.gap;
  const camera = useFollowingCamera({ pose, zoom, overviewCoordinates });
  const PositionMarker = camera.isFollowing ? HeadingMarker : UserMarker;

  return (
    <View style={layout.fill}>
      <AppMap
        {...camera.mapProps}
        isRotatable
        isOutdoor={isOutdoor}
        initialBounds={computeFitBounds([pose.coordinate])}
        padding={{ ...MAP_PADDING, top: top + BANNER_CLEARANCE }}
        attributionSide="left"
      >
        {children}
        <PositionMarker coordinate={pose.coordinate} />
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
