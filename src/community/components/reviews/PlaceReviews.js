import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button.js';
import { SectionTitle } from '../../../ui/SectionTitle.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useOwnReview } from '../../hooks/useOwnReview.js';
import { usePublicList } from '../../hooks/usePublicList.js';
import { useRefusedDrafts } from '../../hooks/useRefusedDrafts.js';
import { OwnReviewCard } from '../contributions/OwnReviewCard.js';
import { RefusedReviewCard } from '../contributions/RefusedReviewCard.js';
import { ListStatus } from '../ListStatus.js';
import { ReviewCard } from './ReviewCard.js';

const PREVIEW_COUNT = 3;

/** The section of Place Detail: the user's own review or Write review, then the latest reviews. */
export function PlaceReviews({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePublicList('placeReviews', { placeId: place.id });
  const { review: ownReview } = useOwnReview(place.id);
  const [draft] = useRefusedDrafts('review', place.id);
  const openWriteReview = useOpenContributionForm('WriteReview');
  const reviews = list.items.filter(({ id }) => id !== ownReview?.id);
  const isEmpty = list.isLoaded && [...reviews, ownReview, draft].filter(Boolean).length === 0;
  const openAllReviews = () => navigation.navigate('PlaceReviews', { placeId: place.id });

  return (
    <>
      <SectionTitle
        title={t('reviews.title')}
        actionLabel={t('common.seeAll')}
        onAction={reviews.length > PREVIEW_COUNT && openAllReviews}
      />
      {ownReview && <OwnReviewCard review={ownReview} title={t('reviews.yours')} />}
      {draft && <RefusedReviewCard draft={draft} title={t('contributions.draft.title')} />}
      {reviews.slice(0, PREVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {!list.isLoaded && <ListStatus isCompact list={list} />}
      {isEmpty && <Text color={colors.muted}>{t('reviews.empty')}</Text>}
      {!ownReview && (
        <Button
          variant="secondary"
          icon="star-plus-outline"
          label={t('reviews.write')}
          onPress={() => openWriteReview({ placeId: place.id })}
        />
      )}
    </>
  );
}
