import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n/useFormatters.js';
import { useServices } from '../services/ServicesContext.js';
import { IconText } from './IconText.js';
import { colors } from './theme.js';

/** One line above content that comes from a copy stored at `storedAt` (epoch milliseconds). */
export function OfflineNotice({ storedAt, message, style }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatAge } = useFormatters();
  const defaultMessage = storedAt
    ? t('common.storedCopy', { age: formatAge(clock.now() - storedAt) })
    : t('common.offline.title');

  return (
    <IconText icon="cloud-off-outline" color={colors.warning} style={style}>
      {message ?? defaultMessage}
    </IconText>
  );
}
