import { PlaceCover } from '../../places/components/PlaceCover.js';
import { CoverArt } from '../../ui/CoverArt.js';

// Nearly every trip has a popular stop of these categories, so their covers would repeat.
const URBAN_CATEGORIES = new Set(['monument', 'museum', 'market', 'other']);
const isUrban = ({ place }) => URBAN_CATEGORIES.has(place.category);

/** The cover of the trip's most popular stop, a landscape if it has one. */
export function TripCover({ trip, style }) {
  const [topStop] = [...trip.stops].sort(
    (a, b) =>
      isUrban(a) - isUrban(b) ||
      b.place.popularity - a.place.popularity ||
      (a.place.id < b.place.id ? -1 : 1),
  );

  if (!topStop) return <CoverArt category="other" seed={trip.id} style={style} />;
  return <PlaceCover place={topStop.place} style={style} />;
}
