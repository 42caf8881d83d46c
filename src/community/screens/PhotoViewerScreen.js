import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Footer } from '../../ui/Footer.js';
import { Icon } from '../../ui/Icon.js';
import { layout } from '../../ui/layout.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { ContentMenu } from '../components/ContentMenu.js';
import { ZoomablePhoto } from '../components/photos/ZoomablePhoto.js';
import { useItemText } from '../hooks/useItemText.js';
import { useUnblockedItems } from '../hooks/useUnblockedItems.js';

/** Route params: `photos`, and the `index` of the first to show. */
export function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAuthor, formatCreation } = useItemText();
  const photos = useUnblockedItems(route.params.photos);
  const [pageSize, setPageSize] = useState(null);
  const [pageIndex, setPageIndex] = useState(route.params.index);
  const index = Math.max(0, Math.min(pageIndex, photos.length - 1));
  const photo = photos[index];

  useEffect(() => {
    if (!photo) navigation.goBack();
  }, [photo, navigation]);

  if (!photo) return null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={`${index + 1} / ${photos.length}`}
          backIcon="close"
          onBack={navigation.goBack}
        >
          <ContentMenu targetType="photo" item={photo} color={colors.text} />
        </ScreenHeader>
      }
      footer={
        <Footer>
          <Icon name="camera-outline" color={colors.muted} />
          <View style={layout.fill}>
            <Text variant="bodyStrong">{t('photos.by', { author: formatAuthor(photo) })}</Text>
            {photo.source !== 'import' && <Text variant="secondary">{formatCreation(photo)}</Text>}
          </View>
        </Footer>
      }
    >
      <View style={layout.fill} onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
        {pageSize?.width > 0 && (
          <FlatList
            horizontal
            pagingEnabled
            data={photos}
            renderItem={({ item }) => (
              <ZoomablePhoto photoId={item.id} width={pageSize.width} height={pageSize.height} />
            )}
            getItemLayout={(_photos, itemIndex) => ({
              index: itemIndex,
              length: pageSize.width,
              offset: pageSize.width * itemIndex,
            })}
            initialScrollIndex={Math.min(route.params.index, photos.length - 1)}
            initialNumToRender={1}
            windowSize={3}
            onScroll={({ nativeEvent }) =>
              setPageIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
            }
            showsHorizontalScrollIndicator={false}
          />
        )}
      </View>
    </Screen>
  );
}
