import { decodeTrack } from '@embellie/domain/track';
import { buildTrailProfile } from '@embellie/domain/trailProfile';
import { useMemo } from 'react';

import { useGetTrailQuery } from '../services/trailsApi.js';

/** Loads a trail. `trail`, its decoded `segments` and its `profile` are undefined until then. */
export function useTrail(placeId) {
  const { currentData: trail, error, isFetching, refetch } = useGetTrailQuery(placeId);
  const geometry = trail?.geometry;
  const segments = useMemo(() => geometry && decodeTrack(geometry), [geometry]);
  const profile = useMemo(() => segments && buildTrailProfile(segments), [segments]);

  return { trail, segments, profile, error: isFetching ? undefined : error, refetch };
}
