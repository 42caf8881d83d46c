import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../../ui/Banner.js';
import { SectionTitle } from '../../../ui/SectionTitle.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { usePublicList } from '../../hooks/usePublicList.js';
import { ListStatus } from '../ListStatus.js';
import { PhotoButton } from './PhotoButton.js';

/** The published photos of a place, in a row that scrolls. */
export function PlaceGallery({ place }) {
  const { t } = useTranslation();
  const list = usePublicList('placePhotos', { placeId: place.id });
  const openAddPhoto = useOpenContributionForm('AddPhoto');
  const addPhoto = () => openAddPhoto({ placeId: place.id });
  const hasPhotos = list.items.length > 0;

  return (
    <>
      <SectionTitle
        title={t('photos.title')}
        actionLabel={t('photos.addShort')}
        onAction={hasPhotos && addPhoto}
      />
      {hasPhotos && (
        <FlatList
          horizontal
          data={list.items}
          renderItem={({ index }) => (
            <PhotoButton photos={list.items} index={index} style={styles.photo} />
          )}
          onEndReached={() => list.hasMore && list.loadMore()}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
      {!list.isLoaded && <ListStatus isCompact list={list} />}
      {list.isLoaded && !hasPhotos && (
        <Banner
          icon="camera-plus-outline"
          iconColor={colors.link}
          title={t('photos.emptyTitle')}
          message={t('photos.emptyMessage')}
          onPress={addPhoto}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
  photo: { width: 152, height: 114, borderRadius: radii.row },
});
