import { useMemo } from 'react';

import { MapCard } from '../../map/MapCard.js';
import { useOpenTrail } from '../hooks/useOpenTrail.js';
import { useTrail } from '../hooks/useTrail.js';
import { TrackLayer } from './TrackLayer.js';

/** The map card of a trail's Place Detail. It shows `children` until the track has loaded. */
export function TrailLocation({ place, height, children }) {
  const openTrail = useOpenTrail(place);
  const { trail, segments } = useTrail(place.id);
  const coordinates = useMemo(() => segments?.flat(), [segments]);

  if (!trail) return children;
  return (
    <MapCard isOutdoor height={height} fitCoordinates={coordinates} onExpand={openTrail}>
      <TrackLayer segments={segments} isLoop={trail.isLoop} />
    </MapCard>
  );
}
