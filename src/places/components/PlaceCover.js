import { StyleSheet } from 'react-native';
import { Photo } from '../../community/components/photos/Photo.js';
import { TrailCover } from '../../trails/components/TrailCover.js';
import { CoverArt } from '../../ui/CoverArt.js';

/** The picture of a place, wherever it appears. `style` gives its size and corners. */
export function PlaceCover({ place, photoSize, style }) {
  const drawingStyle = place.thumbnailId ? StyleSheet.absoluteFill : style;
  const drawing = place.trailPreview ? (
    <TrailCover outline={place.trailPreview.outline} style={drawingStyle} />
  ) : (
    <CoverArt category={place.category} seed={place.id} style={drawingStyle} />
  );
  if (!place.thumbnailId) return drawing;

  return (
    <Photo photoId={place.thumbnailId} size={photoSize} style={style}>
      {drawing}
    </Photo>
  );
}
