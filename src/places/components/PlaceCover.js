import { TrailCover } from '../../trails/components/TrailCover.js';
import { CoverArt } from '../../ui/CoverArt.js';

/** The picture of a place, wherever it appears. `style` gives its size and corners. */
export function PlaceCover({ place, style }) {
  if (place.trailPreview) return <TrailCover outline={place.trailPreview.outline} style={style} />;
  return <CoverArt category={place.category} seed={place.id} style={style} />;
}
