import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext.js';
import { Icon } from '../../../ui/Icon.js';
import { colors, radii, spacing } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
import { Photo } from './Photo.js';

const STATUS_ICONS = {
  uploaded: { name: 'check-circle', color: colors.success },
  failed: { name: 'alert-circle', color: colors.dangerText },
};

/** A photo of a form, with its upload `status`. Without `onRemove`, it cannot be removed. */
export function PhotoTile({ photo, number, status, onRemove, style }) {
  const { t } = useTranslation();
  const { picker } = useServices();
  const localSource = photo.isLocal && { source: { uri: picker.getPhotoUri(photo.id) } };

  return (
    <View style={style}>
      <Photo photoId={photo.id} style={styles.photo} {...localSource} />
      {status !== 'waiting' && (
        <View
          accessible
          accessibilityLabel={t(`photos.statuses.${status}`, { number })}
          style={[styles.disc, styles.status]}
        >
          {status === 'uploading' ? (
            <ActivityIndicator size="small" color={colors.white} />
          ) : (
            <Icon {...STATUS_ICONS[status]} />
          )}
        </View>
      )}
      {onRemove && (
        <Touchable
          accessibilityLabel={t('photos.remove', { number })}
          hitSlop={spacing.sm}
          onPress={onRemove}
          style={[styles.disc, styles.remove]}
        >
          <Icon name="close" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.row },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
  status: { bottom: spacing.sm - 2, left: spacing.sm - 2 },
  remove: { top: spacing.sm - 2, right: spacing.sm - 2 },
});
