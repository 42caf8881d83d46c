import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useItemText } from '../../hooks/useItemText.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { PhotoButton } from '../photos/PhotoButton.js';
import { OwnItemMenu } from './OwnItemMenu.js';
import { RejectedThumbnail } from './RejectedThumbnail.js';
import { StateBadge } from './StateBadge.js';

export function OwnPhotoCard({ photo }) {
  const { t } = useTranslation();
  const { formatCreation } = useItemText();
  const placeName = usePlaceName(photo.placeId);
  const openAddPhoto = useOpenContributionForm('AddPhoto');
  const { id, placeId, challengeId, status } = photo;
  const replacePhoto = () => openAddPhoto({ placeId, challengeId, replacedId: id });

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        leading={
          status === 'rejected' ? (
            <RejectedThumbnail />
          ) : (
            <PhotoButton photos={[photo]} style={cardStyles.thumbnail} />
          )
        }
        title={placeName}
        detail={[challengeId && t('challenges.entry'), formatCreation(photo)]}
      >
        <OwnItemMenu
          targetType="photo"
          item={photo}
          onEdit={status === 'pending' && replacePhoto}
        />
      </ItemHeading>
      <StateBadge item={photo} />
    </Card>
  );
}
