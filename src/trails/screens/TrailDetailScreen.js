import { useLayoutEffect } from 'react';

import { useGetPlaceQuery } from '../../places/services/placesApi.js';
import { TrailPage } from '../components/TrailPage.js';
import { TrailPlaceholder } from '../components/TrailPlaceholder.js';
import { useTrail } from '../hooks/useTrail.js';

/** Route params: `placeId`, and optionally the place's `summary` to show while it loads. */
export function TrailDetailScreen({ navigation, route }) {
  const { placeId, summary } = route.params;
  const place = useGetPlaceQuery(placeId).currentData ?? summary;
  const { error, refetch, ...trailData } = useTrail(placeId);

  // On iOS, a full-screen back swipe would take over a drag along the profile.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!trailData.trail) {
    return <TrailPlaceholder error={error} onRetry={refetch} onBack={navigation.goBack} />;
  }
  return <TrailPage key={placeId} place={place} {...trailData} onBack={navigation.goBack} />;
}
