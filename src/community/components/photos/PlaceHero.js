import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { PlaceCover } from '../../../places/components/PlaceCover.js';
import { Badge } from '../../../ui/Badge.js';
import { radii, spacing } from '../../../ui/theme.js';
import { useItemText } from '../../hooks/useItemText.js';
import { usePublicList } from '../../hooks/usePublicList.js';

/** The cover of Place Detail. With photos, it credits the first and opens the viewer. */
export function PlaceHero({ place, height }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAuthor } = useItemText();
  const { items: photos, isLoaded } = usePublicList('placePhotos', { placeId: place.id });
  // Unlike the place's thumbnail, the list is live and omits blocked authors.
  const thumbnailId = isLoaded ? photos[0]?.id : place.thumbnailId;
  const hasPhotos = photos.length > 0;

  return (
    <Pressable
      role="button"
      accessible={hasPhotos}
      aria-hidden={!hasPhotos}
      accessibilityLabel={t('photos.open')}
      disabled={!hasPhotos}
      onPress={() => navigation.navigate('PhotoViewer', { photos, index: 0 })}
    >
      <PlaceCover place={{ ...place, thumbnailId }} photoSize="display" style={{ height }} />
      {hasPhotos && (
        <Badge
          tone="overlay"
          icon="camera-outline"
          label={formatAuthor(photos[0])}
          style={styles.credit}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.page,
    bottom: radii.card + spacing.sm,
    maxWidth: '70%',
  },
});
