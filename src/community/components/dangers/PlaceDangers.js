import { skipToken } from '@reduxjs/toolkit/query';
import { useTrail } from '../../../trails/hooks/useTrail.js';
import { useTrailDangers } from '../../hooks/useTrailDangers.js';
import { DangerBanner } from './DangerBanner.js';

/** The danger banner of Place Detail. A trail that was submitted without a track has no profile. */
export function PlaceDangers({ place }) {
  const { profile } = useTrail(place.trailPreview ? place.id : skipToken);
  return <DangerBanner dangers={useTrailDangers(place.id, profile)} />;
}
