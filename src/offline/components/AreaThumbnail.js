import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.js';
import { colors, radii } from '../../ui/theme.js';
import { getThumbnailTile } from '../coverage.js';
import { getTilePath } from '../filePaths.js';
import { useResolveFileUriQuery } from '../services/offlineApi.js';

const SIZE = 52;

/** One of the area's own tiles, as soon as it has been downloaded. */
export function AreaThumbnail({ area }) {
  const { data: uri } = useResolveFileUriQuery({
    path: getTilePath(getThumbnailTile(area)),
    version: area.download?.savedBytes,
  });

  return (
    <View style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} style={styles.image} />
      ) : (
        <Icon name="map-outline" size={24} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.track,
  },
  image: { width: SIZE, height: SIZE },
});
