import { StyleSheet } from 'react-native';
import { Photo } from '../../community/components/photos/Photo.js';
import { useIsPhotoBlocked } from '../../community/hooks/useIsPhotoBlocked.js';
import { TrailCover } from '../../trails/components/TrailCover.js';
import { CoverArt } from '../../ui/CoverArt.js';

/** The picture of a place, wherever it appears. `style` gives its size and corners. */
export function PlaceCover({ place, photoSize, style }) {
  const isPhotoBlocked = useIsPhotoBlocked(place.thumbnailId);
  const hasPhoto = Boolean(place.thumbnailId) && !isPhotoBlocked;
  const drawingStyle = hasPhoto ? StyleSheet.absoluteFill : style;
  const drawing = place.trailPreview ? (
    <TrailCover outline={place.trailPreview.outline} style={drawingStyle} />
  ) : (
    <CoverArt category={place.category} seed={place.id} style={drawingStyle} />
  );
  if (!hasPhoto) return drawing;

  return (
    <Photo photoId={place.thumbnailId} size={photoSize} style={style}>
      {drawing}
    </Photo>
  );
}
