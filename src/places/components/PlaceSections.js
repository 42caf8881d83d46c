import { PlaceChecklistLink } from '../../checklists/components/PlaceChecklistLink.js';
import { TrailSummary } from '../../trails/components/TrailSummary.js';
import { ClimateCard } from '../../weather/components/ClimateCard.js';
import { PlaceDescription } from './PlaceDescription.js';
import { PlaceLocation } from './PlaceLocation.js';
import { PlaceWeather } from './PlaceWeather.js';

/** The body of Place Detail, in order. `place` is only a summary until its document has loaded. */
export function PlaceSections({ place }) {
  return (
    <>
      {place.trailPreview && <TrailSummary place={place} />}
      <PlaceWeather place={place} />
      <ClimateCard place={place} />
      <PlaceDescription place={place} />
      <PlaceChecklistLink place={place} />
      <PlaceLocation place={place} />
    </>
  );
}
