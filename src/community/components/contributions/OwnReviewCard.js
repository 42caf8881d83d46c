import { Card } from '../../../ui/Card.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useItemText } from '../../hooks/useItemText.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { ReviewBody } from '../reviews/ReviewBody.js';
import { OwnItemMenu } from './OwnItemMenu.js';
import { StateBadge } from './StateBadge.js';

/** The user's `review`, under `title` or else the name of its place. */
export function OwnReviewCard({ review, title }) {
  const { formatCreation } = useItemText();
  const placeName = usePlaceName(review.placeId);
  const openWriteReview = useOpenContributionForm('WriteReview');
  const openEditor = () => openWriteReview({ placeId: review.placeId });

  return (
    <Card style={cardStyles.card}>
      <ItemHeading title={title ?? placeName} detail={[formatCreation(review)]}>
        <OwnItemMenu
          targetType="review"
          item={review}
          onEdit={review.status === 'pending' && openEditor}
        />
      </ItemHeading>
      <ReviewBody review={review} />
      <StateBadge item={review} />
    </Card>
  );
}
