import { TrackOutline } from '../../trails/components/TrackOutline.js';
import { CoverArt } from '../../ui/CoverArt.js';

/** The picture of a place, wherever it appears. `style` gives its size and corners. */
export function PlaceCover({ place, style }) {
  return (
    <CoverArt category={place.category} seed={place.id} style={style}>
      {place.trailPreview && <TrackOutline outline={place.trailPreview.outline} />}
    </CoverArt>
  );
}
