import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui/ListRow.js';
import { useReviewQueue } from '../../hooks/useReviewQueue.js';

export function CommunityReviewRow({ uid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewQueue(uid).items.length;

  return (
    <ListRow
      icon="check-decagram-outline"
      title={t('votes.title')}
      value={count > 0 && t('community.waitingCount', { count })}
      onPress={() => navigation.navigate('CommunityReview')}
    />
  );
}
