import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { computeFitBounds, listBoundsCorners, toCamera, toLatLng } from './regions.js';

const ANIMATION_DURATION_MS = 400;
// The bottom margin also clears the attribution.
const FIT_MARGIN = { top: 28, right: 28, bottom: 36, left: 28 };

/** Returns the camera commands of the MapView in `mapRef`, which is `height` points high. */
export function useMapCamera(mapRef, height) {
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    function fitBounds(bounds, { isAnimated = true } = {}) {
      mapRef.current?.fitToCoordinates(listBoundsCorners(bounds).map(toLatLng), {
        edgePadding: FIT_MARGIN,
        animated: isAnimated && !isMotionReduced,
      });
    }

    function fitCoordinates(coordinates, options) {
      if (coordinates.length > 0) fitBounds(computeFitBounds(coordinates), options);
    }

    /** Moves to `{ center, zoom?, heading?, pitch? }`. */
    function moveCamera(target, { durationMs = ANIMATION_DURATION_MS } = {}) {
      const camera = toCamera(target, height);
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: durationMs });
    }

    return { fitBounds, fitCoordinates, moveCamera };
  }, [mapRef, height, isMotionReduced]);
}
