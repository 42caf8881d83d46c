import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../ui/Touchable.js';
import { useItemText } from '../../hooks/useItemText.js';
import { Photo } from './Photo.js';

/** The photo at `index` of `photos`, which opens the viewer on them. */
export function PhotoButton({ photos, index = 0, size, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAuthor } = useItemText();
  const photo = photos[index];

  return (
    <Touchable
      accessibilityLabel={t('photos.by', { author: formatAuthor(photo) })}
      onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
    >
      <Photo photoId={photo.id} size={size} style={style} />
    </Touchable>
  );
}
