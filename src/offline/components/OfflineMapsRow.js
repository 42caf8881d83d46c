import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { ListRow } from '../../ui/ListRow.js';
import { selectUsedBytes } from '../store/storageSlice.js';

export function OfflineMapsRow() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const usedBytes = useSelector(selectUsedBytes);

  return (
    <ListRow
      icon="download-circle-outline"
      title={t('offline.title')}
      value={usedBytes > 0 && formatBytes(usedBytes)}
      onPress={() => navigation.navigate('OfflineMaps')}
    />
  );
}
