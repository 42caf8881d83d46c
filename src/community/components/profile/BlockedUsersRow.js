import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../ui/ListRow.js';
import { selectBlocks } from '../../store/contributorSlice.js';

export function BlockedUsersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockCount = useSelector(selectBlocks).length;
  if (blockCount === 0) return null;

  return (
    <ListRow
      icon="account-cancel-outline"
      title={t('community.block.title')}
      value={String(blockCount)}
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
