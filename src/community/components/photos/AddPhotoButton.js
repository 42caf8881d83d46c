import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';

/** The round button over a place's cover. */
export function AddPhotoButton({ place }) {
  const { t } = useTranslation();
  const openAddPhoto = useOpenContributionForm('AddPhoto');

  return (
    <IconButton
      variant="floating"
      icon="camera-plus-outline"
      accessibilityLabel={t('photos.add')}
      onPress={() => openAddPhoto({ placeId: place.id })}
    />
  );
}
