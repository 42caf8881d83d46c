import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../../ui/Card.js';
import { Text } from '../../../ui/Text.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { refusedReviewDiscarded } from '../../store/refusedReviewsSlice.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { ReviewBody } from '../reviews/ReviewBody.js';
import { OwnItemMenu } from './OwnItemMenu.js';
import { StateBadge } from './StateBadge.js';

/** The `draft` of a review that the server refused, under `title` or else the name of its place. */
export function RefusedReviewCard({ draft, title }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { placeId } = draft;
  const placeName = usePlaceName(placeId);
  const openWriteReview = useOpenContributionForm('WriteReview');

  return (
    <Card style={cardStyles.card}>
      <ItemHeading title={title ?? placeName} detail={[t('reviews.draft.detail')]}>
        <OwnItemMenu
          targetType="review"
          onEdit={() => openWriteReview({ placeId })}
          onDelete={() => dispatch(refusedReviewDiscarded(placeId))}
        />
      </ItemHeading>
      <ReviewBody review={draft} />
      <StateBadge item={draft} state="refused" />
      <Text variant="secondary">{t('reviews.draft.causes')}</Text>
    </Card>
  );
}
