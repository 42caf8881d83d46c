import { useMemo } from 'react';
import { useTrail } from '../../trails/hooks/useTrail.js';

/** Like `useTrail`, and adds the track's `coordinates`. A trail without a track has none. */
export function useTrailTrack(placeId) {
  const { trail, segments, profile } = useTrail(placeId);
  const coordinates = useMemo(() => segments?.flat(), [segments]);
  return { segments, profile, coordinates, isLoop: trail?.isLoop };
}
