import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { LiveList } from '../components/LiveList.js';
import { ReviewCard } from '../components/reviews/ReviewCard.js';
import { usePlaceName } from '../hooks/usePlaceName.js';
import { usePublicList } from '../hooks/usePublicList.js';

/** Route params: `placeId`. */
export function PlaceReviewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const list = usePublicList('placeReviews', { placeId });
  const placeName = usePlaceName(placeId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('reviews.title')} subtitle={placeName} onBack={navigation.goBack} />
      }
    >
      <LiveList
        list={list}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={<EmptyState icon="star-outline" title={t('reviews.empty')} />}
      />
    </Screen>
  );
}
