import { getPhotoUrl } from '@embellie/domain/community/photos';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSavedPhotoUri } from '../../../offline/hooks/useSavedPhotoUri.js';
import { useServices } from '../../../services/ServicesContext.js';
import { Icon } from '../../../ui/Icon.js';
import { colors } from '../../../ui/theme.js';

const FADE_DURATION_MS = 150;

/** A stored photo. `children` stay behind it, and so show while it loads or if it fails. */
export function Photo({ photoId, size = 'thumbnail', style, children, ...imageProps }) {
  const { functionsUrl } = useServices();
  const savedUri = useSavedPhotoUri(photoId);

  return (
    <View style={[styles.frame, style]}>
      {children ?? <Icon name="image-outline" size={24} color={colors.disabled} />}
      <Image
        source={{ uri: savedUri ?? getPhotoUrl(functionsUrl, photoId, size) }}
        recyclingKey={photoId}
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
});
