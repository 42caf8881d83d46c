import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOutdoorMap } from '../../map/mapSlice.js';
import { computeMetresPerPoint } from '../../map/regions.js';
import { useOfflineCoverage } from '../../offline/hooks/useOfflineCoverage.js';
import { selectIsConnectionUsable } from '../../store/connectivitySlice.js';

const FOLLOW_DURATION_MS = 600;

/** The labels of our own tiles are part of the image, so a rotation would turn them over. */
function useOrientation(isOutdoor) {
  const hasOwnTiles = useSelector(
    (state) => isOutdoor || selectIsOutdoorMap(state) || !selectIsConnectionUsable(state),
  );
  return useState(hasOwnTiles);
}

/** Saved tiles blur when they are enlarged by more than one zoom. */
function useLegibleZoom({ lat, lon }, zoom) {
  const { maxZoom } = useOfflineCoverage({ bounds: [lon, lat, lon, lat], zoom });
  return maxZoom === null ? zoom : Math.min(zoom, maxZoom + 1);
}

/**
 * Keeps the camera on `pose` until a pan or an overview. Spread `mapProps` on AppMap.
 *
 * @param lookAhead how far ahead of the user a heading-up camera aims, in points.
 */
export function useFollowingCamera({
  pose,
  lookAhead,
  overviewCoordinates,
  isOutdoor,
  ...options
}) {
  const zoom = useLegibleZoom(pose.coordinate, options.zoom);
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isNorthUp, setIsNorthUp] = useOrientation(isOutdoor);
  const { lat, lon } = pose.coordinate;
  const heading = isNorthUp ? 0 : pose.heading;
  const userOffset = isNorthUp ? 0 : lookAhead;
  const metresPerPoint = computeMetresPerPoint(lat, zoom);

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    const center = offsetCoordinate({ lat, lon }, heading, userOffset * metresPerPoint);
    cameraRef.current.moveCamera({ center, zoom, heading }, { durationMs: FOLLOW_DURATION_MS });
  }, [isReady, isFollowing, lat, lon, heading, zoom, userOffset, metresPerPoint]);

  function showOverview() {
    setIsFollowing(false);
    cameraRef.current?.fitCoordinates([pose.coordinate, ...overviewCoordinates]);
  }

  return {
    isFollowing,
    isNorthUp,
    heading,
    metresPerPoint,
    /** How far below the map's centre the user is, in points. */
    userOffset,
    recenter: () => setIsFollowing(true),
    toggleOrientation: () => setIsNorthUp(!isNorthUp),
    showOverview,
    mapProps: {
      ref: cameraRef,
      onReady: () => setIsReady(true),
      onPan: () => setIsFollowing(false),
    },
  };
}
