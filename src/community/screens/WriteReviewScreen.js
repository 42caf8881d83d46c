import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { OwnReviewCard } from '../components/contributions/OwnReviewCard.js';
import { ReviewForm } from '../components/reviews/ReviewForm.js';
import { useOwnReview } from '../hooks/useOwnReview.js';

/** Route params: `placeId`. A user who has just signed in can already have a review of it. */
export function WriteReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { review, isLoading } = useOwnReview(placeId);
  const isDecided = review && review.status !== 'pending';
  // A later read, such as that of a reconnection, must not unmount the form.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isFormShown && !isLoading && !isDecided) setIsFormShown(true);
  if (isFormShown) return <ReviewForm placeId={placeId} review={review} />;

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title={t('reviews.write')} backIcon="close" onBack={navigation.goBack} />
      }
    >
      {isDecided ? (
        <>
          <Text color={colors.muted}>{t('reviews.onePerPlace')}</Text>
          <OwnReviewCard review={review} />
        </>
      ) : (
        <LoadingState rowCount={2} />
      )}
    </Screen>
  );
}
