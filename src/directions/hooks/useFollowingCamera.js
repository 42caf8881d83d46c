import { offsetCoordinate } from '@embellie/domain/guidance/compass';
import { useEffect, useRef, useState } from 'react';

// The camera aims ahead of the user, by this distance at this zoom and twice as far per zoom below.
const LOOK_AHEAD = { distanceM: 190, zoom: 16 };
const FOLLOW_DURATION_MS = 600;

/** Keeps a heading-up camera on `pose` until a pan or an overview. Spread `mapProps` on AppMap. */
export function useFollowingCamera({ pose, zoom, overviewCoordinates }) {
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const { heading } = pose;
  const { lat, lon } = pose.coordinate;

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    const lookAheadM = LOOK_AHEAD.distanceM * 2 ** (LOOK_AHEAD.zoom - zoom);
    const center = offsetCoordinate({ lat, lon }, heading, lookAheadM);
    cameraRef.current.moveCamera({ center, zoom, heading }, { durationMs: FOLLOW_DURATION_MS });
  }, [isReady, isFollowing, lat, lon, heading, zoom]);

  function showOverview() {
    setIsFollowing(false);
    cameraRef.current?.fitCoordinates([pose.coordinate, ...overviewCoordinates]);
  }

  return {
    isFollowing,
    recenter: () => setIsFollowing(true),
    showOverview,
    mapProps: {
      ref: cameraRef,
      onReady: () => setIsReady(true),
      onPan: () => setIsFollowing(false),
    },
  };
}
