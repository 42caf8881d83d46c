import { PlaceChecklistLink } from '../../checklists/components/PlaceChecklistLink.js';
import { PlaceDangers } from '../../community/components/dangers/PlaceDangers.js';
import { ReportDangerButton } from '../../community/components/dangers/ReportDangerButton.js';
import { PlaceGallery } from '../../community/components/photos/PlaceGallery.js';
import { ReportPlaceLink } from '../../community/components/ReportPlaceLink.js';
import { PlaceReviews } from '../../community/components/reviews/PlaceReviews.js';
import { TrailSummary } from '../../trails/components/TrailSummary.js';
import { ClimateCard } from '../../weather/components/ClimateCard.js';
import { PlaceDescription } from './PlaceDescription.js';
import { PlaceLocation } from './PlaceLocation.js';
import { PlaceWeather } from './PlaceWeather.js';

/** The body of Place Detail, in order. `place` is only a summary until its document has loaded. */
export function PlaceSections({ place }) {
  const isTrail = place.category === 'trail';

  return (
    <>
      {isTrail && <PlaceDangers place={place} />}
      {place.trailPreview && <TrailSummary place={place} />}
      <PlaceWeather place={place} />
      <ClimateCard place={place} />
      <PlaceDescription place={place} />
      <PlaceChecklistLink place={place} />
      {isTrail && <ReportDangerButton placeId={place.id} />}
      <PlaceGallery place={place} />
      <PlaceReviews place={place} />
      <PlaceLocation place={place} />
      <ReportPlaceLink place={place} />
    </>
  );
}
