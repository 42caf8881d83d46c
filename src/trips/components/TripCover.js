import { PlaceCover } from '../../places/components/PlaceCover.js';
import { CoverArt } from '../../ui/CoverArt.js';

/** The cover of the trip's most popular stop. */
export function TripCover({ trip, style }) {
  const [topStop] = [...trip.stops].sort(
    (a, b) => b.place.popularity - a.place.popularity || (a.place.id < b.place.id ? -1 : 1),
  );

  if (!topStop) return <CoverArt category="other" seed={trip.id} style={style} />;
  return <PlaceCover place={topStop.place} style={style} />;
}
