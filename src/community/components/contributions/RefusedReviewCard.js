import { useTranslation } from 'react-i18next';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { ReviewBody } from '../reviews/ReviewBody.js';
import { RefusedDraftCard } from './RefusedDraftCard.js';

export function RefusedReviewCard({ draft, title }) {
  const { t } = useTranslation();
  const openWriteReview = useOpenContributionForm('WriteReview');

  return (
    <RefusedDraftCard
      draft={draft}
      title={title}
      causes={t('reviews.refusalCauses')}
      onEdit={() => openWriteReview({ placeId: draft.placeId })}
    >
      <ReviewBody review={draft} />
    </RefusedDraftCard>
  );
}
