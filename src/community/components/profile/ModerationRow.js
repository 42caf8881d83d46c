import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui/ListRow.js';
import { useLiveList } from '../../hooks/useLiveList.js';

export function ModerationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLiveList('moderationQueue', {}).items.length;

  return (
    <ListRow
      icon="shield-check-outline"
      title={t('moderation.title')}
      value={count > 0 && t('community.waitingCount', { count })}
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
